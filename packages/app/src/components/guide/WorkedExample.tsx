import { computeGuideExample } from "@turncard/lib/guide/guideExamples";
import type { GuideTopic } from "@turncard/lib/guide/guidePages";
import { computeFoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { computePlayerTotals } from "@turncard/lib/scoring/playerTotals";
import { getScore, type Round, type RoundPlayer } from "@turncard/lib/scoring/round";
import { getScorecardRows } from "@turncard/lib/scoring/scorecardRows";
import { getStrokesReceived } from "@turncard/lib/scoring/strokes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { BalanceText } from "@/components/games/BalanceText";
import { GameLines } from "@/components/games/GameLines";
import { CellText } from "@/components/scorecard/CellText";
import { type GridRow, ScorecardGrid } from "@/components/scorecard/ScorecardGrid";
import { ScoreMark } from "@/components/scorecard/ScoreMark";
import { StrokeDots } from "@/components/scorecard/StrokeDots";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface WorkedExampleProps {
  topic: GuideTopic;
}

function createGridRow(player: RoundPlayer, round: Round): GridRow {
  return {
    key: player.entryId,
    label: player.name,
    renderCell: (hole) => (
      <Stack style={styles.cell}>
        {player.playingHandicap !== 0 && (
          <StrokeDots strokesReceived={getStrokesReceived(player.playingHandicap, hole, round.holes.length)} />
        )}
        <ScoreMark score={getScore(player, hole)} par={hole.par} />
      </Stack>
    ),
    renderTotal: (holes) => <CellText isStrong>{computePlayerTotals(player, round, holes)?.gross}</CellText>,
  };
}

/** A small scorecard and what the engine makes of it. */
export function WorkedExample({ topic }: WorkedExampleProps): ReactNode {
  const { setup, round, lines, balances } = computeGuideExample(topic);
  const cardRows = computeFoursomeProgress(round).flatMap((foursome) => getScorecardRows(foursome, round.format));
  return (
    <>
      <Section title="An example">
        <Text variant="detail">{setup}</Text>
        <ScorecardGrid holes={round.holes} rows={cardRows.map(({ player }) => createGridRow(player, round))} />
        <GameLines lines={lines} heading="The result" />
      </Section>
      {balances.length > 0 && (
        <Section title="Won and lost">
          <Card padding={1.5}>
            <Row gap={0}>
              {balances.map(({ id: name, balanceCents }) => (
                <Stack key={name} isFlexible accessible>
                  <BalanceText
                    cents={balanceCents}
                    variant="number"
                    align="center"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                  />
                  <Text variant="caption" color="muted" align="center">
                    {name}
                  </Text>
                </Stack>
              ))}
            </Row>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { alignSelf: "stretch", alignItems: "center", paddingVertical: theme.getSpacing(0.5) },
}));
