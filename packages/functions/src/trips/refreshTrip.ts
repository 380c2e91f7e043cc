import { reconcileTripPlayers } from "@turncard/lib/competitions/tripRoster";
import type { TripDay } from "@turncard/lib/schema/trip";
import { joinDetails } from "@turncard/lib/text/phrases";
import { intersection } from "es-toolkit";
import { readGroup } from "../access/roles";
import { findDocument } from "../database/documents";
import { readMemberIndex } from "../groups/readMemberIndex";
import { writeTripLedger } from "../settlement/tripLedger";
import {
  type DayRoster,
  getTripReference,
  readDayRosters,
  runTripTransaction,
  writeTripPlayers,
} from "./tripDocuments";

/** A day whose outing was deleted is penciled again. */
function reconcileDay(day: TripDay, rosters: readonly DayRoster[]): TripDay {
  const outing = rosters.find((roster) => roster.outing.id === day.outingId)?.outing;
  if (!outing) return { ...day, status: "penciled", isSim: false, outingId: null };
  return { ...day, status: outing.status, courseName: outing.course.name, date: outing.date, isSim: outing.isSim };
}

/** Derives the trip's days, roster and ledger from its outings and the group's members. Idempotent. */
export function refreshTrip(tripId: string): Promise<void> {
  return runTripTransaction(tripId, async (transaction) => {
    const trip = await findDocument(getTripReference(tripId), transaction);
    if (!trip) return;
    const group = await readGroup(trip.groupId, transaction);
    const memberById = await readMemberIndex(trip.groupId, transaction);
    const rosters = await readDayRosters(transaction, trip);

    const days = trip.days.map((day) => reconcileDay(day, rosters));
    const ledgerDays = days.flatMap(({ outingId, courseName }, index) =>
      outingId === null ? [] : { outingId, label: joinDetails(`Day ${index + 1}`, courseName) },
    );
    await writeTripLedger(transaction, { tripId, groupId: group.id, days: ledgerDays });
    transaction.update(getTripReference(tripId), { days });

    const entries = rosters.flatMap((roster) =>
      roster.entries.map((entry) => ({ ...entry, isSim: roster.outing.isSim })),
    );
    writeTripPlayers(
      transaction,
      { ...trip, participantUserIds: intersection(trip.participantUserIds, group.userIds) },
      reconcileTripPlayers(trip.players, entries, memberById),
    );
  });
}
