import type { Claim } from "@turncard/lib/schema/claim";
import { partition, uniq } from "es-toolkit";
import { findDocument } from "../database/documents";
import { readMemberEntries, refreshMemberDependents, updateEntryIdentities } from "../groups/memberEntries";
import { findUserMember } from "../groups/members";
import { getGroupHandicapReference } from "../handicaps/handicapDocuments";
import { recomputeHandicaps } from "../handicaps/recomputeHandicaps";

/** A member with no seed of their own has the guest's for as long as the claim is linked. */
function selectMemberSeed(claim: Claim, memberSeed: number | null, guestSeed: number | null): number | null {
  if (claim.status === "linked") return memberSeed ?? guestSeed;
  return memberSeed === guestSeed ? null : memberSeed;
}

async function refreshClaimDependents(claim: Claim, memberIds: readonly string[]): Promise<void> {
  const { groupId, guestId } = claim;
  for (const isSim of [false, true]) {
    const guestSeed = (await findDocument(getGroupHandicapReference({ groupId, isSim }, guestId)))?.seedIndex ?? null;
    await recomputeHandicaps({ groupId, isSim, memberIds }, ({ memberId, seedIndex }) =>
      memberId === guestId ? seedIndex : selectMemberSeed(claim, seedIndex, guestSeed),
    );
  }
  await refreshMemberDependents(groupId, memberIds);
}

/** Moves a linked guest's entries, results, handicap, rungs and balances to the user's member. Idempotent. */
export async function transferHistoryToUser(claim: Claim): Promise<void> {
  const { groupId, guestId, userId } = claim;
  const member = await findUserMember(groupId, userId);
  if (!member) return;
  await updateEntryIdentities(await readMemberEntries([guestId]), { memberId: member.id, userId });
  await refreshClaimDependents(claim, uniq([guestId, member.id]));
}

/** Returns an undone claim's entries to the guest. Rounds that the user played after claiming stay theirs. Idempotent. */
export async function transferHistoryToGuest(claim: Claim): Promise<void> {
  const { groupId, guestId, userId } = claim;
  const member = await findUserMember(groupId, userId);
  const memberIds = member ? [guestId, member.id] : [guestId];
  const userEntries = (await readMemberEntries(memberIds)).filter((entry) => entry.userId === userId);
  const [claimedEntries, ownEntries] = partition(userEntries, (entry) => claim.entryIds.includes(entry.id));

  await updateEntryIdentities(claimedEntries, { memberId: guestId, userId: null });
  if (member) {
    const entriesOnGuest = ownEntries.filter((entry) => entry.memberId === guestId);
    await updateEntryIdentities(entriesOnGuest, { memberId: member.id });
  }
  await refreshClaimDependents(claim, memberIds);
}
