import type { HandicapCard } from "@turncard/lib/schema/personalHandicap";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { HOLE_RANGE_LABELS } from "@turncard/lib/text/labels";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useRootNavigation } from "@/navigators/rootStack";
import { ListRow } from "@/ui/ListRow";
import { SimMark } from "@/ui/SimMark";
import { Text } from "@/ui/Text";

interface HandicapCardRowProps {
  card: HandicapCard;
  isSim: boolean;
}

/** Opens the Player Card, with its photos, that `card` was totalled from. */
export function HandicapCardRow({ card, isSim }: HandicapCardRowProps): ReactNode {
  const navigation = useRootNavigation();
  const { outingId, entryId, holeRange } = card;
  return (
    <ListRow
      leading={
        <Text variant="numberLarge" style={styles.gross}>
          {card.grossStrokes}
        </Text>
      }
      title={card.outingName}
      subtitle={joinDetails(
        formatCalendarDate(card.date),
        card.courseName,
        holeRange !== "all" && HOLE_RANGE_LABELS[holeRange],
      )}
      trailing={isSim && <SimMark />}
      onPress={() => navigation.navigate("PlayerCard", { outingId, entryId })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ gross: { minWidth: theme.getSpacing(5) } }));
