import { undoClaimCallable } from "@turncard/lib/callables/claims";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Claim, ClaimKey } from "@turncard/lib/schema/claim";
import type { Entry } from "@turncard/lib/schema/entry";
import { isUnclaimedGuest } from "@turncard/lib/schema/group";
import { getNameKey } from "@turncard/lib/text/names";
import type { Transaction } from "firebase-admin/firestore";
import { readGroup, readUser, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { readDocument } from "../database/documents";
import { getMemberReference, runGroupTransaction } from "../groups/groupDocuments";
import { addUserMember } from "../groups/members";
import { revokeGroupAccess } from "../groups/removeGroupUser";
import { readUserEntries } from "./claimCandidates";
import { getClaimReference, markClaimsUpdated, readGroupClaims } from "./claimDocuments";
import { transferHistoryToGuest } from "./transferHistory";

/**
 * For a user whose member is the claimed guest. One who is a captain or has other rounds or claims gets a member of
 * their own; otherwise the claim was their only connection to the group, and their access ends with it.
 */
async function separateUserFromGuest(
  transaction: Transaction,
  claim: Claim,
  userEntries: readonly Entry[],
): Promise<void> {
  const { groupId, userId } = claim;
  const group = await readGroup(groupId, transaction);
  const user = await readUser(userId, transaction);
  const userClaims = await readGroupClaims(transaction, groupId, ["userId", userId]);
  const otherLinks = userClaims.filter(({ id, status }) => id !== claim.id && status === "linked");
  const hasOwnEntries = userEntries.some((entry) => !claim.entryIds.includes(entry.id));

  if (!hasOwnEntries && otherLinks.length === 0 && !group.captainIds.includes(userId)) {
    revokeGroupAccess(transaction, group, userId);
    return;
  }
  const member = addUserMember(transaction, groupId, user);
  for (const { guestId } of otherLinks) {
    transaction.update(getMemberReference(groupId, guestId), { mergedIntoMemberId: member.id });
  }
}

async function writeUndo(transaction: Transaction, key: ClaimKey, userEntries: readonly Entry[]): Promise<Claim> {
  const claim = await readDocument(getClaimReference(key), transaction);
  const guestReference = getMemberReference(key.groupId, key.guestId);
  const guest = await readDocument(guestReference, transaction);
  if (claim.status === "undone" && isUnclaimedGuest(guest)) return claim;
  if (claim.status !== "linked") throw new RequestError("claimClosed", `claim ${claim.id} has status ${claim.status}`);

  if (guest.userId !== null) await separateUserFromGuest(transaction, claim, userEntries);

  const undoneClaim: Claim = { ...claim, status: "undone", updatedAt: Date.now() };
  const { guestName } = claim;
  transaction.set(getClaimReference(key), undoneClaim);
  transaction.update(guestReference, {
    userId: null,
    mergedIntoMemberId: null,
    name: guestName,
    nameKey: getNameKey(guestName),
  });
  return undoneClaim;
}

export const undoClaim = implementCallable(undoClaimCallable, async (key, context) => {
  requireCaptain(await readGroup(key.groupId), context.userId);
  const userEntries = await readUserEntries(key.groupId, key.userId);
  const claim = await runGroupTransaction(key.groupId, (transaction) => writeUndo(transaction, key, userEntries));
  await transferHistoryToGuest(claim);
  await markClaimsUpdated(key.userId);
  return null;
});
