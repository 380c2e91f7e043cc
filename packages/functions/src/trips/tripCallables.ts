import type { CallableImplementation } from "../callables/implementCallable";
import { moveTripDay, removeTripDay, saveTripDay } from "./editTripDays";
import { addTripPlayers, removeTripPlayer, setTripHandicap } from "./editTripPlayers";
import { joinTrip } from "./joinTrip";
import { createTrip, deleteTrip, renameTrip } from "./manageTrip";
import { openTripDay } from "./openTripDay";

export const TRIP_CALLABLES: CallableImplementation[] = [
  createTrip,
  renameTrip,
  deleteTrip,
  joinTrip,
  saveTripDay,
  moveTripDay,
  removeTripDay,
  openTripDay,
  addTripPlayers,
  setTripHandicap,
  removeTripPlayer,
];
