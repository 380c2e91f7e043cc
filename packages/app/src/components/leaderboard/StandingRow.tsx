import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import { isEqual } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { type CellValue, type ColumnFormat, columnStyles, type RankedStanding } from "./standingColumns";

export type StandingCell = ColumnFormat & CellValue;

interface StandingRowProps {
  standing: RankedStanding;
  subtitle: string;
  accessibilityLabel: string;
  nameLineCount: number;
  cells: readonly StandingCell[];
  secondLineCells: readonly StandingCell[];
  isOwn: boolean;
  /** Must keep its identity between renders, or every row renders again. */
  onPress(standing: RankedStanding): void;
}

/** Puts a no-break space before each initial, so that a team's name does not wrap inside "Sam P.". */
function attachInitials(name: string): string {
  return name.replace(/ (?=\S\.)/g, "\u00A0");
}

function renderMovement(movement: number | undefined): ReactNode {
  if (!movement) return null;
  const color = movement > 0 ? "brand" : "muted";
  return (
    <Row gap={0}>
      <Icon name={movement > 0 ? "arrow-up" : "arrow-down"} size={12} color={color} />
      <Text variant="numberCaption" color={color}>
        {Math.abs(movement)}
      </Text>
    </Row>
  );
}

function renderCell({ heading, variant, width, text, color }: StandingCell): ReactNode {
  return (
    <Text key={heading} variant={variant} color={color} align="right" style={columnStyles.cell(width)}>
      {text}
    </Text>
  );
}

function renderLabelledCell({ heading, variant, text, color }: StandingCell): ReactNode {
  return (
    <View key={heading} style={styles.labelledCell}>
      <Text variant="tabLabel" color="muted">
        {heading}
      </Text>
      <Text variant={variant} color={color}>
        {text}
      </Text>
    </View>
  );
}

/** Compared by value, because each score rebuilds every standing. */
export const StandingRow = memo(function StandingRow({
  standing,
  subtitle,
  accessibilityLabel,
  nameLineCount,
  cells,
  secondLineCells,
  isOwn,
  onPress,
}: StandingRowProps): ReactNode {
  const positionStyle = columnStyles.position(standing.movement !== undefined);
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress(standing)} style={styles.row(isOwn)}>
      {standing.rank === 1 && <View style={styles.leaderMark} />}
      <View style={columnStyles.row}>
        <View style={positionStyle}>
          <Text variant="numberSmall" color={standing.rank === null ? "muted" : "text"} style={styles.positionLabel}>
            {standing.position ?? EMPTY_VALUE}
          </Text>
          {renderMovement(standing.movement)}
        </View>
        <View style={columnStyles.name}>
          <Text variant="bodyStrong" numberOfLines={nameLineCount}>
            {attachInitials(standing.name)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        {cells.map(renderCell)}
      </View>
      {secondLineCells.length > 0 && (
        <View style={columnStyles.row}>
          <View style={positionStyle} />
          <View style={styles.secondLine}>{secondLineCells.map(renderLabelledCell)}</View>
        </View>
      )}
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
  positionLabel: { minWidth: theme.getSpacing(3), marginRight: 2 },
  secondLine: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: theme.getSpacing(0.75),
    marginTop: theme.getSpacing(0.75),
  },
  // Seven to a line, so that a week fits on one.
  labelledCell: { minWidth: "14%" },
}));
