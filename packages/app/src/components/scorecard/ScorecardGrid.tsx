import { getNine, HOLES_PER_NINE, type Hole } from "@turncard/lib/scoring/holes";
import { chunk, sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { CellText, MAX_CELL_FONT_SCALE } from "./CellText";

export interface GridRow {
  key: string;
  label: string;
  renderCell(hole: Hole): ReactNode;
  renderTotal(nineHoles: Hole[]): ReactNode;
}

interface ScorecardGridProps {
  /** In hole-number order. Each nine gets its own table. */
  holes: readonly Hole[];
  /** Shown below the hole and par rows. */
  rows: readonly GridRow[];
}

const HOLE_ROW: GridRow = {
  key: "hole",
  label: "Hole",
  renderCell: (hole) => <CellText color="onHeader">{hole.number}</CellText>,
  renderTotal: (holes) => <CellText color="onHeader">{getTotalHeading(holes)}</CellText>,
};

const PAR_ROW: GridRow = {
  key: "par",
  label: "Par",
  renderCell: (hole) => <CellText>{hole.par}</CellText>,
  renderTotal: (holes) => <CellText>{sumBy(holes, (hole) => hole.par)}</CellText>,
};

function getTotalHeading(holes: readonly Hole[]): string {
  if (holes.length < HOLES_PER_NINE) return "TOT";
  return holes.some((hole) => getNine(hole.number) === "front") ? "OUT" : "IN";
}

function renderRow(row: GridRow, holes: Hole[]): ReactNode {
  const isHeading = row === HOLE_ROW;
  return (
    <View key={row.key} style={styles.row(isHeading)}>
      <Text
        variant="caption"
        color={isHeading ? "onHeader" : "muted"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={styles.label}
      >
        {row.label}
      </Text>
      {holes.map((hole) => (
        <View key={hole.number} style={styles.cell}>
          {row.renderCell(hole)}
        </View>
      ))}
      <View style={styles.total}>{row.renderTotal(holes)}</View>
    </View>
  );
}

export function ScorecardGrid({ holes, rows }: ScorecardGridProps): ReactNode {
  return chunk(holes, HOLES_PER_NINE).map((nineHoles) => (
    <Card key={nineHoles[0]?.number} padding={0}>
      {[HOLE_ROW, PAR_ROW, ...rows].map((row) => renderRow(row, nineHoles))}
    </Card>
  ));
}

const styles = StyleSheet.create((theme) => ({
  row: (isHeading: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    minHeight: theme.getSpacing(3.75),
    borderTopWidth: isHeading ? 0 : 1,
    borderTopColor: theme.colors.divider,
    backgroundColor: isHeading ? theme.colors.header : theme.colors.surface,
  }),
  label: { width: "15%", paddingLeft: theme.getSpacing(1) },
  cell: { flex: 1, alignItems: "center" },
  total: { width: "11%", alignItems: "center" },
}));
