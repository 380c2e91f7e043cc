import type { HoleScore, ScoreDocument } from "../schema/score";
import { HOLES_PER_COURSE, HOLES_PER_NINE } from "../scoring/holes";
import { isNewerVersion } from "./versioning";

export interface ResolvedHoleScore extends HoleScore {
  ownerId: string;
}

/** 18 items an entry, indexed by hole number − 1. */
export type ScoresByEntryId = ReadonlyMap<string, readonly (ResolvedHoleScore | null)[]>;

export function createEmptyScores(): (ResolvedHoleScore | null)[] {
  return new Array<ResolvedHoleScore | null>(HOLES_PER_COURSE).fill(null);
}

/** Resolves all scorers' documents to the newest score for each entry and hole, in any document order. */
export function resolveScores(scoreDocuments: readonly ScoreDocument[]): ScoresByEntryId {
  const scoresByEntryId = new Map<string, (ResolvedHoleScore | null)[]>();
  for (const { ownerId, entryId, holeRange, holeScores } of scoreDocuments) {
    const scores = scoresByEntryId.get(entryId) ?? createEmptyScores();
    scoresByEntryId.set(entryId, scores);
    const firstHoleIndex = holeRange === "front" ? 0 : HOLES_PER_NINE;
    holeScores.forEach((holeScore, index) => {
      if (!holeScore) return;
      const { strokes, isPickedUp, source, cardId, updatedAt } = holeScore;
      const candidate = { strokes, isPickedUp, source, cardId, updatedAt, ownerId };
      if (isNewerVersion(candidate, scores[firstHoleIndex + index])) scores[firstHoleIndex + index] = candidate;
    });
  }
  return scoresByEntryId;
}
