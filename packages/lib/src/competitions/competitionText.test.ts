import { expect, test } from "vitest";
import { buildRungs } from "../testing/buildCompetitions";
import { describeLadderStanding, describeUserRank, formatAverageToPar, formatOrdinal } from "./competitionText";

test.each([
  [1, "1st"],
  [2, "2nd"],
  [3, "3rd"],
  [4, "4th"],
  [11, "11th"],
  [21, "21st"],
  [112, "112th"],
])("formatOrdinal writes %i as %s", (value, expected) => {
  expect(formatOrdinal(value)).toBe(expected);
});

test.each([
  [-1.5, "−1.5"],
  [0, "E"],
  [2, "+2.0"],
])("formatAverageToPar writes %d as %s", (averageToPar, expected) => {
  expect(formatAverageToPar(averageToPar)).toBe(expected);
});

test("describeUserRank marks a tie and counts only ranked players", () => {
  const standings = [
    { userId: "ann", position: "T1", rank: 1 },
    { userId: null, position: "T1", rank: 1 },
    { userId: "cal", position: null, rank: null },
  ];

  expect(describeUserRank(standings, "ann")).toBe("Tied 1st of 2");
});

test.each([
  ["Ann", "Rung 1 of 3"],
  ["Bob", "Rung 2 · Cal called you out"],
  ["Cal", "Rung 3 · You called out Bob"],
  ["Dee", "3 players · Ann is on top"],
])("describeLadderStanding tells %s: %s", (userId, expected) => {
  const ladder = { status: "active" as const, rungs: buildRungs("Ann", "Bob", "Cal") };

  expect(describeLadderStanding(ladder, [{ challengerId: "Cal", defenderId: "Bob" }], userId)).toBe(expected);
});
