import type { GameLine } from "@turncard/lib/games/gameResult";
import { joinDetails } from "@turncard/lib/text/phrases";
import { groupBy, sortBy } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { GameLineRow } from "./GameLineRow";
import { LineScorecard } from "./LineScorecard";
import { TruncatedList } from "./TruncatedList";

interface GameLinesProps {
  lines: readonly GameLine[];
  /** The heading of lines that have no section. */
  heading: string;
  ownEntryId?: string;
}

/** Stays equal for a bet or a position while new scores change its result. */
function getLineId({ title, entryIds }: GameLine): string {
  return `${title}:${entryIds}`;
}

/** A game's lines, with a card for each section and the user's own first. A bet or a position opens its holes. */
export function GameLines({ lines, heading, ownEntryId = "" }: GameLinesProps): ReactNode {
  const [openLineId, setOpenLineId] = useState<string | null>(null);
  const openLine = lines.find((line) => getLineId(line) === openLineId);
  const onlyCard = lines.length === 1 ? lines[0]?.card : undefined;
  const isOwnLine = (line: GameLine): boolean => line.entryIds?.includes(ownEntryId) ?? false;
  const sections = Object.entries(groupBy(lines, (line) => line.section ?? heading));

  function renderHeader(title: string, sectionLines: readonly GameLine[]): ReactElement {
    const hasOwnAmounts = sectionLines.some(
      ({ payout }) => payout?.winnerIds.includes(ownEntryId) || payout?.loserIds.includes(ownEntryId),
    );
    return (
      <Row style={styles.header}>
        <Text variant="overline" color="muted" numberOfLines={2} style={styles.headerTitle}>
          {title}
        </Text>
        {hasOwnAmounts && (
          <Text variant="overline" color="muted">
            You
          </Text>
        )}
      </Row>
    );
  }

  function renderLine(line: GameLine, index: number): ReactElement {
    const onPress = line.card && !onlyCard ? () => setOpenLineId(getLineId(line)) : undefined;
    return <GameLineRow key={index} line={line} ownEntryId={ownEntryId} onPress={onPress} />;
  }

  return (
    <>
      {sortBy(sections, [([, sectionLines]) => !sectionLines.some(isOwnLine)]).map(([title, sectionLines]) => (
        <TruncatedList
          key={title}
          items={sectionLines}
          header={renderHeader(title, sectionLines)}
          isPinned={isOwnLine}
          renderItem={renderLine}
        />
      ))}
      {onlyCard && <LineScorecard card={onlyCard} />}
      {openLine?.card && (
        <Sheet title={openLine.title} onClose={() => setOpenLineId(null)}>
          <Text variant="detailMedium">{joinDetails(openLine.detail, openLine.value)}</Text>
          <LineScorecard card={openLine.card} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingHorizontal: theme.getSpacing(1.5), paddingVertical: theme.getSpacing(1) },
  headerTitle: { flex: 1 },
}));
