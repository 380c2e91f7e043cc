import { describe, expect, test } from "vitest";
import { buildTripDay } from "../testing/buildCompetitions";
import { describeTripProgress, isTripActive } from "./tripDays";

const NOW = new Date(2027, 4, 1);
const UNDATED = buildTripDay("undated");
const PENCILED = buildTripDay("penciled", { date: "2027-05-14" });
const OPEN = buildTripDay("open", { status: "open" });
const FINISHED = buildTripDay("finished", { status: "finished", date: "2027-04-01" });

test.each([
  { days: [], expected: "No days yet" },
  { days: [UNDATED], expected: "1 day penciled" },
  { days: [UNDATED, PENCILED], expected: "2 days penciled · Starts May 14" },
  { days: [FINISHED, OPEN, PENCILED], expected: "Day 2 of 3" },
  { days: [FINISHED, PENCILED], expected: "1 of 2 days played" },
  { days: [FINISHED, FINISHED], expected: "Final · 2 days" },
])("describeTripProgress returns $expected", ({ days, expected }) => {
  expect(describeTripProgress(days, NOW)).toBe(expected);
});

describe("isTripActive", () => {
  test("is true while a day is still to play", () => {
    expect(isTripActive([FINISHED, UNDATED], NOW)).toBe(true);
  });

  test("is true 14 days after the last round", () => {
    expect(isTripActive([FINISHED], new Date(2027, 3, 15))).toBe(true);
  });

  test("is false 15 days after the last round", () => {
    expect(isTripActive([FINISHED], new Date(2027, 3, 16))).toBe(false);
  });
});
