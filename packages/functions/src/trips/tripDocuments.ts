import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { TRIP_COLLECTION, type Trip, type TripDay, type TripPlayer } from "@turncard/lib/schema/trip";
import { compact, uniq } from "es-toolkit";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { readGroup, requireCaptain } from "../access/roles";
import { findDocument, openCollection, readDocument } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { getOutingReference, readEntries } from "../outings/outingDocuments";

export interface DayRoster {
  outing: Outing;
  entries: Entry[];
}

export function getTripReference(tripId: string): DocumentReference<Trip> {
  return openCollection(TRIP_COLLECTION).doc(tripId);
}

export function readTrip(tripId: string, transaction?: Transaction): Promise<Trip> {
  return readDocument(getTripReference(tripId), transaction);
}

export function runTripTransaction<Result>(
  tripId: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(getTripReference(tripId).path, update);
}

/** Runs `update` on the stored trip, after checking that `userId` captains its group. */
export function editTripAsCaptain<Result>(
  tripId: string,
  userId: string,
  update: (transaction: Transaction, trip: Trip) => Result | Promise<Result>,
): Promise<Result> {
  return runTripTransaction(tripId, async (transaction) => {
    const trip = await readTrip(tripId, transaction);
    requireCaptain(await readGroup(trip.groupId, transaction), userId);
    return update(transaction, trip);
  });
}

export function getTripDay(trip: Trip, dayId: string): TripDay {
  const day = trip.days.find(({ id }) => id === dayId);
  if (!day) throw new RequestError("notFound", `trip ${trip.id} has no day ${dayId}`);
  return day;
}

export function listDayOutingIds({ days }: Trip): string[] {
  return compact(days.map((day) => day.outingId));
}

/** Returns the outing and the entries of every opened day, less any whose outing has just been deleted. */
export async function readDayRosters(transaction: Transaction, trip: Trip): Promise<DayRoster[]> {
  const rosters: DayRoster[] = [];
  for (const outingId of listDayOutingIds(trip)) {
    const outing = await findDocument(getOutingReference(outingId), transaction);
    if (outing?.tripId === trip.id) rosters.push({ outing, entries: await readEntries(outingId, transaction) });
  }
  return rosters;
}

/** Replaces the roster and derives `participantUserIds`: the players' accounts, and the creator's while it is listed. */
export function writeTripPlayers(transaction: Transaction, trip: Trip, players: TripPlayer[]): void {
  const creatorIds = trip.participantUserIds.filter((userId) => userId === trip.createdBy);
  const participantUserIds = uniq([...creatorIds, ...compact(players.map((player) => player.userId))]);
  transaction.update(getTripReference(trip.id), { players, participantUserIds });
}

export function requireTripCapacity(playerCount: number): void {
  if (playerCount > LIMITS.playersPerOuting) {
    throw new RequestError("tripFull", `a trip's playerCount ${playerCount} exceeds ${LIMITS.playersPerOuting}`);
  }
}
