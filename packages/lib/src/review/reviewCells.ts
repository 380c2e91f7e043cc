import type { ScoreValue } from "../schema/score";
import { getNine, type Hole } from "../scoring/holes";
import { getScore, type RoundPlayer } from "../scoring/round";
import { type CellReading, MIN_CLEAR_CONFIDENCE, type RowInterpretation } from "./cardReading";
import type { RowDraft } from "./rowDrafts";

const BLANK_READING: CellReading = { strokes: null, confidence: 1, alternatives: [] };

export interface ReviewCell {
  hole: Hole;
  reading: CellReading;
  postedScore: ScoreValue;
  /** The user's answer, else the strokes read. Where that is blank it is the posted score: a blank never erases. */
  score: ScoreValue;
  isAnswered: boolean;
  /** Why the cell is asked about, apart from any written sum. */
  doubt: "lowConfidence" | "missing" | null;
}

export interface AssignedRow {
  player: RoundPlayer;
  draft: RowDraft;
  interpretation: RowInterpretation;
}

function getCellReading({ cells }: RowInterpretation, hole: Hole): CellReading {
  return cells[hole.number - 1] ?? BLANK_READING;
}

/** Returns `playOrder` up to the last hole on which any row has a confidently read score. */
export function getPlayedHoles(rows: readonly AssignedRow[], playOrder: readonly Hole[]): Hole[] {
  const hasScoreByIndex = playOrder.map((hole) =>
    rows
      .map(({ interpretation }) => getCellReading(interpretation, hole))
      .some(({ strokes, confidence }) => strokes !== null && confidence >= MIN_CLEAR_CONFIDENCE),
  );
  return playOrder.slice(0, hasScoreByIndex.lastIndexOf(true) + 1);
}

/** Returns a cell for each of `holes`. */
export function createReviewCells(
  { player, draft, interpretation }: AssignedRow,
  holes: readonly Hole[],
  playedHoles: readonly Hole[],
): ReviewCell[] {
  const scoredHoles = holes.filter((hole) => getCellReading(interpretation, hole).strokes !== null);
  const playedNines = new Set(scoredHoles.map((hole) => getNine(hole.number)));
  const writtenSumByNine = { front: interpretation.writtenOut, back: interpretation.writtenIn };

  function findDoubt(hole: Hole, { strokes, confidence }: CellReading, postedScore: ScoreValue): ReviewCell["doubt"] {
    const isUnsure = confidence < MIN_CLEAR_CONFIDENCE;
    if (strokes !== null) return isUnsure && strokes !== postedScore ? "lowConfidence" : null;
    const nine = getNine(hole.number);
    if (postedScore !== null || !playedNines.has(nine)) return null;
    const isPlayed = writtenSumByNine[nine] !== null || playedHoles.some(({ number }) => number === hole.number);
    return isPlayed || isUnsure ? "missing" : null;
  }

  return holes.map((hole) => {
    const reading = getCellReading(interpretation, hole);
    const postedScore = getScore(player, hole);
    const answer = draft.answerByHole[hole.number];
    const isAnswered = answer !== undefined;
    return {
      hole,
      reading,
      postedScore,
      score: (isAnswered ? answer : reading.strokes) ?? postedScore,
      isAnswered,
      doubt: isAnswered ? null : findDoubt(hole, reading, postedScore),
    };
  });
}

/** Returns whether posting `cell` would replace a different posted score. */
export function isReplacingPostedScore({ score, postedScore }: ReviewCell): boolean {
  return postedScore !== null && score !== postedScore;
}
