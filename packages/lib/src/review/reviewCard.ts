import { sortBy } from "es-toolkit";
import type { ScoreValue } from "../schema/score";
import type { Hole } from "../scoring/holes";
import type { ScorecardRow } from "../scoring/scorecardRows";
import { createNameShortener } from "../text/shortNames";
import type { CardReading, Notation, RowReading } from "./cardReading";
import {
  type AssignedRow,
  createReviewCells,
  getPlayedHoles,
  isReplacingPostedScore,
  type ReviewCell,
} from "./reviewCells";
import type { RowDraft, RowDrafts } from "./rowDrafts";
import { findSumMismatches, getNineSums, type SumMismatch, sumStrokes } from "./sumMismatches";

/** A scorecard row with the candidate row assigned to it. */
export interface RowReview extends ScorecardRow, AssignedRow {
  /** The player's short name, or "Team" in a scramble. */
  label: string;
  candidate: RowReading;
  notation: Notation;
  /** In hole-number order. */
  cells: ReviewCell[];
  mismatches: SumMismatch[];
}

export interface CellQuestion {
  row: RowReview;
  cell: ReviewCell;
  /** The mismatch that the cell could explain. */
  mismatch: SumMismatch | undefined;
}

/** One thing to answer: a cell, or a written sum that no cell explains. */
export type ReviewQuestion = CellQuestion | { row: RowReview; cell: undefined; mismatch: SumMismatch };

interface ReviewInput {
  reading: CardReading;
  drafts: RowDrafts;
  scorecardRows: readonly ScorecardRow[];
  /** The outing's holes from the foursome's starting hole. */
  playOrder: readonly Hole[];
}

/** An answer that balances a nine verifies its other digits too. */
function clearBalancedDoubts(cells: readonly ReviewCell[], { draft, interpretation }: AssignedRow): ReviewCell[] {
  return getNineSums(cells, interpretation).flatMap((nine) => {
    const isBalanced = draft.settledSums.includes(nine.name) && nine.writtenSum === sumStrokes(nine.cells);
    return nine.cells.map((cell) => (isBalanced && cell.doubt === "lowConfidence" ? { ...cell, doubt: null } : cell));
  });
}

/** Applies the review rule to each scorecard row that has a candidate row. */
export function reviewCard({ reading, drafts, scorecardRows, playOrder }: ReviewInput): RowReview[] {
  const assignedRows = scorecardRows.flatMap((scorecardRow) => {
    const draft = drafts[scorecardRow.player.entryId];
    const candidate = reading.rows.find((_, index) => index === draft?.candidateIndex);
    if (!draft || !candidate) return [];
    const notation = draft.notation ?? candidate.notation;
    return [{ ...scorecardRow, draft, candidate, notation, interpretation: candidate.interpretations[notation] }];
  });
  const holes = sortBy(playOrder, ["number"]);
  const playedHoles = getPlayedHoles(assignedRows, playOrder);
  const shortenName = createNameShortener(scorecardRows.map(({ player }) => player.name));

  return assignedRows.map((row) => {
    const cells = clearBalancedDoubts(createReviewCells(row, holes, playedHoles), row);
    const label = row.entryIds.length > 1 ? "Team" : shortenName(row.player.name);
    return { ...row, label, cells, mismatches: findSumMismatches(cells, row.interpretation, row.draft.settledSums) };
  });
}

/** Any cell can be edited, so every cell has a question. */
export function getCellQuestion(row: RowReview, cell: ReviewCell): CellQuestion {
  return { row, cell, mismatch: row.mismatches.find(({ suspectCells }) => suspectCells.includes(cell)) };
}

export function getMismatchQuestion(row: RowReview, mismatch: SumMismatch): ReviewQuestion {
  return { row, cell: mismatch.likeliestCell, mismatch };
}

export function isReviewCell(row: RowReview, cell: ReviewCell): boolean {
  return cell.doubt !== null || getCellQuestion(row, cell).mismatch !== undefined;
}

/** A row's mismatches come before its doubtful cells, since answering one can clear those. */
export function getOpenQuestions(rows: readonly RowReview[]): ReviewQuestion[] {
  return rows.flatMap((row) => {
    const mismatchQuestions = row.mismatches.map((mismatch) => getMismatchQuestion(row, mismatch));
    const doubtfulCells = row.cells.filter(
      (cell) => cell.doubt !== null && !mismatchQuestions.some((question) => question.cell === cell),
    );
    return [...mismatchQuestions, ...doubtfulCells.map((cell) => getCellQuestion(row, cell))];
  });
}

/** Returns the row's draft with `score` in the question's cell, if it has one, and its mismatch settled. */
export function answerQuestion({ row: { draft }, cell, mismatch }: ReviewQuestion, score: ScoreValue): RowDraft {
  return {
    ...draft,
    answerByHole: cell ? { ...draft.answerByHole, [cell.hole.number]: score } : draft.answerByHole,
    settledSums: mismatch ? [...draft.settledSums, mismatch.name] : draft.settledSums,
  };
}

export function getPostedDifferences(rows: readonly RowReview[]): CellQuestion[] {
  return rows.flatMap((row) => row.cells.filter(isReplacingPostedScore).map((cell) => getCellQuestion(row, cell)));
}

/** Returns the drafts of `rows` with every difference answered by its posted score. */
export function keepPostedScores(rows: readonly RowReview[]): RowDrafts {
  return Object.fromEntries(
    rows.map(({ player, draft, cells }) => {
      const answers = cells.filter(isReplacingPostedScore).map(({ hole, postedScore }) => [hole.number, postedScore]);
      return [player.entryId, { ...draft, answerByHole: { ...draft.answerByHole, ...Object.fromEntries(answers) } }];
    }),
  );
}

/** Returns what Confirm posts. A score that is already posted keeps its origin. */
export function getScoresToPost(rows: readonly RowReview[]): { entryIds: string[]; hole: number; score: ScoreValue }[] {
  return rows.flatMap(({ entryIds, cells }) =>
    cells
      .filter(({ score, postedScore }) => score !== postedScore)
      .map(({ hole, score }) => ({ entryIds, hole: hole.number, score })),
  );
}
