import { RequestError } from "@turncard/lib/errors/RequestError";
import type { GuestEmail } from "@turncard/lib/schema/group";
import { idSchema, timestampSchema } from "@turncard/lib/schema/primitives";
import type { User } from "@turncard/lib/schema/user";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { getGuestEmailReference, readGuestEmails } from "../claims/claimDocuments";
import { findDocument, openCollection } from "../database/documents";
import { readGroup, readUser } from "./roles";

/** Records that a captain ended the user's latest membership of a group. The id is the group id. No client can read it. */
const removalSchema = z.object({ id: idSchema, removedAt: timestampSchema });

function getRemovalReference(groupId: string, userId: string): DocumentReference<z.infer<typeof removalSchema>> {
  return openCollection({ path: `users/${userId}/removals`, schema: removalSchema }).doc(groupId);
}

async function readGroupGuestEmails(groupId: string, { email }: User): Promise<GuestEmail[]> {
  return (await readGuestEmails(email)).filter((guestEmail) => guestEmail.groupId === groupId);
}

/**
 * Records a captain's removal of the user, and deletes the group's guest emails that would admit them again.
 * It reads and then writes, so the caller's other reads come first.
 */
export async function recordRemoval(transaction: Transaction, groupId: string, userId: string): Promise<void> {
  const guestEmails = await readGroupGuestEmails(groupId, await readUser(userId, transaction));
  for (const { id } of guestEmails) transaction.delete(getGuestEmailReference(groupId, id));
  transaction.set(getRemovalReference(groupId, userId), { id: groupId, removedAt: Date.now() });
}

export function deleteRemoval(transaction: Transaction, groupId: string, userId: string): void {
  transaction.delete(getRemovalReference(groupId, userId));
}

/** Refuses a removed user, unless a captain has since entered their email for a guest or approved their claim. */
export async function requireNotRemoved(groupId: string, user: User): Promise<void> {
  if (!(await findDocument(getRemovalReference(groupId, user.id)))) return;
  const [group, guestEmails] = await Promise.all([readGroup(groupId), readGroupGuestEmails(groupId, user)]);
  if (!group.userIds.includes(user.id) && guestEmails.length === 0) {
    throw new RequestError("removedFromGroup", `user ${user.id} was removed from group ${groupId}`);
  }
}
