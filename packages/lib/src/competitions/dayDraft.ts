import { omit } from "es-toolkit";
import { LIMITS } from "../limits";
import { createOutingFormValues, type OutingFormValues, toOutingFormValues } from "../outings/outingForm";
import { addCandidates, balanceFoursomes } from "../roster/foursomeArrangement";
import type { PlayerCandidate, RosterPlayer } from "../roster/rosterPlayer";
import type { SavedCourse } from "../schema/course";
import type { OutingDetails } from "../schema/outing";
import type { Trip, TripDay, TripPlayer } from "../schema/trip";
import { getNameKey } from "../text/names";
import { getDayHandicapIndex } from "./tripHandicaps";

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

/** Returns "Day 2 · Sandhills", shortened to the longest outing name. */
export function getDefaultDayName({ name, days }: DayDraftInput["trip"], dayId: string): string {
  const dayNumber = days.findIndex((day) => day.id === dayId) + 1;
  return `Day ${dayNumber} · ${name}`.slice(0, LIMITS.nameLength).trimEnd();
}

/** Starts from the penciled date or `today`, the saved course of the penciled name, and the previous day's game. */
export function createDayFormValues(
  { trip, day, savedCourses, previousOuting }: DayDraftInput,
  today: string,
): OutingFormValues {
  const savedCourse = savedCourses.find(({ name }) => getNameKey(name) === getNameKey(day.courseName ?? ""));
  const defaults = createOutingFormValues(day.date ?? today);
  return {
    ...defaults,
    name: getDefaultDayName(trip, day.id),
    course: savedCourse ? omit(savedCourse, ["id"]) : null,
    gameConfig: previousOuting ? toOutingFormValues(previousOuting).gameConfig : defaults.gameConfig,
  };
}

export function toPlayerCandidate(player: TripPlayer, isSim: boolean): PlayerCandidate {
  const { entryMemberId: memberId, userId, name } = player;
  const handicapIndex = getDayHandicapIndex(player, isSim);
  return { id: memberId, memberId, userId, name, handicapIndex, email: null, foursome: null };
}

/** Returns `players` in their order, in foursomes of even size that start on hole 1. */
export function arrangeTripPlayers(players: readonly TripPlayer[], isSim: boolean): RosterPlayer[] {
  const candidates = players.map((player) => toPlayerCandidate(player, isSim));
  return balanceFoursomes(addCandidates([], candidates, { format: "strokePlay", holeRange: "all" }), "all");
}

/** Returns the roster of a day whose kind changes to `isSim`. An index that the captain typed for the day stays. */
export function switchRosterHandicaps(
  players: readonly RosterPlayer[],
  tripPlayers: readonly TripPlayer[],
  isSim: boolean,
): RosterPlayer[] {
  return players.map((player) => {
    const tripPlayer = tripPlayers.find(({ entryMemberId }) => entryMemberId === player.memberId);
    const hasTripIndex = tripPlayer && player.handicapIndex === getDayHandicapIndex(tripPlayer, !isSim);
    return hasTripIndex ? { ...player, handicapIndex: getDayHandicapIndex(tripPlayer, isSim) } : player;
  });
}
