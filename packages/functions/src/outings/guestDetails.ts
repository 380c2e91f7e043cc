import type { EntryChange } from "@turncard/lib/callables/outings";
import { getGuestEmailCollection, getMemberCollection, type Member } from "@turncard/lib/schema/group";
import { getNameKey } from "@turncard/lib/text/names";
import type { Transaction } from "firebase-admin/firestore";
import { openCollection } from "../database/documents";

/** Stores the name and email by which a guest later claims their rounds. Does nothing for a member with an account. */
export function writeGuestDetails(
  transaction: Transaction,
  { id, groupId, userId }: Member,
  { name, email }: Pick<EntryChange, "name" | "email">,
): void {
  if (userId !== null) return;
  if (name)
    transaction.update(openCollection(getMemberCollection(groupId)).doc(id), { name, nameKey: getNameKey(name) });
  if (email) transaction.set(openCollection(getGuestEmailCollection(groupId)).doc(id), { id, groupId, email });
}
