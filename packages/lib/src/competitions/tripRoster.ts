import { compact, uniq } from "es-toolkit";
import type { Member } from "../schema/group";
import type { TripPlayer } from "../schema/trip";
import { linkMember, type MemberById, resolveLinks, resolveMember } from "./linkedMembers";

export function createTripPlayer(member: Member, handicapIndex: number | null = null): TripPlayer {
  return { ...linkMember(member), entryMemberId: member.id, hasCustomName: false, handicapIndex };
}

/**
 * Returns `players` with their members' current accounts and names, followed by the members in `enteredMemberIds` who
 * joined a day without joining the trip.
 */
export function reconcileTripPlayers(
  players: readonly TripPlayer[],
  enteredMemberIds: readonly string[],
  memberById: MemberById,
): TripPlayer[] {
  const listedPlayers = resolveLinks(players, memberById).map(({ link: player, member }) => {
    // A chosen name goes with its account, so that deleting the account removes it.
    const hasCustomName = player.hasCustomName && player.userId === member.userId;
    const name = hasCustomName ? player.name : member.name;
    return { ...player, entryMemberId: member.id, userId: member.userId, hasCustomName, name };
  });
  const listedMemberIds = new Set(listedPlayers.map((player) => player.entryMemberId));
  const enteredMembers = uniq(compact(enteredMemberIds.map((memberId) => resolveMember(memberById, memberId))));
  const unlistedMembers = enteredMembers.filter((member) => !listedMemberIds.has(member.id));
  return [...listedPlayers, ...unlistedMembers.map((member) => createTripPlayer(member))];
}
