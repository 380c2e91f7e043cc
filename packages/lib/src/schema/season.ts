import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { linkedMemberSchema } from "./linkedMember";
import { idSchema, timestampSchema } from "./primitives";

/** Sums over the player's counted rounds. */
const seasonPlayerSchema = linkedMemberSchema.extend({
  roundCount: z.int(),
  holeCount: z.int(),
  grossToPar: z.int(),
  netToPar: z.int(),
});
export type SeasonPlayer = z.infer<typeof seasonPlayerSchema>;

/** A season's outings are those whose `seasonId` names it. */
const seasonSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  name: z.string(),
  isSim: z.boolean(),
  status: z.enum(["active", "ended"]),
  finishedOutingCount: z.int(),
  players: z.array(seasonPlayerSchema),
  createdAt: timestampSchema,
});
export type Season = z.infer<typeof seasonSchema>;

export const seasonStatusSchema = seasonSchema.shape.status;

export function getSeasonCollection(groupId: string): CollectionDefinition<Season> {
  return { path: `groups/${groupId}/seasons`, schema: seasonSchema };
}
