import { divideAndRound } from "../handicap/rounding";
import type { ScoreValue } from "../schema/score";
import type { Hole } from "./holes";

export interface HoleResult {
  /** Net double bogey plus `strokesReceived` when `isPickedUp`. */
  gross: number;
  net: number;
  strokesReceived: number;
  isPickedUp: boolean;
}

/** Returns the strokes received on `hole`; negative when `playingHandicap` is a plus handicap. */
export function getStrokesReceived(playingHandicap: number, hole: Hole, holeCount: number): number {
  return Math.floor((playingHandicap - hole.strokeIndexRank) / holeCount) + 1;
}

/** Returns the gross strokes that `score` counts for: net double bogey for a pickup. */
export function getGrossStrokes(score: NonNullable<ScoreValue>, hole: Hole, strokesReceived: number): number {
  return typeof score === "number" ? score : hole.par + 2 + strokesReceived;
}

/** Returns the gross and net strokes for `score`, or null when the hole has no score. */
export function getHoleResult(score: ScoreValue, hole: Hole, strokesReceived: number): HoleResult | null {
  if (score === null) return null;
  const gross = getGrossStrokes(score, hole, strokesReceived);
  return { gross, net: gross - strokesReceived, strokesReceived, isPickedUp: typeof score !== "number" };
}

export function getStablefordPoints(strokes: number, par: number): number {
  return Math.max(0, 2 + par - strokes);
}

function getScramblePercentages(playerCount: number): readonly number[] {
  if (playerCount <= 2) return [35, 15];
  return playerCount === 3 ? [30, 20, 10] : [25, 20, 15, 10];
}

/** Weights the team's playing handicaps, low to high, and rounds the sum once. */
export function computeScrambleHandicap(playingHandicaps: readonly number[]): number {
  const percentages = getScramblePercentages(playingHandicaps.length);
  const weightedSum = [...playingHandicaps]
    .sort((first, second) => first - second)
    .reduce((sum, playingHandicap, index) => sum + playingHandicap * (percentages[index] ?? 0), 0);
  return divideAndRound(weightedSum, 100);
}
