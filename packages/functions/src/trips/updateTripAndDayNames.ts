import { getDefaultDayName } from "@turncard/lib/competitions/dayDraft";
import type { Outing } from "@turncard/lib/schema/outing";
import type { Trip } from "@turncard/lib/schema/trip";
import { compact, uniq } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { refreshBoard } from "../board/refreshBoard";
import { findDocuments } from "../database/documents";
import { recomputeHandicaps } from "../handicaps/recomputeHandicaps";
import { getOutingReference } from "../outings/outingDocuments";
import { getOutingResultReference } from "../outings/outingResults";
import { refreshTrip } from "./refreshTrip";
import { editTripAsCaptain, getTripReference, listDayOutingIds } from "./tripDocuments";

function renameOuting(transaction: Transaction, outing: Outing, name: string): void {
  if (name === outing.name) return;
  transaction.update(getOutingReference(outing.id), { name });
  if (outing.status === "finished") transaction.update(getOutingResultReference(outing), { outingName: name });
}

/** Covers every opened day, because a retry cannot tell which ones the first attempt renamed. */
async function refreshDayNameCopies(trip: Trip): Promise<void> {
  const { id, groupId, days, players } = trip;
  const memberIds = players.map((player) => player.entryMemberId);
  const finishedDays = days.filter((day) => day.status === "finished");
  await Promise.all([
    refreshTrip(id),
    ...listDayOutingIds(trip).map((outingId) => refreshBoard(outingId)),
    ...uniq(finishedDays.map((day) => day.isSim)).map((isSim) => recomputeHandicaps({ groupId, isSim, memberIds })),
  ]);
}

/** Changes a trip's name or day order as the captain `userId`. An opened day that has its default name follows. */
export async function updateTripAndDayNames(
  tripId: string,
  userId: string,
  getChanges: (trip: Trip) => Partial<Pick<Trip, "name" | "days">>,
): Promise<null> {
  const changedTrip = await editTripAsCaptain(tripId, userId, async (transaction, trip) => {
    const changes = getChanges(trip);
    const changedTrip = { ...trip, ...changes };
    const outings = compact(await findDocuments(listDayOutingIds(trip).map(getOutingReference), transaction));
    for (const day of trip.days) {
      const outing = outings.find(({ id }) => id === day.outingId);
      if (outing?.name === getDefaultDayName(trip, day.id)) {
        renameOuting(transaction, outing, getDefaultDayName(changedTrip, day.id));
      }
    }
    transaction.update(getTripReference(tripId), changes);
    return changedTrip;
  });
  await refreshDayNameCopies(changedTrip);
  return null;
}
