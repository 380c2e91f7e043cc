import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { foursomeNumberSchema, holeNumberSchema, idSchema } from "./primitives";

export const MIN_HANDICAP_INDEX = -10;
export const MAX_HANDICAP_INDEX = 54;

const INDEX_MESSAGE = "A handicap is between +10 and 54, like 12.4.";
const STROKES_MESSAGE = "Strokes are a whole number between +20 and 90.";

/** A plus handicap is negative. */
export const handicapIndexSchema = z
  .number(INDEX_MESSAGE)
  .min(MIN_HANDICAP_INDEX, INDEX_MESSAGE)
  .max(MAX_HANDICAP_INDEX, INDEX_MESSAGE);
export const playingHandicapSchema = z.int(STROKES_MESSAGE).min(-20, STROKES_MESSAGE).max(90, STROKES_MESSAGE);

export const entrySchema = z.object({
  id: idSchema,
  outingId: idSchema,
  memberId: idSchema,
  /** Null until the entry is claimed. */
  userId: idSchema.nullable(),
  displayName: z.string(),
  /** Sort key for roster order, which is also the tee order within a foursome. */
  rosterIndex: z.int(),
  foursome: foursomeNumberSchema,
  team: z.int().min(1).nullable(),
  startHole: holeNumberSchema,
  handicapIndex: z.number().nullable(),
  playingHandicap: z.int(),
  isHandicapOverridden: z.boolean(),
  status: z.enum(["active", "withdrawn"]),
  isInMoney: z.boolean(),
});
export type Entry = z.infer<typeof entrySchema>;

export function getEntryCollection(outingId: string): CollectionDefinition<Entry> {
  return { path: `outings/${outingId}/entries`, schema: entrySchema };
}

export function sortByRosterOrder(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((first, second) => first.rosterIndex - second.rosterIndex);
}
