import { expect, test } from "vitest";
import { buildHandicapCards, buildNineHoleCard } from "../testing/buildHandicapCard";
import {
  describeCountedRounds,
  describeGroupHandicap,
  describeIndexChange,
  formatDifferentialFormula,
  formatIndexFormula,
} from "./handicapDescriptions";
import { computeHandicapHistory, type HistoryRound } from "./handicapHistory";

function buildRounds(grossTotals: readonly number[]): HistoryRound[] {
  return computeHandicapHistory(buildHandicapCards(grossTotals)).rounds;
}

test("writes a line for each of two nines", () => {
  const cards = [buildNineHoleCard(42, "2027-01-01"), buildNineHoleCard(44, "2027-01-02")];

  expect(formatDifferentialFormula(cards)).toBe("(42 − 36) × 113 ÷ 113\n+ (44 − 36) × 113 ÷ 113");
});

test("writes the average of the counted rounds", () => {
  expect(formatIndexFormula(buildRounds([71, 82, 95, 90]))).toBe("(−1.0 + 10.0) ÷ 2");
});

test("says how many rounds count", () => {
  expect(describeCountedRounds(buildRounds([90, 82, 95, 84, 88]))).toBe("Best 2 of the last 5 rounds");
});

test.each([
  [[90, 82], { isLower: true, label: "Down 8.0" }],
  [[90, 82, 95, 84], { isLower: false, label: "Up 1.0" }],
  [[82, 90], null],
  [[82], null],
])("describes the latest change after %j", (grossTotals, expected) => {
  expect(describeIndexChange(buildRounds(grossTotals))).toEqual(expected);
});

test.each([
  [{ isSeeded: true, roundCount: 2 }, "Seeded for 1 more round"],
  [{ isSeeded: false, roundCount: 7 }, "7 rounds"],
  [{ isSeeded: false, roundCount: 0 }, "No handicap yet"],
])("describes the group handicap %j", (handicap, expected) => {
  expect(describeGroupHandicap(handicap)).toBe(expected);
});
