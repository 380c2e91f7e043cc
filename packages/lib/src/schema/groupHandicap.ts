import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { idSchema } from "./primitives";

const groupHandicapSchema = z.object({
  id: z.string(),
  memberId: idSchema,
  isSim: z.boolean(),
  /** The index that new entries get: the seed while `isSeeded`, otherwise computed from rounds. */
  index: z.number().nullable(),
  seedIndex: z.number().nullable(),
  isSeeded: z.boolean(),
  roundCount: z.int(),
});
export type GroupHandicap = z.infer<typeof groupHandicapSchema>;

export function getGroupHandicapId(memberId: string, isSim: boolean): string {
  return `${memberId}_${isSim ? "sim" : "outdoor"}`;
}

export function getGroupHandicapCollection(groupId: string): CollectionDefinition<GroupHandicap> {
  return { path: `groups/${groupId}/handicaps`, schema: groupHandicapSchema };
}

/** Returns the handicap of a member who has no stored one. */
export function createEmptyGroupHandicap(memberId: string, isSim: boolean): GroupHandicap {
  const id = getGroupHandicapId(memberId, isSim);
  return { id, memberId, isSim, index: null, seedIndex: null, isSeeded: false, roundCount: 0 };
}

export function selectGroupHandicap(
  handicaps: readonly GroupHandicap[],
  memberId: string,
  isSim: boolean,
): GroupHandicap {
  const id = getGroupHandicapId(memberId, isSim);
  return handicaps.find((handicap) => handicap.id === id) ?? createEmptyGroupHandicap(memberId, isSim);
}
