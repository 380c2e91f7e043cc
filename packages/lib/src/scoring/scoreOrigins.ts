import { getScoreValue, type ScoreSource } from "../schema/score";
import type { ResolvedHoleScore } from "../sync/resolveScores";
import type { Hole } from "./holes";

/** The holes that one scorer posted from one source, or from one card photo. */
export interface ScoreOrigin {
  key: string;
  ownerId: string;
  source: ScoreSource;
  cardId: string | null;
  holes: number[];
  lastUpdatedAt: number;
}

/** Groups an entry's current scores on `holes` by origin, in order of each origin's first hole. */
export function getScoreOrigins(scores: readonly (ResolvedHoleScore | null)[], holes: readonly Hole[]): ScoreOrigin[] {
  const originByKey = new Map<string, ScoreOrigin>();
  for (const hole of holes) {
    const score = scores[hole.number - 1];
    if (!score || getScoreValue(score) === null) continue;
    const { ownerId, source, cardId, updatedAt } = score;
    const key = `${ownerId}:${source}:${cardId}`;
    const origin = originByKey.get(key) ?? { key, ownerId, source, cardId, holes: [], lastUpdatedAt: 0 };
    origin.holes.push(hole.number);
    origin.lastUpdatedAt = Math.max(origin.lastUpdatedAt, updatedAt);
    originByKey.set(key, origin);
  }
  return [...originByKey.values()];
}
