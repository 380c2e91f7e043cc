import { MIN_CLEAR_CONFIDENCE } from "@turncard/lib/review/cardReading";
import { maxBy, sumBy } from "es-toolkit";
import { z } from "zod";

export const cardLabelSchema = z.object({
  rows: z.array(z.object({ strokes: z.array(z.number().nullable()), unsureHoles: z.array(z.number()) })),
});

export type LabelledRow = z.infer<typeof cardLabelSchema>["rows"][number];

export interface ReadRow {
  strokes: (number | null)[];
  confidences: number[];
}

export interface ScoreCounts {
  scoreCount: number;
  correctCount: number;
  silentErrorCount: number;
  questionCount: number;
  /** Labelled scores that were read as empty with high confidence, or whose row was not found. */
  missedCount: number;
}

export function addCounts(counts: ScoreCounts[]): ScoreCounts {
  return {
    scoreCount: sumBy(counts, ({ scoreCount }) => scoreCount),
    correctCount: sumBy(counts, ({ correctCount }) => correctCount),
    silentErrorCount: sumBy(counts, ({ silentErrorCount }) => silentErrorCount),
    questionCount: sumBy(counts, ({ questionCount }) => questionCount),
    missedCount: sumBy(counts, ({ missedCount }) => missedCount),
  };
}

function compareRow(labelledRow: LabelledRow, readRow: ReadRow | undefined): ScoreCounts {
  const cells = labelledRow.strokes
    .map((expected, holeIndex) => ({
      expected,
      actual: readRow?.strokes[holeIndex] ?? null,
      isConfident: (readRow?.confidences[holeIndex] ?? 1) >= MIN_CLEAR_CONFIDENCE,
    }))
    .filter((_, holeIndex) => !labelledRow.unsureHoles.includes(holeIndex + 1));
  const scores = cells.filter(({ expected }) => expected !== null);
  const confidentErrors = cells.filter(({ expected, actual, isConfident }) => isConfident && actual !== expected);
  return {
    scoreCount: scores.length,
    correctCount: scores.filter(({ expected, actual }) => actual === expected).length,
    silentErrorCount: confidentErrors.filter(({ actual }) => actual !== null).length,
    questionCount: scores.filter(({ isConfident }) => !isConfident).length,
    missedCount: confidentErrors.filter(({ actual }) => actual === null).length,
  };
}

/** Counts one card under the pairing of rows that has the most correct scores. */
export function compareCard(labelledRows: LabelledRow[], readRows: ReadRow[]): ScoreCounts {
  const [labelledRow, ...otherLabelledRows] = labelledRows;
  if (!labelledRow) {
    return addCounts([]);
  }
  const partners = readRows.length < labelledRows.length ? [...readRows, undefined] : readRows;
  const pairings = partners.map((partner) =>
    addCounts([
      compareRow(labelledRow, partner),
      compareCard(
        otherLabelledRows,
        readRows.filter((readRow) => readRow !== partner),
      ),
    ]),
  );
  return maxBy(pairings, ({ correctCount }) => correctCount) ?? addCounts([]);
}
