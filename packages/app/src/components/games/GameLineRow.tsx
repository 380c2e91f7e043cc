import type { GameLine } from "@turncard/lib/games/gameResult";
import { formatMoney } from "@turncard/lib/text/money";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { BalanceText } from "./BalanceText";

interface GameLineRowProps {
  line: GameLine;
  ownEntryId: string | undefined;
  onPress?(): void;
}

/** The user's own win or loss when they are in the bet; otherwise what each loser pays. */
function renderAmount({ payout, value, isUnderPar }: GameLine, ownEntryId = ""): ReactNode {
  if (!payout)
    return value ? (
      <Text variant="numberSmall" color={isUnderPar ? "underPar" : "text"}>
        {value}
      </Text>
    ) : null;
  if (payout.winnerIds.includes(ownEntryId)) return <BalanceText cents={payout.winCents} />;
  if (payout.loserIds.includes(ownEntryId)) return <BalanceText cents={-payout.lossCents} />;
  return (
    <Text variant="numberSmall" color="muted">
      {formatMoney(payout.lossCents)}
      {payout.loserIds.length > 1 && (
        <Text variant="caption" color="muted">
          {" each"}
        </Text>
      )}
    </Text>
  );
}

export function GameLineRow({ line, ownEntryId, onPress }: GameLineRowProps): ReactNode {
  const { marker, title, detail, isProvisional, isPress = false, payout, value, entryIds } = line;
  const hasOutcome = payout !== undefined || value !== undefined;
  const isOwnPosition = value !== undefined && entryIds?.some((entryId) => entryId === ownEntryId) === true;
  const content = (
    <Row gap={1.25} style={styles.row(isOwnPosition)}>
      {isPress && <Icon name="subdirectory-arrow-right" size={18} color="muted" />}
      <View style={styles.marker(isProvisional, hasOutcome)}>
        <Text variant="numberCaption" color={hasOutcome && !isProvisional ? "brand" : "muted"}>
          {marker}
        </Text>
      </View>
      <Stack isFlexible>
        <Text variant={hasOutcome && !isPress ? "bodyStrong" : "detailMedium"} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Stack>
      {renderAmount(line, ownEntryId)}
      {onPress && <Icon name="chevron-right" size={16} color="muted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : <View accessible>{content}</View>;
}

const styles = StyleSheet.create((theme) => ({
  row: (isOwn: boolean) => ({
    paddingHorizontal: theme.getSpacing(1.5),
    paddingVertical: theme.getSpacing(1),
    backgroundColor: isOwn ? theme.colors.brandTint : theme.colors.surface,
  }),
  marker: (isProvisional: boolean, hasOutcome: boolean) => ({
    alignItems: "center",
    justifyContent: "center",
    minWidth: theme.getSpacing(5.5),
    minHeight: theme.getSpacing(4),
    paddingHorizontal: theme.getSpacing(0.25),
    borderRadius: theme.radius.small,
    borderWidth: isProvisional ? 1 : 0,
    borderStyle: "dashed",
    borderColor: theme.colors.outline,
    backgroundColor: hasOutcome && !isProvisional ? theme.colors.brandTint : theme.colors.background,
  }),
}));
