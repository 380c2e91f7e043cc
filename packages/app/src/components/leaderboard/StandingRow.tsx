import type { Standing } from "@turncard/lib/scoring/standings";
import { formatCount } from "@turncard/lib/text/phrases";
import { describeToPar, EMPTY_VALUE, formatThru } from "@turncard/lib/text/scores";
import { isEqual } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { ToParText } from "@/ui/ToParText";
import { Touchable } from "@/ui/Touchable";
import { columnStyles } from "./standingColumns";

interface StandingRowProps {
  standing: Standing;
  subtitle: string;
  isOwn: boolean;
  /** Must keep its identity between renders, or every row renders again. */
  onPress(standing: Standing): void;
}

function describeStanding({ position, name, toPar, points, thru, isComplete }: Standing): string {
  if (toPar === null) return `${name}, ${position === null ? "no score yet" : "withdrawn"}`;
  const score = points === null ? describeToPar(toPar) : formatCount(points, "point");
  return `${position}, ${name}, ${score}, ${isComplete ? "finished" : `thru ${thru}`}`;
}

function renderMovement(movement: number): ReactNode {
  if (movement === 0) return null;
  const color = movement > 0 ? "brand" : "muted";
  return (
    <>
      <Icon name={movement > 0 ? "arrow-up" : "arrow-down"} size={12} color={color} />
      <Text variant="numberCaption" color={color}>
        {Math.abs(movement)}
      </Text>
    </>
  );
}

/** Compared by value, because each score rebuilds every `Standing`. */
export const StandingRow = memo(function StandingRow({
  standing,
  subtitle,
  isOwn,
  onPress,
}: StandingRowProps): ReactNode {
  return (
    <Touchable
      aria-label={describeStanding(standing)}
      onPress={() => onPress(standing)}
      style={[columnStyles.row, styles.row(isOwn)]}
    >
      {standing.rank === 1 && <View style={styles.leaderMark} />}
      <View style={columnStyles.position}>
        <Text variant="numberSmall" color={standing.rank === null ? "muted" : "text"} style={styles.positionLabel}>
          {standing.position ?? EMPTY_VALUE}
        </Text>
        {renderMovement(standing.movement)}
      </View>
      <View style={columnStyles.name}>
        <Text variant="bodyStrong" numberOfLines={standing.entryIds.length > 1 ? 2 : 1}>
          {standing.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {standing.points === null ? (
        <ToParText toPar={standing.toPar} align="right" style={columnStyles.score} />
      ) : (
        <Text variant="number" align="right" style={columnStyles.score}>
          {standing.points}
        </Text>
      )}
      <Text variant="numberSmall" color="muted" align="right" style={columnStyles.thru}>
        {formatThru(standing)}
      </Text>
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create((theme) => ({
  row: (isOwn: boolean) => ({
    paddingVertical: theme.getSpacing(0.875),
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
    backgroundColor: isOwn ? theme.colors.brandTint : theme.colors.surface,
  }),
  leaderMark: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4, backgroundColor: theme.colors.accent },
  positionLabel: { minWidth: theme.getSpacing(3), marginRight: 1 },
}));
