import { compact, upperFirst } from "es-toolkit";
import { PICKUP, type ScoreValue } from "../schema/score";
import { HOLES_PER_NINE } from "../scoring/holes";
import { formatCount, joinDetails } from "../text/phrases";
import type { RowInterpretation } from "./cardReading";
import { getOpenQuestions, getPostedDifferences, type ReviewQuestion, type RowReview } from "./reviewCard";
import type { ReviewCell } from "./reviewCells";
import type { SumName } from "./rowDrafts";
import type { ScanStage } from "./scans";
import { findBalancingStrokes, type SumMismatch } from "./sumMismatches";

const EN_SPACE = "\u2002";

const SUM_LABELS: Record<SumName, string> = { out: "front nine", in: "back nine", total: "total" };

export const STAGE_LABELS: Record<ScanStage["name"], string> = {
  waiting: "Waiting for signal",
  uploading: "Uploading the photo",
  reading: "Reading the card",
  failed: "Couldn't be read",
  review: "Ready to review",
  confirmed: "Posted",
};

/** Returns "a 5", "an 8" or "a pickup". */
function describeScore(score: NonNullable<ScoreValue>): string {
  if (score === PICKUP) return "a pickup";
  return `${score === 8 || score === 11 ? "an" : "a"} ${score}`;
}

export function describeMismatch(row: RowReview, { name, holeSum, writtenSum }: SumMismatch): string {
  return `${row.label}'s ${SUM_LABELS[name]} adds up to ${holeSum}, but the card says ${writtenSum}.`;
}

function describeCell({ reading: { strokes }, postedScore, doubt }: ReviewCell): string {
  if (strokes === null) return "We didn't find a score here. Tap the right one.";
  if (postedScore !== null && postedScore !== strokes) {
    return `We read ${describeScore(strokes)}, but ${describeScore(postedScore)} is already posted. Tap the right one.`;
  }
  if (doubt) return `It looks like ${describeScore(strokes)}, but we're not sure. Tap the right score.`;
  return `We read ${describeScore(strokes)}. Tap a score to change it.`;
}

function describeSums({ holeSum, writtenSum }: SumMismatch): string {
  return `The holes add up to ${holeSum}, but the card says ${writtenSum}.`;
}

/** Returns "Cal, hole 5" or "Cal, front nine". */
export function getQuestionTitle({ row, cell, mismatch }: ReviewQuestion): string {
  return `${row.label}, ${cell ? `hole ${cell.hole.number}` : SUM_LABELS[mismatch.name]}`;
}

export function describeQuestion({ cell, mismatch }: ReviewQuestion): string {
  if (!cell) return `${describeSums(mismatch)} Only the hole scores count.`;
  if (!mismatch) return describeCell(cell);
  const balancingStrokes = findBalancingStrokes(cell, mismatch);
  if (balancingStrokes === undefined) return `${describeSums(mismatch)} Tap the right score for this hole.`;
  return `${describeSums(mismatch)} ${upperFirst(describeScore(balancingStrokes))} here makes it match.`;
}

/** Returns "35 of 36 scores read · 1 to check". */
export function describeProgress(rows: readonly RowReview[]): string {
  const questions = getOpenQuestions(rows);
  const cells = rows
    .flatMap((row) => row.cells)
    .filter(
      ({ reading, doubt, isAnswered, score }) => doubt !== null || (isAnswered ? score : reading.strokes) !== null,
    );
  const scoresRead = `${formatCount(cells.length, "score")} read`;
  if (questions.length === 0) {
    const differenceCount = getPostedDifferences(rows).length;
    return joinDetails(scoresRead, differenceCount > 0 ? formatCount(differenceCount, "change") : "Nothing to check");
  }
  const clearCount = cells.filter((cell) => !questions.some((question) => question.cell === cell)).length;
  return joinDetails(`${clearCount} of ${scoresRead}`, `${questions.length} to check`);
}

/** Returns "4 5 3 …", the first nine scores of a row, for comparing it with its photo. */
export function formatFirstScores({ cells }: RowInterpretation): string {
  const scores = compact(cells.map(({ strokes }) => strokes));
  return [...scores.slice(0, HOLES_PER_NINE), ...(scores.length > HOLES_PER_NINE ? ["…"] : [])].join(EN_SPACE);
}
