import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { junkTypeSchema } from "./gameConfig";
import { foursomeNumberSchema, holeNumberSchema, idSchema, timestampSchema } from "./primitives";

export const junkEventSchema = z.object({
  type: junkTypeSchema,
  hole: holeNumberSchema,
  foursome: foursomeNumberSchema,
  entryId: idSchema,
  isRetracted: z.boolean(),
});
export type JunkEvent = z.infer<typeof junkEventSchema>;

/** One scorer's version of a junk event. */
const junkEventDocumentSchema = junkEventSchema.extend({
  id: z.string(),
  ownerId: idSchema,
  updatedAt: timestampSchema,
});
export type JunkEventDocument = z.infer<typeof junkEventDocumentSchema>;

export function getJunkEventCollection(outingId: string): CollectionDefinition<JunkEventDocument> {
  return { path: `outings/${outingId}/junkEvents`, schema: junkEventDocumentSchema };
}

/** Events with an equal key replace each other: a greenie or snake per foursome, a sandie or barkie per player. */
export function getJunkEventKey({ type, hole, foursome, entryId }: JunkEvent): string {
  return `${type}_${hole}_${type === "greenie" || type === "snake" ? foursome : entryId}`;
}
