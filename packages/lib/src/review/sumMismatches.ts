import { maxBy, minBy, sumBy } from "es-toolkit";
import { PICKUP, strokesSchema } from "../schema/score";
import { getNine, HOLES_PER_COURSE } from "../scoring/holes";
import type { RowInterpretation } from "./cardReading";
import type { ReviewCell } from "./reviewCells";
import type { SumName } from "./rowDrafts";

/** The share of a cell's uncertainty that goes to one value that the reader did not list as an alternative. */
const UNLISTED_VALUE_SHARE = 0.05;
/** Keeps cells that were read with a confidence of 1 comparable. */
const MIN_PROBABILITY = 1e-6;

/** An OUT, IN or TOTAL on the card, and the cells that it adds up. */
interface WrittenSum {
  name: SumName;
  writtenSum: number | null;
  cells: ReviewCell[];
}

export interface SumMismatch {
  name: SumName;
  writtenSum: number;
  holeSum: number;
  /** The review cells: those that could explain the mismatch. */
  suspectCells: ReviewCell[];
  /** Undefined when only the written sum itself can be wrong. */
  likeliestCell: ReviewCell | undefined;
}

type Sums = Pick<SumMismatch, "writtenSum" | "holeSum">;

export function sumStrokes(cells: readonly ReviewCell[]): number {
  return sumBy(cells, ({ score }) => (typeof score === "number" ? score : 0));
}

/** Returns the strokes in `cell` that make the holes equal the written sum, or undefined when no valid score does. */
export function findBalancingStrokes(cell: ReviewCell, { writtenSum, holeSum }: Sums): number | undefined {
  return strokesSchema.safeParse(sumStrokes([cell]) + writtenSum - holeSum).data;
}

/** Returns the relative odds that `cell` really holds its balancing value. */
function computeMisreadOdds(cell: ReviewCell, sums: Sums): number {
  const balancingStrokes = findBalancingStrokes(cell, sums);
  if (balancingStrokes === undefined) return 0;
  if (balancingStrokes === cell.postedScore) return Number.POSITIVE_INFINITY;
  const { confidence, alternatives } = cell.reading;
  const probability =
    alternatives.find(({ strokes }) => strokes === balancingStrokes)?.confidence ??
    (1 - confidence) * UNLISTED_VALUE_SHARE;
  // Most amateur scores are a par or a bogey.
  const distanceFromTypicalScore = Math.abs(balancingStrokes - (cell.hole.par + 0.5));
  return Math.max(probability, MIN_PROBABILITY) / confidence / (1 + distanceFromTypicalScore);
}

function findLikeliestCell(suspectCells: readonly ReviewCell[], sums: Sums): ReviewCell | undefined {
  const balancingCells = suspectCells.filter((cell) => findBalancingStrokes(cell, sums) !== undefined);
  return (
    suspectCells.find(({ score }) => score === null) ??
    maxBy(balancingCells, (cell) => computeMisreadOdds(cell, sums)) ??
    minBy(suspectCells, ({ reading }) => reading.confidence)
  );
}

/** Returns the mismatch of one sum, or nothing. A pickup or a second blank leaves nothing to compare. */
function checkSum({ name, writtenSum, cells }: WrittenSum, unverifiedCells = cells): SumMismatch[] {
  const holeSum = sumStrokes(cells);
  const blankCount = cells.filter(({ score }) => score === null).length;
  const isComparable = blankCount <= 1 && cells.every(({ score }) => score !== PICKUP);
  if (writtenSum === null || writtenSum === holeSum || !isComparable) return [];
  const suspectCells = unverifiedCells.filter(({ isAnswered }) => !isAnswered);
  const likeliestCell = findLikeliestCell(suspectCells, { writtenSum, holeSum });
  return [{ name, writtenSum, holeSum, suspectCells, likeliestCell }];
}

/** Returns the OUT and the IN, for the nines that `cells` cover. */
export function getNineSums(cells: readonly ReviewCell[], { writtenOut, writtenIn }: RowInterpretation): WrittenSum[] {
  const nineSums: WrittenSum[] = [
    { name: "out", writtenSum: writtenOut, cells: cells.filter(({ hole }) => getNine(hole.number) === "front") },
    { name: "in", writtenSum: writtenIn, cells: cells.filter(({ hole }) => getNine(hole.number) === "back") },
  ];
  return nineSums.filter((nineSum) => nineSum.cells.length > 0);
}

/** Compares a row's holes with its written sums. The TOTAL is checked last, because a wrong nine also breaks it. */
export function findSumMismatches(
  cells: ReviewCell[],
  interpretation: RowInterpretation,
  settledSums: readonly SumName[],
): SumMismatch[] {
  const nineSums = getNineSums(cells, interpretation);
  const nineMismatches = nineSums.filter(({ name }) => !settledSums.includes(name)).flatMap((sum) => checkSum(sum));
  if (nineMismatches.length > 0 || cells.length < HOLES_PER_COURSE || settledSums.includes("total")) {
    return nineMismatches;
  }

  // A TOTAL that adds up the written nines only repeats an error that the user has already settled.
  const { writtenTotal } = interpretation;
  if (writtenTotal === sumBy(nineSums, (sum) => sum.writtenSum ?? sumStrokes(sum.cells))) return [];
  const unverifiedCells = nineSums.filter(({ writtenSum }) => writtenSum === null).flatMap((sum) => sum.cells);
  return checkSum({ name: "total", writtenSum: writtenTotal, cells }, unverifiedCells);
}
