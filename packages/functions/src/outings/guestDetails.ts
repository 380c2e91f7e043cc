import type { EntryChange } from "@turncard/lib/callables/outings";
import type { Member } from "@turncard/lib/schema/group";
import { getNameKey } from "@turncard/lib/text/names";
import type { Transaction } from "firebase-admin/firestore";
import { getGuestEmailReference } from "../claims/claimDocuments";
import { getMemberReference } from "../groups/groupDocuments";

/** Stores the name and email by which a guest later claims their rounds. Does nothing for a member with an account. */
export function writeGuestDetails(
  transaction: Transaction,
  { id, groupId, userId }: Member,
  { name, email }: Pick<EntryChange, "name" | "email">,
): void {
  if (userId !== null) return;
  if (name) transaction.update(getMemberReference(groupId, id), { name, nameKey: getNameKey(name) });
  if (email) transaction.set(getGuestEmailReference(groupId, id), { id, groupId, email });
}
