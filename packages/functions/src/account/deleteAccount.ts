import { deleteAccountCallable } from "@turncard/lib/callables/account";
import { DELETED_MEMBER_NAME, getMemberCollection, type Member } from "@turncard/lib/schema/group";
import { USER_COLLECTION, type User } from "@turncard/lib/schema/user";
import { forEachAsync, union } from "es-toolkit";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getSignInCodeReference } from "../auth/signInCodes";
import { implementCallable } from "../callables/implementCallable";
import { getClaimReference, getGuestEmailReference, readGuestEmails, readUserClaims } from "../claims/claimDocuments";
import { readFormerMembers } from "../claims/knownGuests";
import { findDocument, openCollection, readDocument, readDocuments } from "../database/documents";
import { getGroupReference, getMemberReference, readUserGroups } from "../groups/groupDocuments";
import { getDefaultGroupName } from "../groups/insertGroup";
import { readMemberEntries, refreshMemberDependents, updateEntryIdentities } from "../groups/memberEntries";
import { removeUserFromGroup } from "../groups/removeGroupUser";
import { deleteUserPhotos } from "../media/deleteMedia";
import { deleteUserMessages } from "../messages/deleteUserMessages";

const ANONYMOUS_GROUP_NAME = "Golf group";

/** Erases the name and email of `member` and of every guest that was merged into it. */
async function eraseMemberIdentity({ groupId, id }: Member): Promise<void> {
  const mergedGuests = await readDocuments(
    openCollection(getMemberCollection(groupId)).where("mergedIntoMemberId", "==", id),
  );
  await forEachAsync(mergedGuests, eraseMemberIdentity);
  await getGuestEmailReference(groupId, id).delete();
  await getMemberReference(groupId, id).update(DELETED_MEMBER_NAME);
}

/** The member's scores stay, because other players' positions, matches and money depend on them. */
async function anonymizeFormerMember(groupId: string, memberId: string): Promise<void> {
  const member = await readDocument(getMemberReference(groupId, memberId));
  const wasClaimedAgain = member.userId !== null || member.mergedIntoMemberId !== null;
  if (wasClaimedAgain) return;
  await eraseMemberIdentity(member);
  await updateEntryIdentities(await readMemberEntries([memberId]), { displayName: DELETED_MEMBER_NAME.name });
  await refreshMemberDependents(groupId, [memberId]);
}

async function removeUserFromAllGroups(user: User): Promise<void> {
  const [groups, formerMembers] = await Promise.all([readUserGroups(user.id), readFormerMembers(user.id)]);
  for (const { id, name, userIds } of groups) {
    const isNamedAfterUser = name === getDefaultGroupName(user) && userIds[0] === user.id;
    if (isNamedAfterUser) await getGroupReference(id).update({ name: ANONYMOUS_GROUP_NAME });
  }

  // Groups that the user has already left are included, so that a retry completes a partial removal.
  const groupIds = union(
    groups.map((group) => group.id),
    formerMembers.map((member) => member.groupId),
  );
  for (const groupId of groupIds) await removeUserFromGroup(groupId, user.id);
}

async function deleteSharedData(user: User): Promise<void> {
  const { id: userId, email } = user;
  await removeUserFromAllGroups(user);
  for (const { groupId, id } of await readFormerMembers(userId)) await anonymizeFormerMember(groupId, id);

  const [claims, guestEmails] = await Promise.all([readUserClaims(userId), readGuestEmails(email)]);
  await Promise.all([
    ...claims.map((claim) => getClaimReference(claim).delete()),
    ...guestEmails.map(({ groupId, id }) => getGuestEmailReference(groupId, id).delete()),
    getSignInCodeReference(email).delete(),
    deleteUserPhotos(userId),
    deleteUserMessages(userId),
  ]);
}

/** Every step is idempotent and the user's own documents go last, so a failed request can be repeated. */
export const deleteAccount = implementCallable(deleteAccountCallable, async (_request, { userId }) => {
  const userReference = openCollection(USER_COLLECTION).doc(userId);
  const user = await findDocument(userReference);
  if (user) await deleteSharedData(user);
  await getFirestore().recursiveDelete(userReference);
  // Unlike `deleteUser`, this succeeds when the record is already gone.
  const [failure] = (await getAuth().deleteUsers([userId])).errors;
  if (failure) throw failure.error;
  return null;
});
