import { renameAccountCallable } from "@turncard/lib/callables/account";
import { OUTING_COLLECTION } from "@turncard/lib/schema/outing";
import { USER_COLLECTION } from "@turncard/lib/schema/user";
import { getFullName, getNameKey } from "@turncard/lib/text/names";
import { readUser } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { openCollection, readDocuments } from "../database/documents";
import { getMemberReference, readUserGroups } from "../groups/groupDocuments";
import { readMemberEntries, refreshMemberDependents, updateEntryIdentities } from "../groups/memberEntries";
import { findUserMember } from "../groups/members";

/** Finished cards keep the name that they were played under, and so does an entry given a name of its own. */
async function renameMember(groupId: string, userId: string, name: string): Promise<void> {
  const member = await findUserMember(groupId, userId);
  if (!member) return;
  const openOutings = await readDocuments(
    openCollection(OUTING_COLLECTION).where("groupId", "==", groupId).where("status", "==", "open"),
  );
  const entries = (await readMemberEntries([member.id])).filter(
    ({ displayName, outingId }) => displayName === member.name && openOutings.some(({ id }) => id === outingId),
  );

  await updateEntryIdentities(entries, { displayName: name });
  await getMemberReference(groupId, member.id).update({ name, nameKey: getNameKey(name) });
  await refreshMemberDependents(groupId, [member.id]);
}

export const renameAccount = implementCallable(renameAccountCallable, async (personName, { userId }) => {
  const user = await readUser(userId);
  await openCollection(USER_COLLECTION).doc(user.id).update(personName);
  for (const group of await readUserGroups(userId)) await renameMember(group.id, userId, getFullName(personName));
  return null;
});
