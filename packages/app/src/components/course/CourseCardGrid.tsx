import {
  CARD_ROW_LABELS,
  CARD_ROWS,
  type CardCell,
  type CardRow,
  type CourseCard,
  getCardStrokeIndexes,
} from "@turncard/lib/courses/courseCard";
import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { chunk, isEqual, range, sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { CellText, MAX_CELL_FONT_SCALE } from "@/components/scorecard/CellText";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const ROW_HEADINGS: Record<CardRow, string> = { pars: "Par", strokeIndexes: "Index" };

interface CourseCardGridProps {
  card: CourseCard;
  selectedCell: CardCell | null;
  onSelectCell(cell: CardCell): void;
}

function renderRowHeading(heading: string, color: "onHeader" | "muted"): ReactNode {
  return (
    <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.rowHeading}>
      {heading}
    </Text>
  );
}

export function CourseCardGrid({ card, selectedCell, onSelectCell }: CourseCardGridProps): ReactNode {
  function renderCell(cell: CardCell): ReactNode {
    const value = card[cell.row][cell.holeIndex] ?? null;
    const isDuplicate =
      cell.row === "strokeIndexes" &&
      value !== null &&
      getCardStrokeIndexes(card).filter((strokeIndex) => strokeIndex === value).length > 1;
    return (
      <Touchable
        key={cell.holeIndex}
        aria-label={`Hole ${cell.holeIndex + 1} ${CARD_ROW_LABELS[cell.row]}: ${value ?? "empty"}`}
        onPress={() => onSelectCell(cell)}
        style={styles.cell(isEqual(cell, selectedCell), isDuplicate)}
      >
        <CellText isStrong={value !== null} color={isDuplicate ? "danger" : undefined}>
          {value ?? "–"}
        </CellText>
      </Touchable>
    );
  }

  return chunk(range(card.holeCount), HOLES_PER_NINE).map((holeIndexes) => (
    <Card key={holeIndexes[0]} padding={0}>
      <Row gap={0} style={styles.holeRow}>
        {renderRowHeading("Hole", "onHeader")}
        {holeIndexes.map((holeIndex) => (
          <CellText key={holeIndex} color="onHeader" align="center" style={styles.holeNumber}>
            {holeIndex + 1}
          </CellText>
        ))}
        <CellText color="onHeader" align="center" style={styles.total}>
          {holeIndexes[0] === 0 ? "OUT" : "IN"}
        </CellText>
      </Row>
      {CARD_ROWS.map((row) => (
        <Row key={row} gap={0} style={styles.valueRow}>
          {renderRowHeading(ROW_HEADINGS[row], "muted")}
          {holeIndexes.map((holeIndex) => renderCell({ row, holeIndex }))}
          <CellText align="center" style={styles.total}>
            {(row === "pars" && sumBy(holeIndexes, (holeIndex) => card.pars[holeIndex] ?? 0)) || ""}
          </CellText>
        </Row>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create((theme) => ({
  holeRow: { minHeight: theme.getSpacing(3.75), backgroundColor: theme.colors.header },
  valueRow: { borderTopWidth: 1, borderTopColor: theme.colors.divider },
  rowHeading: { width: theme.getSpacing(6), paddingLeft: theme.getSpacing(1) },
  holeNumber: { flex: 1 },
  total: { width: "11%" },
  cell: (isSelected: boolean, isDuplicate: boolean) => ({
    flex: 1,
    height: theme.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.small,
    borderWidth: 2,
    borderColor: isSelected ? theme.colors.brand : theme.colors.surface,
    backgroundColor: isDuplicate ? theme.colors.dangerTint : theme.colors.surface,
  }),
}));
