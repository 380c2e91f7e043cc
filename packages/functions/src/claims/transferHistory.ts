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
  const memberIds = uniq([guestId, member.id]);
  const entries = await readMemberEntries(memberIds);
  const claimedEntries = entries.filter(({ id, memberId }) => memberId === guestId || claim.entryIds.includes(id));

  await updateEntryIdentities(claimedEntries, { memberId: member.id, userId });
  await refreshClaimDependents(claim, memberIds);
}

/** Returns an undone claim's entries to the guest. Rounds that the user played after claiming stay theirs. Idempotent. */
export async function transferHistoryToGuest(claim: Claim): Promise<void> {
  const { groupId, guestId, userId } = claim;
  const member = await findUserMember(groupId, userId);
  const memberIds = member ? [guestId, member.id] : [guestId];
  const [claimedEntries, otherEntries] = partition(await readMemberEntries(memberIds), ({ id }) =>
    claim.entryIds.includes(id),
  );
  const ownEntries = otherEntries.filter((entry) => entry.userId === userId);

  await updateEntryIdentities(claimedEntries, { memberId: guestId, userId: null });
  if (member) await updateEntryIdentities(ownEntries, { memberId: member.id });
  await refreshClaimDependents(claim, memberIds);
}
