import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { idSchema, timestampSchema } from "./primitives";

const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  captainIds: z.array(idSchema),
  /** The accounts of all members. Security rules read it. */
  userIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type Group = z.infer<typeof groupSchema>;

export const GROUP_COLLECTION: CollectionDefinition<Group> = { path: "groups", schema: groupSchema };

export const memberSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  name: z.string(),
  nameKey: z.string(),
  /** Null for a guest. */
  userId: idSchema.nullable(),
  mergedIntoMemberId: idSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export function getMemberCollection(groupId: string): CollectionDefinition<Member> {
  return { path: `groups/${groupId}/members`, schema: memberSchema };
}

/** The email that a captain entered for a guest. The id is the member id. No client can read it. */
export const guestEmailSchema = z.object({ id: idSchema, groupId: idSchema, email: z.string() });
export type GuestEmail = z.infer<typeof guestEmailSchema>;

export function getGuestEmailCollection(groupId: string): CollectionDefinition<GuestEmail> {
  return { path: `groups/${groupId}/guestEmails`, schema: guestEmailSchema };
}

/** The name of a member whose account was deleted. No name has an empty key, so the member matches no claim. */
export const DELETED_MEMBER_NAME = { name: "Former player", nameKey: "" };

/** Returns false for a member that only holds history: a merged guest or a deleted account. */
export function isCurrentMember({ mergedIntoMemberId, nameKey }: Member): boolean {
  return mergedIntoMemberId === null && nameKey !== DELETED_MEMBER_NAME.nameKey;
}

export function isUnclaimedGuest(member: Member): boolean {
  return member.userId === null && isCurrentMember(member);
}

export function isCaptainMember({ userId }: Member, { captainIds }: Group): boolean {
  return userId !== null && captainIds.includes(userId);
}
