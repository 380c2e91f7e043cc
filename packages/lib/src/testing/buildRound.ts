import type { Course } from "../schema/course";
import type { Format } from "../schema/gameConfig";
import type { HoleRange } from "../schema/outing";
import type { ScoreValue } from "../schema/score";
import { getHoles } from "../scoring/holes";
import type { Round, RoundPlayer } from "../scoring/round";

/** Every hole is a par 4, and each stroke index equals its hole number. */
export const PAR_FOUR_COURSE: Course = {
  name: "Test Course",
  pars: Array.from({ length: 18 }, () => 4),
  strokeIndexes: Array.from({ length: 18 }, (_, index) => index + 1),
  rating: null,
  slope: null,
};

export type PlayerOverrides = ScoreValue[] | Partial<RoundPlayer>;

export interface RoundOverrides {
  course?: Course;
  holeRange?: HoleRange;
  format?: Format;
  isFinished?: boolean;
}

function buildPlayer(entryId: string, overrides: PlayerOverrides): RoundPlayer {
  const { scores = [], ...fields } = Array.isArray(overrides) ? { scores: overrides } : overrides;
  return {
    entryId,
    name: entryId,
    foursome: 1,
    team: null,
    startHole: 1,
    playingHandicap: 0,
    isWithdrawn: false,
    isInMoney: true,
    scores: Array.from({ length: 18 }, (_, index) => scores[index] ?? null),
    ...fields,
  };
}

/** Builds a round for tests. Each key of `players` is an entry id and a name; scores start at hole 1. */
export function buildRound(players: Record<string, PlayerOverrides>, overrides: RoundOverrides = {}): Round {
  const { course = PAR_FOUR_COURSE, holeRange = "all", format = "strokePlay", isFinished = false } = overrides;
  return {
    format,
    isFinished,
    holes: getHoles(course, holeRange),
    players: Object.entries(players).map(([entryId, player]) => buildPlayer(entryId, player)),
  };
}

/** Returns `score` repeated for `holeCount` holes. */
export function repeatScore(score: ScoreValue, holeCount: number): ScoreValue[] {
  return Array.from({ length: holeCount }, () => score);
}
