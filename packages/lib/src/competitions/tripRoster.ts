import { uniqBy } from "es-toolkit";
import type { Entry } from "../schema/entry";
import type { Member } from "../schema/group";
import type { HoleRange } from "../schema/outing";
import type { TripPlayer } from "../schema/trip";
import { STANDARD_FOURSOME_SIZE } from "../scoring/foursomes";
import { getFirstHoleNumber } from "../scoring/holes";
import { getNameKey } from "../text/names";
import { linkMember, type MemberById, resolveLinks, resolveMember } from "./linkedMembers";
import { type DayHandicap, getMissingIndexUpdate } from "./tripHandicaps";

export function createTripPlayer(member: Member, handicapIndex: number | null = null): TripPlayer {
  return {
    ...linkMember(member),
    entryMemberId: member.id,
    replacedGuestId: null,
    hasCustomName: false,
    handicapIndex,
    simHandicapIndex: null,
    isHandicapFrozen: false,
  };
}

/** A captain can supply a missing index in a day's roster, and it then holds for the later days. */
function fillMissingIndex(player: TripPlayer, entry: DayHandicap): TripPlayer {
  return { ...player, ...getMissingIndexUpdate(player, entry) };
}

/** Returns `players` with their members' current accounts and names, then anyone else who has one of the days' `entries`. */
export function reconcileTripPlayers(
  players: readonly TripPlayer[],
  entries: readonly (Pick<Entry, "memberId"> & DayHandicap)[],
  memberById: MemberById,
): TripPlayer[] {
  const listedPlayers = resolveLinks(players, memberById).map(({ link: player, member }) => {
    // A chosen name goes with its account, so that deleting the account removes it.
    const hasCustomName = player.hasCustomName && player.userId === member.userId;
    const name = hasCustomName ? player.name : member.name;
    const linkedPlayer = { ...player, entryMemberId: member.id, userId: member.userId, hasCustomName, name };
    if (!player.isHandicapFrozen) return linkedPlayer;
    return entries.filter((entry) => entry.memberId === member.id).reduce(fillMissingIndex, linkedPlayer);
  });
  const replacedGuestIds = new Set(players.map((player) => player.replacedGuestId));
  const enteredPlayers = entries.flatMap((entry) => {
    const member = resolveMember(memberById, entry.memberId);
    if (!member || replacedGuestIds.has(member.id)) return [];
    // A Sim day's entry has no outdoor index, so the next day that opens freezes that one.
    return { ...fillMissingIndex(createTripPlayer(member), entry), isHandicapFrozen: !entry.isSim };
  });
  return uniqBy([...listedPlayers, ...enteredPlayers], (player) => player.entryMemberId);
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
