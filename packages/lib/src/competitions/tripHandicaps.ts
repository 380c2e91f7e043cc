import type { TripPlayer } from "../schema/trip";

/** Returns a member's Sim or outdoor group index, or null when they have none. */
export type GroupIndexLookup = (memberId: string, isSim: boolean) => number | null;

/** A player's index in one day's roster. */
export interface DayHandicap {
  isSim: boolean;
  handicapIndex: number | null;
}

/** A player with no Sim index plays a Sim day off their outdoor one, so that a rain day keeps the net board fair. */
export function getDayHandicapIndex(player: TripPlayer, isSim: boolean): number | null {
  return (isSim ? player.simHandicapIndex : null) ?? player.handicapIndex;
}

/** Returns the change that keeps a day's index for the later days of its kind, when `player` has none for them. */
export function getMissingIndexUpdate(player: TripPlayer, { isSim, handicapIndex }: DayHandicap): Partial<TripPlayer> {
  if (handicapIndex === null || getDayHandicapIndex(player, isSim) !== null) return {};
  return isSim ? { simHandicapIndex: handicapIndex } : { handicapIndex };
}

/** A captain's `handicapIndex` applies to Sim days too. Null freezes the group handicaps again at the next day. */
export function overrideHandicap(player: TripPlayer, handicapIndex: number | null): TripPlayer {
  return { ...player, handicapIndex, simHandicapIndex: null, isHandicapFrozen: false };
}

/**
 * Returns `player` with the indexes for a day that opens now. A player frozen without an index stays at scratch once
 * the trip's own rounds earn them one; until then the index stays null, which keeps it from becoming a seed.
 */
export function freezeHandicap(player: TripPlayer, getGroupIndex: GroupIndexLookup): TripPlayer {
  if (player.handicapIndex !== null) return { ...player, isHandicapFrozen: true };

  function getFrozenIndex(isSim: boolean): number | null {
    const groupIndex = getGroupIndex(player.entryMemberId, isSim);
    return player.isHandicapFrozen && groupIndex !== null ? 0 : groupIndex;
  }
  return {
    ...player,
    handicapIndex: getFrozenIndex(false),
    simHandicapIndex: player.simHandicapIndex ?? getFrozenIndex(true),
    isHandicapFrozen: true,
  };
}
