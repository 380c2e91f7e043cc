import type { ScoreValue } from "../schema/score";
import type { WatchSnapshot } from "../watch/protocol";

/** Sam's 18 par fours, with `scores` from hole 1. */
export function buildWatchSnapshot(
  scores: readonly ScoreValue[] = [],
  overrides: Partial<WatchSnapshot> = {},
): WatchSnapshot {
  return {
    userId: "sam",
    outingId: "outing",
    isSim: false,
    isFinished: false,
    entryIds: ["sam"],
    holes: Array.from({ length: 18 }, (_, index) => ({
      number: index + 1,
      par: 4,
      score: scores[index] ?? null,
      updatedAt: 0,
    })),
    standings: [{ id: "sam", position: "1", name: "Sam", scoreText: "E", isUnderPar: false, isOwn: true }],
    rejection: null,
    ...overrides,
  };
}
