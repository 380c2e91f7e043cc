import { setOutingSeasonCallable } from "@turncard/lib/callables/seasons";
import { saveTripDayCallable } from "@turncard/lib/callables/trips";
import type { Outing } from "@turncard/lib/schema/outing";
import type { Trip } from "@turncard/lib/schema/trip";
import { toCalendarDate } from "@turncard/lib/text/dates";
import { addDays } from "date-fns/addDays";
import { HERON_POINT } from "../fixtures/courses";
import { finishTestOuting } from "../fixtures/finishOuting";
import { createRandom, generateScores } from "../fixtures/generatePlayers";
import {
  CHALLENGER_WIN,
  challengeRungAbove,
  createTestLadder,
  DEFENDER_WIN,
  playLadderMatch,
} from "../fixtures/ladders";
import { writeScores } from "../fixtures/scores";
import { createTestSeason } from "../fixtures/seasons";
import { callAs } from "../fixtures/server";
import { createTestTrip, openTestDay } from "../fixtures/trips";
import { SATURDAY_PLAYERS, type SaturdaySkins } from "./seedSaturdaySkins";

const TRIP_PLAYERS = SATURDAY_PLAYERS.slice(0, 8);
const PLAYED_COURSE_NAMES = ["Longleaf Dunes", "Wiregrass Links"];

const LADDER_NAMES = [
  "Maya Ortiz",
  "Bea Nolan",
  "Tom Becker",
  "Dev Raman",
  "Sam Whitlock",
  "Cal Foster",
  "Jo Lindqvist",
  "Art Kowalski",
];

/** Creates a four-day trip: two days of skins are finished, the third is tomorrow, and the fourth is undecided. */
export async function seedTrip({ maya }: SaturdaySkins): Promise<Trip> {
  const getDate = (dayOffset: number): string => toCalendarDate(addDays(new Date(), dayOffset));
  const trip = await createTestTrip({
    captain: maya,
    players: TRIP_PLAYERS,
    courseNames: [...PLAYED_COURSE_NAMES, "", ""],
  });
  await callAs(maya, saveTripDayCallable, {
    tripId: trip.id,
    dayId: "day3",
    courseName: HERON_POINT.name,
    date: getDate(1),
  });

  const getRandom = createRandom(3);
  for (const [index, courseName] of PLAYED_COURSE_NAMES.entries()) {
    const outing = await openTestDay(trip, index + 1, {
      details: {
        course: { ...HERON_POINT, name: courseName },
        date: getDate(index - PLAYED_COURSE_NAMES.length),
        game: { type: "skins", stakeCents: 200 },
      },
    });
    const scoresByName = TRIP_PLAYERS.map(({ name, handicapIndex }) => [
      name,
      generateScores(outing.course, handicapIndex, getRandom),
    ]);
    await writeScores(outing, Object.fromEntries(scoresByName));
    await finishTestOuting(outing);
  }
  return trip;
}

/** Creates a ladder on which Sam has climbed to rung 4, and Cal has called him out. */
export async function seedLadder({ outing: { groupId }, maya, sam }: SaturdaySkins): Promise<void> {
  const key = await createTestLadder(maya, groupId, LADDER_NAMES);
  await playLadderMatch(key, maya, DEFENDER_WIN, "Bea Nolan");
  await playLadderMatch(key, sam, CHALLENGER_WIN);
  await playLadderMatch(key, maya, { outcome: "tie" }, "Art Kowalski");
  await playLadderMatch(key, maya, { outcome: "challengerWon", margin: "2 & 1" }, "Cal Foster");
  await challengeRungAbove(key, maya, "Cal Foster");
}

/** Creates this year's season from the outdoor rounds in `finishedOutings`. Saturday Skins counts once it is finished. */
async function seedSeason({ outing, maya }: SaturdaySkins, finishedOutings: readonly Outing[]): Promise<void> {
  const { seasonId } = await createTestSeason(maya, `${new Date().getFullYear()} Season`);
  for (const { id: outingId } of [outing, ...finishedOutings.filter(({ isSim }) => !isSim)]) {
    await callAs(maya, setOutingSeasonCallable, { outingId, seasonId });
  }
}

export async function seedCompetitions(
  saturdaySkins: SaturdaySkins,
  finishedOutings: readonly Outing[],
): Promise<void> {
  await seedTrip(saturdaySkins);
  await seedLadder(saturdaySkins);
  await seedSeason(saturdaySkins, finishedOutings);
}
