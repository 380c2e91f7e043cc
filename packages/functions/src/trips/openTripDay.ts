import { randomUUID } from "node:crypto";
import type { NewPlayer } from "@turncard/lib/callables/outings";
import { openTripDayCallable } from "@turncard/lib/callables/trips";
import { freezeHandicapIndexes } from "@turncard/lib/competitions/tripRoster";
import type { Trip, TripDay, TripPlayer } from "@turncard/lib/schema/trip";
import type { Transaction } from "firebase-admin/firestore";
import { refreshBoard } from "../board/refreshBoard";
import { implementCallable } from "../callables/implementCallable";
import { readHandicapIndexes } from "../handicaps/readHandicapIndexes";
import { seedMissingHandicaps } from "../handicaps/seedMissingHandicaps";
import { insertOuting } from "../outings/insertOuting";
import { refreshTrip } from "./refreshTrip";
import { editTripAsCaptain, getTripDay, getTripReference } from "./tripDocuments";

/** Freezes the index of everyone on the trip, those sitting out included. One typed for the day wins over the group's. */
async function readFrozenPlayers(
  transaction: Transaction,
  trip: Trip,
  dayPlayers: readonly NewPlayer[],
): Promise<TripPlayer[]> {
  const memberIds = trip.players.map((player) => player.entryMemberId);
  const indexByMemberId = await readHandicapIndexes(transaction, { groupId: trip.groupId, isSim: false }, memberIds);
  const typedIndexByMemberId = new Map(dayPlayers.map(({ memberId, handicapIndex }) => [memberId, handicapIndex]));
  const ratedPlayers = trip.players.map((player) => ({
    ...player,
    handicapIndex: player.handicapIndex ?? typedIndexByMemberId.get(player.entryMemberId) ?? null,
  }));
  return freezeHandicapIndexes(ratedPlayers, (memberId) => indexByMemberId.get(memberId) ?? null);
}

export function applyFrozenIndex(player: NewPlayer, tripPlayers: readonly TripPlayer[]): NewPlayer {
  const frozenIndex = tripPlayers.find(({ entryMemberId }) => entryMemberId === player.memberId)?.handicapIndex;
  return { ...player, handicapIndex: player.handicapIndex ?? frozenIndex ?? null };
}

/** Creates the day's outing. Idempotent: a day that is already opened returns its outing. */
export const openTripDay = implementCallable(openTripDayCallable, async (request, { userId }) => {
  const { tripId, dayId, details, players } = request;
  const outingId = await editTripAsCaptain(tripId, userId, async (transaction, trip) => {
    const day = getTripDay(trip, dayId);
    if (day.outingId !== null) return day.outingId;

    const tripPlayers = await readFrozenPlayers(transaction, trip, players);
    const outing = await insertOuting(transaction, {
      id: randomUUID(),
      groupId: trip.groupId,
      tripId,
      seasonId: null,
      sponsors: [],
      createdBy: userId,
      details,
      players: players.map((player) => applyFrozenIndex(player, tripPlayers)),
    });
    const openedDay: TripDay = { ...day, status: "open", outingId: outing.id };
    transaction.update(getTripReference(tripId), {
      players: tripPlayers,
      days: trip.days.map((candidate) => (candidate === day ? openedDay : candidate)),
    });
    return outing.id;
  });

  await Promise.all([refreshBoard(outingId), seedMissingHandicaps(outingId), refreshTrip(tripId)]);
  return { outingId };
});
