import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { holeRangeSchema } from "./outing";
import { calendarDateSchema, idSchema, timestampSchema } from "./primitives";

/** One player's complete nine or eighteen holes in a finished outing. */
const handicapCardSchema = z.object({
  outingId: idSchema,
  entryId: idSchema,
  outingName: z.string(),
  courseName: z.string(),
  date: calendarDateSchema,
  outingCreatedAt: timestampSchema,
  holeRange: holeRangeSchema,
  grossStrokes: z.int(),
  /** The rating of the holes played, or their par when the course has none. */
  rating: z.number(),
  slope: z.int(),
});
export type HandicapCard = z.infer<typeof handicapCardSchema>;

/**
 * A user's recent outdoor or Sim cards in one group. The personal handicap is derived from the records of all their
 * groups, so finishing an outing reads nothing outside its own group.
 */
const personalHandicapRecordSchema = z.object({
  id: z.string(),
  isSim: z.boolean(),
  cards: z.array(handicapCardSchema),
});
export type PersonalHandicapRecord = z.infer<typeof personalHandicapRecordSchema>;

export function getPersonalHandicapRecordId(groupId: string, isSim: boolean): string {
  return `${groupId}_${isSim ? "sim" : "outdoor"}`;
}

export function getPersonalHandicapCollection(userId: string): CollectionDefinition<PersonalHandicapRecord> {
  return { path: `users/${userId}/handicaps`, schema: personalHandicapRecordSchema };
}
