import { uniqBy } from "es-toolkit";
import type { Entry } from "../schema/entry";
import type { Member } from "../schema/group";
import type { HoleRange } from "../schema/outing";
import type { TripPlayer } from "../schema/trip";
import { STANDARD_FOURSOME_SIZE } from "../scoring/foursomes";
import { getFirstHoleNumber } from "../scoring/holes";
import { getNameKey } from "../text/names";
import { linkMember, type MemberById, resolveLinks, resolveMember } from "./linkedMembers";

export function createTripPlayer(member: Member, handicapIndex: number | null = null): TripPlayer {
  return {
    ...linkMember(member),
    entryMemberId: member.id,
    replacedGuestId: null,
    hasCustomName: false,
    handicapIndex,
    isHandicapFrozen: false,
  };
}

/** Returns `players` with their members' current accounts and names, then anyone else who has one of the days' `entries`. */
export function reconcileTripPlayers(
  players: readonly TripPlayer[],
  entries: readonly Pick<Entry, "memberId" | "handicapIndex">[],
  memberById: MemberById,
): TripPlayer[] {
  const listedPlayers = resolveLinks(players, memberById).map(({ link: player, member }) => {
    // A chosen name goes with its account, so that deleting the account removes it.
    const hasCustomName = player.hasCustomName && player.userId === member.userId;
    const name = hasCustomName ? player.name : member.name;
    // A captain can supply a missing index in a day's roster, and it then holds for the later days.
    const ratedEntry = entries.find((entry) => entry.memberId === member.id && entry.handicapIndex !== null);
    const enteredIndex = player.isHandicapFrozen ? ratedEntry?.handicapIndex : null;
    const handicapIndex = player.handicapIndex ?? enteredIndex ?? null;
    return { ...player, entryMemberId: member.id, userId: member.userId, hasCustomName, name, handicapIndex };
  });
  const replacedGuestIds = new Set(players.map((player) => player.replacedGuestId));
  const enteredPlayers = entries.flatMap(({ memberId, handicapIndex }) => {
    const member = resolveMember(memberById, memberId);
    if (!member || replacedGuestIds.has(member.id)) return [];
    return { ...createTripPlayer(member, handicapIndex), isHandicapFrozen: true };
  });
  return uniqBy([...listedPlayers, ...enteredPlayers], (player) => player.entryMemberId);
}

/**
 * Returns `players` with the indexes for a day that opens now. A player frozen without an index stays at scratch once
 * the trip's own rounds earn them one; until then the index stays null, which keeps it from becoming a seed.
 */
export function freezeHandicapIndexes(
  players: readonly TripPlayer[],
  getGroupIndex: (memberId: string) => number | null,
): TripPlayer[] {
  return players.map((player) => {
    const groupIndex = getGroupIndex(player.entryMemberId);
    const defaultIndex = player.isHandicapFrozen && groupIndex !== null ? 0 : groupIndex;
    return { ...player, handicapIndex: player.handicapIndex ?? defaultIndex, isHandicapFrozen: true };
  });
}

export function findGuestPlayers(players: readonly TripPlayer[], nameKey: string): TripPlayer[] {
  return players.filter((player) => player.userId === null && getNameKey(player.name) === nameKey);
}

/** Returns where a late joiner plays: in the last foursome when it is short of four, otherwise in a new one. */
export function selectLateFoursome(
  entries: readonly Pick<Entry, "foursome" | "startHole">[],
  holeRange: HoleRange,
): Pick<Entry, "foursome" | "startHole"> {
  const lastFoursome = Math.max(0, ...entries.map((entry) => entry.foursome));
  const partners = entries.filter((entry) => entry.foursome === lastFoursome);
  return partners[0] && partners.length < STANDARD_FOURSOME_SIZE
    ? { foursome: lastFoursome, startHole: partners[0].startHole }
    : { foursome: lastFoursome + 1, startHole: getFirstHoleNumber(holeRange) };
}
