import type { ColorName } from "@turncard/lib/design/tokens";
import { getCellQuestion, isReviewCell, type ReviewQuestion, type RowReview } from "@turncard/lib/review/reviewCard";
import { isReplacingPostedScore, type ReviewCell } from "@turncard/lib/review/reviewCells";
import { sumStrokes } from "@turncard/lib/review/sumMismatches";
import { PICKUP } from "@turncard/lib/schema/score";
import { getNine, type Hole } from "@turncard/lib/scoring/holes";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CellText } from "@/components/scorecard/CellText";
import { type GridRow, ScorecardGrid } from "@/components/scorecard/ScorecardGrid";
import { Touchable } from "@/ui/Touchable";

const COLORS_BY_APPEARANCE = {
  /** The cell is asked about. */
  question: { text: "warning", background: "warningTint", border: "accent" },
  /** The cell is in a nine that does not add up. */
  suspect: { text: "warning", background: "warningTint", border: "surface" },
  changed: { text: "brand", background: "brandTint", border: "surface" },
  read: { text: "text", background: "surface", border: "surface" },
  /** The card is blank here, so any posted score stays. */
  blank: { text: "muted", background: "surface", border: "surface" },
} as const satisfies Record<string, Record<string, ColorName>>;

interface ReviewGridProps {
  rows: readonly RowReview[];
  /** The outing's holes. A nine with no score on the card is not shown. */
  holes: readonly Hole[];
  onSelect(question: ReviewQuestion): void;
}

function getAppearance(row: RowReview, cell: ReviewCell): keyof typeof COLORS_BY_APPEARANCE {
  if (cell.doubt || row.mismatches.some(({ likeliestCell }) => likeliestCell === cell)) return "question";
  if (isReviewCell(row, cell)) return "suspect";
  if (cell.isAnswered || isReplacingPostedScore(cell)) return "changed";
  return cell.reading.strokes === null ? "blank" : "read";
}

function renderTotal({ cells, mismatches }: RowReview, holes: readonly Hole[]): ReactNode {
  const nineCells = cells.filter(({ hole }) => holes.some(({ number }) => number === hole.number));
  const sumName = holes.some(({ number }) => getNine(number) === "front") ? "out" : "in";
  const isMismatched = mismatches.some(({ name }) => name === sumName);
  const strokes = sumStrokes(nineCells);
  const hasTotal = strokes > 0 && nineCells.every(({ score }) => score !== PICKUP);
  return (
    <CellText isStrong color={isMismatched ? "warning" : "text"}>
      {hasTotal ? strokes : EMPTY_VALUE}
    </CellText>
  );
}

export function ReviewGrid({ rows, holes, onSelect }: ReviewGridProps): ReactNode {
  const readCells = rows.flatMap(({ cells }) => cells).filter(({ reading }) => reading.strokes !== null);
  const readNines = new Set(readCells.map(({ hole }) => getNine(hole.number)));
  const shownHoles = holes.filter(({ number }) => readNines.size === 0 || readNines.has(getNine(number)));

  function renderCell(row: RowReview, hole: Hole): ReactNode {
    const cell = row.cells.find((candidate) => candidate.hole.number === hole.number);
    if (!cell) return null;
    const appearance = getAppearance(row, cell);
    const { text, background, border } = COLORS_BY_APPEARANCE[appearance];
    const label = `${row.player.name}, hole ${hole.number}: ${cell.score ?? "no score"}`;
    return (
      <Touchable
        aria-label={isReviewCell(row, cell) ? `${label}, needs a check` : label}
        onPress={() => onSelect(getCellQuestion(row, cell))}
        style={styles.target}
      >
        <View style={styles.mark(background, border)}>
          <CellText isStrong color={text} numberOfLines={1} ellipsizeMode="clip">
            {appearance === "question" ? `${cell.score ?? ""}?` : (cell.score ?? EMPTY_VALUE)}
          </CellText>
        </View>
      </Touchable>
    );
  }

  const gridRows = rows.map(
    (row): GridRow => ({
      key: row.player.entryId,
      label: row.label,
      renderCell: (hole) => renderCell(row, hole),
      renderTotal: (nineHoles) => renderTotal(row, nineHoles),
    }),
  );
  return <ScorecardGrid holes={shownHoles} rows={gridRows} />;
}

const styles = StyleSheet.create((theme) => ({
  target: { alignSelf: "stretch", height: theme.touchTarget, paddingVertical: theme.getSpacing(0.5) },
  mark: (background: ColorName, border: ColorName) => ({
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: theme.colors[border],
    borderRadius: theme.radius.small,
    backgroundColor: theme.colors[background],
  }),
}));
