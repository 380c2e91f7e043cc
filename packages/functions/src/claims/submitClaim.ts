import { isClaimRefused, maskEmail } from "@turncard/lib/claims/claimRules";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { type Claim, type ClaimKey, getClaimId } from "@turncard/lib/schema/claim";
import { type Group, isUnclaimedGuest, type Member } from "@turncard/lib/schema/group";
import { USER_COLLECTION, type User } from "@turncard/lib/schema/user";
import { getFullName, getNameKey } from "@turncard/lib/text/names";
import type { Transaction } from "firebase-admin/firestore";
import { readGroup } from "../access/roles";
import { openCollection, readDocument } from "../database/documents";
import { getGroupReference, getMemberReference, runGroupTransaction } from "../groups/groupDocuments";
import { readMemberEntries } from "../groups/memberEntries";
import { findUserMember } from "../groups/members";
import { hasSharedOuting, readUserEntries } from "./claimCandidates";
import { getClaimActivityReference, getClaimReference, markClaimsUpdated, readGroupClaims } from "./claimDocuments";
import { transferHistoryToUser } from "./transferHistory";

/** "granted" is a captain's own decision, which also overrides an earlier refusal. */
type Approval = "required" | "notRequired" | "granted";

/** Makes `guest` the user's member. A group whose accounts have all left gets this user as its captain. */
function convertGuestToMember(transaction: Transaction, group: Group, guest: Member, user: User): void {
  const name = getFullName(user);
  transaction.update(getMemberReference(group.id, guest.id), { userId: user.id, name, nameKey: getNameKey(name) });
  transaction.update(getGroupReference(group.id), {
    userIds: [...group.userIds, user.id],
    captainIds: group.captainIds.length > 0 ? group.captainIds : [user.id],
  });
}

async function writeClaim(
  transaction: Transaction,
  key: ClaimKey,
  { approval, entryIds }: { approval: Approval; entryIds: string[] },
): Promise<Claim> {
  const { groupId, guestId, userId } = key;
  const group = await readGroup(groupId, transaction);
  const guest = await readDocument(getMemberReference(groupId, guestId), transaction);
  const user = await readDocument(openCollection(USER_COLLECTION).doc(userId), transaction);
  const userMember = await findUserMember(groupId, userId, transaction);
  const guestClaims = await readGroupClaims(transaction, groupId, ["guestId", guestId]);

  const storedClaim = guestClaims.find((claim) => claim.userId === userId);
  if (storedClaim?.status === "linked") return storedClaim;
  if (!isUnclaimedGuest(guest)) throw new RequestError("guestClaimed", `member ${guestId} is not an unclaimed guest`);
  if (storedClaim && isClaimRefused(storedClaim) && approval !== "granted") return storedClaim;

  const claim: Claim = {
    ...key,
    id: getClaimId(key),
    guestName: guest.name,
    userName: getFullName(user),
    maskedEmail: maskEmail(user.email),
    status: approval === "required" ? "pending" : "linked",
    entryIds,
    updatedAt: Date.now(),
  };
  transaction.set(getClaimReference(key), claim);
  if (claim.status === "pending") return claim;

  if (userMember) transaction.update(getMemberReference(groupId, guestId), { mergedIntoMemberId: userMember.id });
  else convertGuestToMember(transaction, group, guest, user);
  for (const otherClaim of guestClaims.filter((other) => other.userId !== userId && other.status === "pending")) {
    transaction.update(getClaimReference(otherClaim), { status: "declined", updatedAt: claim.updatedAt });
    transaction.update(getClaimActivityReference(otherClaim.userId), { claimsUpdatedAt: claim.updatedAt });
  }
  return claim;
}

/** Links the guest to the user, or files a request when `approval` is "required". A retry completes a partial link. */
export async function submitClaim(key: ClaimKey, approval: Approval): Promise<Claim> {
  const { groupId, guestId, userId } = key;
  const [guestEntries, userEntries] = await Promise.all([
    readMemberEntries([guestId]),
    readUserEntries(groupId, userId),
  ]);
  const ownEntries = userEntries.filter((entry) => !guestEntries.some(({ id }) => id === entry.id));
  if (hasSharedOuting(guestEntries, ownEntries)) {
    throw new RequestError("claimConflict", `guest ${guestId} and user ${userId} have entries in one outing`);
  }

  const entryIds = guestEntries.map((entry) => entry.id);
  const claim = await runGroupTransaction(groupId, (transaction) =>
    writeClaim(transaction, key, { approval, entryIds }),
  );
  if (claim.status === "linked") await transferHistoryToUser(claim);
  await markClaimsUpdated(userId);
  return claim;
}
