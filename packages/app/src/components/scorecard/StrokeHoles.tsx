import { HOLES_PER_NINE, type Hole } from "@turncard/lib/scoring/holes";
import { getStrokesReceived } from "@turncard/lib/scoring/strokes";
import { formatHoles } from "@turncard/lib/text/scores";
import { chunk } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { CellText } from "./CellText";
import { StrokeDots } from "./StrokeDots";

interface StrokeHolesProps {
  /** All of the round's holes. */
  holes: readonly Hole[];
  strokeCount: number;
}

/** Marks the holes on which `strokeCount` strokes fall. Renders nothing for zero strokes. */
export function StrokeHoles({ holes, strokeCount }: StrokeHolesProps): ReactNode {
  if (strokeCount === 0) return null;
  const cells = holes.map((hole) => ({
    number: hole.number,
    strokes: getStrokesReceived(strokeCount, hole, holes.length),
  }));
  const strokeHoleNumbers = cells.filter(({ strokes }) => strokes !== 0).map(({ number }) => number);
  return (
    <Stack gap={0.5} accessible aria-label={formatHoles(strokeHoleNumbers)}>
      {chunk(cells, HOLES_PER_NINE).map((nineCells) => (
        <Row key={nineCells[0]?.number} gap={0.5}>
          {nineCells.map(({ number, strokes }) => (
            <View key={number} style={styles.cell(strokes !== 0)}>
              <CellText color={strokes === 0 ? "muted" : "brand"}>{number}</CellText>
              <StrokeDots strokesReceived={strokes} />
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (hasStrokes: boolean) => ({
    flex: 1,
    alignItems: "center",
    paddingTop: 2,
    paddingBottom: theme.getSpacing(0.5),
    borderRadius: theme.radius.small,
    backgroundColor: hasStrokes ? theme.colors.brandTint : "transparent",
  }),
}));
