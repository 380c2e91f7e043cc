import { randomUUID } from "node:crypto";
import type { NewPlayer } from "@turncard/lib/callables/outings";
import { openTripDayCallable } from "@turncard/lib/callables/trips";
import { freezeHandicap, getMissingIndexUpdate } from "@turncard/lib/competitions/tripHandicaps";
import type { Trip, TripDay, TripPlayer } from "@turncard/lib/schema/trip";
import type { Transaction } from "firebase-admin/firestore";
import { refreshBoard } from "../board/refreshBoard";
import { implementCallable } from "../callables/implementCallable";
import { seedMissingHandicaps } from "../handicaps/seedMissingHandicaps";
import { insertOuting } from "../outings/insertOuting";
import { applyFrozenIndex, readGroupIndexLookup } from "./frozenHandicaps";
import { refreshTrip } from "./refreshTrip";
import { editTripAsCaptain, getTripDay, getTripReference } from "./tripDocuments";

/** Freezes the index of everyone on the trip, those sitting out included. One typed for the day wins over the group's. */
async function readFrozenPlayers(
  transaction: Transaction,
  trip: Trip,
  dayPlayers: readonly NewPlayer[],
  isSim: boolean,
): Promise<TripPlayer[]> {
  const memberIds = trip.players.map((player) => player.entryMemberId);
  const getGroupIndex = await readGroupIndexLookup(transaction, trip.groupId, memberIds);
  return trip.players.map((player) => {
    const handicapIndex = dayPlayers.find(({ memberId }) => memberId === player.entryMemberId)?.handicapIndex ?? null;
    return { ...freezeHandicap(player, getGroupIndex), ...getMissingIndexUpdate(player, { isSim, handicapIndex }) };
  });
}

/** Creates the day's outing. Idempotent: a day that is already opened returns its outing. */
export const openTripDay = implementCallable(openTripDayCallable, async (request, { userId }) => {
  const { tripId, dayId, details, players } = request;
  const outingId = await editTripAsCaptain(tripId, userId, async (transaction, trip) => {
    const day = getTripDay(trip, dayId);
    if (day.outingId !== null) return day.outingId;

    const tripPlayers = await readFrozenPlayers(transaction, trip, players, details.isSim);
    const outing = await insertOuting(transaction, {
      id: randomUUID(),
      groupId: trip.groupId,
      tripId,
      seasonId: null,
      sponsors: [],
      createdBy: userId,
      details,
      players: players.map((player) => applyFrozenIndex(player, tripPlayers, details.isSim)),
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
