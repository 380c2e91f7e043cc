import { range, sortBy, uniq } from "es-toolkit";
import { LIMITS } from "../limits";
import type { ReviewCell } from "./reviewCells";
import { findBalancingStrokes, type SumMismatch } from "./sumMismatches";

const CHOICE_COUNT = 5;

export interface ScoreChoice {
  strokes: number;
  /** The user's text for why this value is offered. */
  caption: string | undefined;
  isProposed: boolean;
}

/** Returns a cell's digit chips in ascending order: the values that evidence supports, then the nearest others. */
export function getScoreChoices(cell: ReviewCell, mismatch: SumMismatch | undefined): ScoreChoice[] {
  const { reading, postedScore, score, hole } = cell;
  const balancingStrokes = mismatch && findBalancingStrokes(cell, mismatch);
  const captionedValues = [
    { value: balancingStrokes, caption: "Adds up" },
    { value: reading.strokes, caption: "As read" },
    { value: postedScore, caption: "Posted" },
  ];
  const centerStrokes = reading.strokes ?? balancingStrokes ?? hole.par + 1;
  const strokesByDistance = range(1, LIMITS.strokesPerHole + 1).sort(
    (first, second) => Math.abs(first - centerStrokes) - Math.abs(second - centerStrokes),
  );
  const rankedValues = uniq([
    ...captionedValues.map(({ value }) => value),
    score,
    reading.alternatives[0]?.strokes,
    ...strokesByDistance,
  ]);

  const choices = rankedValues
    .filter((value) => typeof value === "number")
    .slice(0, CHOICE_COUNT)
    .map((strokes) => ({
      strokes,
      caption: captionedValues.find(({ value }) => value === strokes)?.caption,
      isProposed: strokes === (balancingStrokes ?? score),
    }));
  return sortBy(choices, ["strokes"]);
}
