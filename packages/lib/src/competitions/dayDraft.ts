import { omit } from "es-toolkit";
import { LIMITS } from "../limits";
import { createOutingFormValues, type OutingFormValues, toOutingFormValues } from "../outings/outingForm";
import { addCandidates, balanceFoursomes } from "../roster/foursomeArrangement";
import type { PlayerCandidate, RosterPlayer } from "../roster/rosterPlayer";
import type { SavedCourse } from "../schema/course";
import type { OutingDetails } from "../schema/outing";
import type { Trip, TripDay, TripPlayer } from "../schema/trip";
import { getNameKey } from "../text/names";

export interface DayDraftInput {
  trip: Pick<Trip, "name" | "days">;
  day: TripDay;
  savedCourses: readonly SavedCourse[];
  previousOuting: OutingDetails | undefined;
}

/** Returns the opened day whose game is offered again for `dayId`: the nearest before it or, failing that, after it. */
export function findPreviousDay(days: readonly TripDay[], dayId: string): TripDay | undefined {
  const dayIndex = days.findIndex((day) => day.id === dayId);
  const isOpened = (day: TripDay): boolean => day.outingId !== null;
  return days.slice(0, dayIndex).filter(isOpened).pop() ?? days.slice(dayIndex + 1).find(isOpened);
}

/** Starts from the penciled date or `today`, the saved course of the penciled name, and the previous day's game. */
export function createDayFormValues(
  { trip, day, savedCourses, previousOuting }: DayDraftInput,
  today: string,
): OutingFormValues {
  const name = `Day ${trip.days.indexOf(day) + 1} · ${trip.name}`;
  const savedCourse = savedCourses.find(({ name }) => getNameKey(name) === getNameKey(day.courseName ?? ""));
  const defaults = createOutingFormValues(day.date ?? today);
  return {
    ...defaults,
    name: name.slice(0, LIMITS.nameLength),
    course: savedCourse ? omit(savedCourse, ["id"]) : null,
    gameConfig: previousOuting ? toOutingFormValues(previousOuting).gameConfig : defaults.gameConfig,
  };
}

export function toPlayerCandidate({ entryMemberId, userId, name, handicapIndex }: TripPlayer): PlayerCandidate {
  return { id: entryMemberId, memberId: entryMemberId, userId, name, handicapIndex, email: null, foursome: null };
}

/** Returns `players` in their order, in foursomes of even size that start on hole 1. */
export function arrangeTripPlayers(players: readonly TripPlayer[]): RosterPlayer[] {
  const candidates = players.map(toPlayerCandidate);
  return balanceFoursomes(addCandidates([], candidates, { format: "strokePlay", holeRange: "all" }), "all");
}
