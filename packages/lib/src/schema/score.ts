import { z } from "zod";
import { LIMITS } from "../limits";
import type { CollectionDefinition } from "./collection";
import { idSchema, timestampSchema } from "./primitives";

export const PICKUP = "X";

export const strokesSchema = z.int().min(1).max(LIMITS.strokesPerHole);

/** The content of one scorecard cell: strokes, a pickup, or null when empty. */
export const scoreValueSchema = z.union([strokesSchema, z.literal(PICKUP), z.null()]);
export type ScoreValue = z.infer<typeof scoreValueSchema>;

export const scoreSourceSchema = z.enum(["scan", "manual", "watch"]);
export type ScoreSource = z.infer<typeof scoreSourceSchema>;

const holeScoreSchema = z.object({
  /** Null for a pickup or a cleared score. */
  strokes: strokesSchema.nullable(),
  isPickedUp: z.boolean(),
  source: scoreSourceSchema,
  cardId: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type HoleScore = z.infer<typeof holeScoreSchema>;

export const nineSchema = z.enum(["front", "back"]);
export type Nine = z.infer<typeof nineSchema>;

/** One scorer's record of one entry's nine. The stored document also has `syncedAt`, a server timestamp. */
export const scoreDocumentSchema = z.object({
  id: z.string(),
  ownerId: idSchema,
  entryId: idSchema,
  holeRange: nineSchema,
  holeScores: z.array(holeScoreSchema.nullable()).length(9),
});
export type ScoreDocument = z.infer<typeof scoreDocumentSchema>;

export function getScoreDocumentId(ownerId: string, entryId: string, nine: Nine): string {
  return `${ownerId}_${entryId}_${nine}`;
}

export function getScoreCollection(outingId: string): CollectionDefinition<ScoreDocument> {
  return { path: `outings/${outingId}/scores`, schema: scoreDocumentSchema };
}

export function getScoreValue(holeScore: HoleScore | null | undefined): ScoreValue {
  if (!holeScore) return null;
  return holeScore.isPickedUp ? PICKUP : holeScore.strokes;
}
