import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { foursomeNumberSchema, holeNumberSchema, idSchema, timestampSchema } from "./primitives";

const wolfChoiceSchema = z.object({
  wolfEntryId: idSchema,
  /** Null for a lone or blind wolf. */
  partnerEntryId: idSchema.nullable(),
  isBlind: z.boolean(),
});
export type WolfChoice = z.infer<typeof wolfChoiceSchema>;

export const wolfPickSchema = z.object({
  foursome: foursomeNumberSchema,
  hole: holeNumberSchema,
  /** Null retracts the pick. */
  pick: wolfChoiceSchema.nullable(),
});
export type WolfPick = z.infer<typeof wolfPickSchema>;

/** One scorer's version of a wolf pick. */
const wolfPickDocumentSchema = wolfPickSchema.extend({
  id: z.string(),
  ownerId: idSchema,
  updatedAt: timestampSchema,
});
export type WolfPickDocument = z.infer<typeof wolfPickDocumentSchema>;

export function getWolfPickCollection(outingId: string): CollectionDefinition<WolfPickDocument> {
  return { path: `outings/${outingId}/wolfPicks`, schema: wolfPickDocumentSchema };
}

/** Picks with an equal key replace each other. */
export function getWolfPickKey({ foursome, hole }: WolfPick): string {
  return `${foursome}_${hole}`;
}
