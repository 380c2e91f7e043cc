import { removeGroupUserCallable } from "@turncard/lib/callables/groups";
import { isClaimRefused } from "@turncard/lib/claims/claimRules";
import { getRolesAfterDeparture } from "@turncard/lib/groups/departure";
import type { Group } from "@turncard/lib/schema/group";
import { OUTING_COLLECTION } from "@turncard/lib/schema/outing";
import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { deleteRemoval, recordRemoval } from "../access/removals";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { getClaimReference, markClaimsUpdated, readGroupClaims } from "../claims/claimDocuments";
import { openKnownGuests, readFormerMembers } from "../claims/knownGuests";
import { openCollection, readDocuments } from "../database/documents";
import { getPersonalHandicapReference } from "../handicaps/handicapDocuments";
import { getOutingReference } from "../outings/outingDocuments";
import { getGroupReference, getMemberReference, runGroupTransaction } from "./groupDocuments";
import { readMemberEntries, refreshMemberDependents, updateEntryIdentities } from "./memberEntries";
import { findUserMember } from "./members";

/** The `createdBy` of an outing whose group has no account left. No user has this id. */
const NO_USER_ID = "none";

/** Ends the account's access to `group`, hands over captaincy and deletes its personal records of that group. */
export function revokeGroupAccess(transaction: Transaction, group: Group, userId: string): void {
  transaction.update(getGroupReference(group.id), getRolesAfterDeparture(group, userId));
  for (const isSim of [false, true]) {
    transaction.delete(getPersonalHandicapReference({ groupId: group.id, isSim }, userId));
  }
}

async function convertMemberToGuest(
  transaction: Transaction,
  groupId: string,
  userId: string,
  isByCaptain: boolean,
): Promise<void> {
  const group = await readGroup(groupId, transaction);
  const member = await findUserMember(groupId, userId, transaction);
  if (!member) return;
  const claims = await readGroupClaims(transaction, groupId, ["userId", userId]);

  if (isByCaptain) await recordRemoval(transaction, groupId, userId);
  else deleteRemoval(transaction, groupId, userId);
  revokeGroupAccess(transaction, group, userId);
  transaction.update(getMemberReference(groupId, member.id), { userId: null });
  transaction.set(openKnownGuests(userId).doc(member.id), { id: member.id, groupId, relation: "formerMember" });
  for (const claim of claims) {
    if (!isClaimRefused(claim)) transaction.delete(getClaimReference(claim));
  }
}

/** An outing's creator is always one of its participants, so a captain takes over the outings that `userId` created. */
async function reassignCreatedOutings(groupId: string, userId: string): Promise<void> {
  const [createdBy = NO_USER_ID] = (await readGroup(groupId)).captainIds;
  const outings = await readDocuments(
    openCollection(OUTING_COLLECTION).where("groupId", "==", groupId).where("createdBy", "==", userId),
  );
  await Promise.all(
    outings.map(({ id }) =>
      getOutingReference(id).update({ createdBy, participantUserIds: FieldValue.arrayRemove(userId) }),
    ),
  );
}

/** Removes the account from the group. Its member stays as a guest, so no one's results change. Idempotent. */
export async function removeUserFromGroup(
  groupId: string,
  userId: string,
  { isByCaptain = false } = {},
): Promise<void> {
  await runGroupTransaction(groupId, (transaction) => convertMemberToGuest(transaction, groupId, userId, isByCaptain));

  const formerMembers = await readFormerMembers(userId);
  const memberIds = formerMembers.filter((member) => member.groupId === groupId).map((member) => member.id);
  if (memberIds.length === 0) return;
  const entries = (await readMemberEntries(memberIds)).filter((entry) => entry.userId === userId);
  await reassignCreatedOutings(groupId, userId);
  await updateEntryIdentities(entries, { userId: null });
  await refreshMemberDependents(groupId, memberIds);
  await markClaimsUpdated(userId);
}

export const removeGroupUser = implementCallable(removeGroupUserCallable, async ({ groupId, userId }, context) => {
  const isByCaptain = userId !== context.userId;
  if (isByCaptain) requireCaptain(await readGroup(groupId), context.userId);
  await removeUserFromGroup(groupId, userId, { isByCaptain });
  return null;
});
