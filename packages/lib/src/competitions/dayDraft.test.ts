import { describe, expect, test } from "vitest";
import type { OutingFormValues } from "../outings/outingForm";
import { buildTripDay, buildTripPlayer } from "../testing/buildCompetitions";
import { buildOuting } from "../testing/buildDocuments";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import {
  arrangeTripPlayers,
  createDayFormValues,
  type DayDraftInput,
  findPreviousDay,
  switchRosterHandicaps,
} from "./dayDraft";

function createValues(
  { day = buildTripDay("day"), previousOuting }: Partial<DayDraftInput>,
  tripName = "Sandhills",
): OutingFormValues {
  const savedCourses = [{ ...PAR_FOUR_COURSE, id: "course" }];
  return createDayFormValues(
    { trip: { name: tripName, days: [day] }, day, savedCourses, previousOuting },
    "2027-05-01",
  );
}

describe("createDayFormValues", () => {
  test("selects the saved course whose name was penciled, ignoring case", () => {
    expect(createValues({ day: buildTripDay("day", { courseName: "test course" }) }).course).toEqual(PAR_FOUR_COURSE);
  });

  test("selects no course for an undecided day", () => {
    expect(createValues({}).course).toBeNull();
  });

  test("starts from the previous day's junk", () => {
    const previousOuting = buildOuting({ junk: [{ type: "snake", valueCents: 200 }] });

    expect(createValues({ previousOuting }).gameConfig.junk).toEqual([{ type: "snake", valueCents: 200 }]);
  });

  test("shortens a 60-character trip name to fit the day's number", () => {
    expect(createValues({}, "x".repeat(60)).name).toBe(`Day 1 · ${"x".repeat(52)}`);
  });
});

describe("findPreviousDay", () => {
  const days = [
    buildTripDay("day1"),
    buildTripDay("day2", { outingId: "a" }),
    buildTripDay("day3", { outingId: "b" }),
    buildTripDay("day4"),
  ];

  test("returns the nearest opened day before the given one", () => {
    expect(findPreviousDay(days, "day4")?.id).toBe("day3");
  });

  test("returns a later opened day when none is earlier", () => {
    expect(findPreviousDay(days, "day1")?.id).toBe("day2");
  });
});

describe("switchRosterHandicaps", () => {
  const tripPlayers = [buildTripPlayer("ann", { handicapIndex: 12, simHandicapIndex: 5 })];
  const outdoorRoster = arrangeTripPlayers(tripPlayers, false);

  test("replaces an outdoor index with the Sim one", () => {
    expect(switchRosterHandicaps(outdoorRoster, tripPlayers, true)).toMatchObject([{ handicapIndex: 5 }]);
  });

  test("keeps an index that the captain typed for the day", () => {
    const players = outdoorRoster.map((player) => ({ ...player, handicapIndex: 9 }));

    expect(switchRosterHandicaps(players, tripPlayers, true)).toMatchObject([{ handicapIndex: 9 }]);
  });
});
