import { moveTripDayCallable, removeTripDayCallable, saveTripDayCallable } from "@turncard/lib/callables/trips";
import { moveItem } from "@turncard/lib/competitions/moveItem";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import type { Trip, TripDay } from "@turncard/lib/schema/trip";
import { implementCallable } from "../callables/implementCallable";
import { editTripAsCaptain, getTripDay, getTripReference } from "./tripDocuments";
import { updateTripAndDayNames } from "./updateTripAndDayNames";

function requireUnopened(trip: Trip, dayId: string): void {
  if (trip.days.some((day) => day.id === dayId && day.outingId !== null)) {
    throw new RequestError("tripDayOpened", `day ${dayId} of trip ${trip.id} has an outingId`);
  }
}

export const saveTripDay = implementCallable(saveTripDayCallable, ({ tripId, dayId, courseName, date }, { userId }) =>
  editTripAsCaptain(tripId, userId, (transaction, trip) => {
    requireUnopened(trip, dayId);
    const savedDay: TripDay = {
      id: dayId,
      courseName: courseName || null,
      date,
      status: "penciled",
      isSim: false,
      outingId: null,
    };
    const isNewDay = trip.days.every((day) => day.id !== dayId);
    const days = isNewDay ? [...trip.days, savedDay] : trip.days.map((day) => (day.id === dayId ? savedDay : day));
    if (days.length > LIMITS.daysPerTrip) {
      throw new RequestError("tripDayLimit", `dayCount ${days.length} exceeds ${LIMITS.daysPerTrip}`);
    }
    transaction.update(getTripReference(tripId), { days });
    return null;
  }),
);

export const moveTripDay = implementCallable(moveTripDayCallable, ({ tripId, dayId, targetIndex }, { userId }) =>
  updateTripAndDayNames(tripId, userId, (trip) => ({
    days: moveItem(trip.days, getTripDay(trip, dayId), targetIndex),
  })),
);

export const removeTripDay = implementCallable(removeTripDayCallable, ({ tripId, dayId }, { userId }) =>
  updateTripAndDayNames(tripId, userId, (trip) => {
    requireUnopened(trip, dayId);
    return { days: trip.days.filter((day) => day.id !== dayId) };
  }),
);
