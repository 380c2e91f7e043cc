import type { NewPlayer } from "@turncard/lib/callables/outings";
import { type GroupIndexLookup, getDayHandicapIndex } from "@turncard/lib/competitions/tripHandicaps";
import type { TripPlayer } from "@turncard/lib/schema/trip";
import type { Transaction } from "firebase-admin/firestore";
import { readHandicapIndexes } from "../handicaps/readHandicapIndexes";

/** Reads the outdoor and Sim group indexes of `memberIds`, for `freezeHandicap`. */
export async function readGroupIndexLookup(
  transaction: Transaction,
  groupId: string,
  memberIds: readonly string[],
): Promise<GroupIndexLookup> {
  const outdoorIndexes = await readHandicapIndexes(transaction, { groupId, isSim: false }, memberIds);
  const simIndexes = await readHandicapIndexes(transaction, { groupId, isSim: true }, memberIds);
  return (memberId, isSim) => (isSim ? simIndexes : outdoorIndexes).get(memberId) ?? null;
}

/** Gives `player` the trip's index for a Sim or outdoor day, unless one was typed for the day. */
export function applyFrozenIndex(player: NewPlayer, tripPlayers: readonly TripPlayer[], isSim: boolean): NewPlayer {
  const tripPlayer = tripPlayers.find(({ entryMemberId }) => entryMemberId === player.memberId);
  if (!tripPlayer || player.handicapIndex !== null) return player;
  return { ...player, handicapIndex: getDayHandicapIndex(tripPlayer, isSim) };
}
