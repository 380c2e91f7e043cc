import { moveTripDayCallable, removeTripDayCallable, saveTripDayCallable } from "@turncard/lib/callables/trips";
import { moveItem } from "@turncard/lib/competitions/moveItem";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import type { Trip, TripDay } from "@turncard/lib/schema/trip";
import { implementCallable } from "../callables/implementCallable";
import { refreshTrip } from "./refreshTrip";
import { editTripAsCaptain, getTripDay, getTripReference } from "./tripDocuments";

function requireUnopened(trip: Trip, dayId: string): void {
  if (trip.days.some((day) => day.id === dayId && day.outingId !== null)) {
    throw new RequestError("tripDayOpened", `day ${dayId} of trip ${trip.id} has an outingId`);
  }
}

export const saveTripDay = implementCallable(saveTripDayCallable, ({ tripId, dayId, courseName, date }, { userId }) =>
  editTripAsCaptain(tripId, userId, (transaction, trip) => {
    requireUnopened(trip, dayId);
    const savedDay: TripDay = { id: dayId, courseName: courseName || null, date, status: "penciled", outingId: null };
    const isNewDay = trip.days.every((day) => day.id !== dayId);
    const days = isNewDay ? [...trip.days, savedDay] : trip.days.map((day) => (day.id === dayId ? savedDay : day));
    if (days.length > LIMITS.daysPerTrip) {
      throw new RequestError("tripDayLimit", `dayCount ${days.length} exceeds ${LIMITS.daysPerTrip}`);
    }
    transaction.update(getTripReference(tripId), { days });
    return null;
  }),
);

/** Refreshes the trip afterwards, because its ledger labels each day by its number. */
async function renumberDays(tripId: string, userId: string, getDays: (trip: Trip) => TripDay[]): Promise<null> {
  await editTripAsCaptain(tripId, userId, (transaction, trip) => {
    transaction.update(getTripReference(tripId), { days: getDays(trip) });
  });
  await refreshTrip(tripId);
  return null;
}

export const moveTripDay = implementCallable(moveTripDayCallable, ({ tripId, dayId, targetIndex }, { userId }) =>
  renumberDays(tripId, userId, (trip) => moveItem(trip.days, getTripDay(trip, dayId), targetIndex)),
);

export const removeTripDay = implementCallable(removeTripDayCallable, ({ tripId, dayId }, { userId }) =>
  renumberDays(tripId, userId, (trip) => {
    requireUnopened(trip, dayId);
    return trip.days.filter((day) => day.id !== dayId);
  }),
);
