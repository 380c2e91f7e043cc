import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { courseSchema } from "./course";
import { formatSchema } from "./gameConfig";
import { holeRangeSchema } from "./outing";
import { calendarDateSchema, idSchema, timestampSchema } from "./primitives";

export const playerResultSchema = z.object({
  entryId: idSchema,
  memberId: idSchema,
  name: z.string(),
  grossStrokes: z.int(),
  grossToPar: z.int(),
  netToPar: z.int(),
  thru: z.int(),
  /** True when every hole of the outing's hole range has a score. */
  isComplete: z.boolean(),
  isWithdrawn: z.boolean(),
});
export type PlayerResult = z.infer<typeof playerResultSchema>;

/**
 * The totals of a finished outing, so that handicaps, seasons and trips read no hole scores.
 * The id is the outing id. It exists only while the outing is finished.
 */
const outingResultSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  outingName: z.string(),
  date: calendarDateSchema,
  /** Orders outings that share a date. */
  outingCreatedAt: timestampSchema,
  course: courseSchema,
  holeRange: holeRangeSchema,
  /** The holes in `holeRange` less those that a rain finish excluded. */
  countedHoleCount: z.int(),
  format: formatSchema,
  isSim: z.boolean(),
  memberIds: z.array(idSchema),
  /** Players with at least one score. Empty for a scramble, which has no individual scores. */
  players: z.array(playerResultSchema),
});
export type OutingResult = z.infer<typeof outingResultSchema>;

export function getOutingResultCollection(groupId: string): CollectionDefinition<OutingResult> {
  return { path: `groups/${groupId}/results`, schema: outingResultSchema };
}
