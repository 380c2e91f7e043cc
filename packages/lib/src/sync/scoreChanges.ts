import { z } from "zod";
import { holeNumberSchema, idSchema, timestampSchema } from "../schema/primitives";
import { type HoleScore, type Nine, PICKUP, scoreSourceSchema, scoreValueSchema } from "../schema/score";
import { getNine, HOLES_PER_NINE } from "../scoring/holes";
import { createEmptyScores, type ScoresByEntryId } from "./resolveScores";
import { type ClockReading, computeUpdatedAt } from "./versioning";
import type { QueuedWrite } from "./writeQueue";

/** The payload of a queued score. */
export const scoreChangeSchema = z.object({
  outingId: idSchema,
  entryId: idSchema,
  hole: holeNumberSchema,
  score: scoreValueSchema,
  source: scoreSourceSchema,
  cardId: idSchema.nullable(),
  savedAt: timestampSchema,
  baseUpdatedAt: timestampSchema,
});
export type ScoreChange = z.infer<typeof scoreChangeSchema>;

/** The changes to one score document. */
export interface NineChanges {
  entryId: string;
  holeRange: Nine;
  changes: ScoreChange[];
}

export function groupChangesByNine(changes: readonly ScoreChange[]): NineChanges[] {
  const nineByKey = new Map<string, NineChanges>();
  for (const change of changes) {
    const holeRange = getNine(change.hole);
    const key = `${change.entryId}:${holeRange}`;
    const nine = nineByKey.get(key) ?? { entryId: change.entryId, holeRange, changes: [] };
    nine.changes.push(change);
    nineByKey.set(key, nine);
  }
  return [...nineByKey.values()];
}

function toHoleScore({ score, source, cardId }: ScoreChange, updatedAt: number): HoleScore {
  return { strokes: score === PICKUP ? null : score, isPickedUp: score === PICKUP, source, cardId, updatedAt };
}

/** Applies `changes` to one scorer's stored nine. A stored score that is newer than its change is kept. */
export function mergeScoreChanges(
  storedHoleScores: readonly (HoleScore | null)[] | undefined,
  changes: readonly ScoreChange[],
  clock: ClockReading,
): (HoleScore | null)[] {
  const holeScores = Array.from({ length: HOLES_PER_NINE }, (_, index) => storedHoleScores?.[index] ?? null);
  for (const change of changes) {
    const index = (change.hole - 1) % HOLES_PER_NINE;
    const updatedAt = computeUpdatedAt(change, clock);
    if (updatedAt >= (holeScores[index]?.updatedAt ?? 0)) holeScores[index] = toHoleScore(change, updatedAt);
  }
  return holeScores;
}

/**
 * Overlays this device's queued scores on `syncedScores`. A sent write is shown until the listener delivers a newer
 * score, because a transaction does not update the local snapshot. A rejected write is not shown.
 */
export function applyQueuedScores(
  syncedScores: ScoresByEntryId,
  writes: readonly QueuedWrite<ScoreChange>[],
  ownerId: string,
): ScoresByEntryId {
  if (writes.length === 0) return syncedScores;
  const scoresByEntryId = new Map(syncedScores);
  for (const { payload: change, state } of writes) {
    const scores = [...(scoresByEntryId.get(change.entryId) ?? createEmptyScores())];
    const isDelivered = state === "sent" && (scores[change.hole - 1]?.updatedAt ?? 0) > change.baseUpdatedAt;
    if (state === "rejected" || isDelivered) continue;
    scores[change.hole - 1] = { ...toHoleScore(change, change.savedAt), ownerId };
    scoresByEntryId.set(change.entryId, scores);
  }
  return scoresByEntryId;
}
