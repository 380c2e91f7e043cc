import { z } from "zod";
import { MATCH_MARGINS } from "../competitions/matchMargins";
import type { CollectionDefinition } from "./collection";
import { linkedMemberSchema } from "./linkedMember";
import { idSchema, timestampSchema } from "./primitives";

const championSchema = z.object({ memberId: idSchema, crownedAt: timestampSchema });
export type Champion = z.infer<typeof championSchema>;

const ladderSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  name: z.string(),
  status: z.enum(["active", "crowned"]),
  /** Starts at 1 and increases with each relaunch. */
  edition: z.int(),
  /** Top rung first. */
  rungs: z.array(linkedMemberSchema),
  /** The latest played challenge of this edition: the only result that a captain can correct. */
  latestMatchId: idSchema.nullable(),
  /** Newest first. */
  champions: z.array(championSchema),
  createdAt: timestampSchema,
});
export type Ladder = z.infer<typeof ladderSchema>;

export function getLadderCollection(groupId: string): CollectionDefinition<Ladder> {
  return { path: `groups/${groupId}/ladders`, schema: ladderSchema };
}

export const matchResultSchema = z.discriminatedUnion("outcome", [
  z.object({ outcome: z.enum(["challengerWon", "defenderWon"]), margin: z.enum(MATCH_MARGINS) }),
  z.object({ outcome: z.literal("tie") }),
]);
export type MatchResult = z.infer<typeof matchResultSchema>;

const challengeSchema = z.object({
  id: idSchema,
  edition: z.int(),
  /** The `memberId` of the lower rung. */
  challengerId: idSchema,
  /** The `memberId` of the rung directly above it. */
  defenderId: idSchema,
  /** The 1-based number of the defender's rung before the match. */
  rungNumber: z.int(),
  status: z.enum(["issued", "played", "void"]),
  /** Null unless `status` is "played". */
  result: matchResultSchema.nullable(),
  issuedAt: timestampSchema,
  playedAt: timestampSchema.nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export function getChallengeCollection(groupId: string, ladderId: string): CollectionDefinition<Challenge> {
  return { path: `groups/${groupId}/ladders/${ladderId}/challenges`, schema: challengeSchema };
}
