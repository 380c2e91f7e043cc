import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { computeGroupHandicap, computeHandicapIndex } from "./handicapIndex";

function buildRounds(differentials: readonly number[]): { differential: number }[] {
  return differentials.map((differential) => ({ differential }));
}

describe("computeHandicapIndex", () => {
  test.each([
    ["is null without a round", [], null],
    ["uses the only round", [14.2], 14.2],
    ["uses the best one of three rounds", [20, 10, 15], 10],
    ["averages the best two of five rounds", [20, 10, 15, 12, 30], 11],
    ["averages the best nine of 19 rounds", range(1, 20), 5],
    ["averages the best eight of 20 rounds", range(1, 21), 4.5],
    ["ignores a round older than the latest 20", range(0, 21), 4.5],
    ["rounds a half up", [10.1, 10.2, 30, 30], 10.2],
    ["is at most 54.0", [61.3], 54],
    ["is no better than +10.0", [-18], -10],
  ])("%s", (_title, differentials, expected) => {
    expect(computeHandicapIndex(buildRounds(differentials))).toBe(expected);
  });
});

describe("computeGroupHandicap", () => {
  test("keeps the seed through two rounds", () => {
    expect(computeGroupHandicap(buildRounds([5, 6]), 18)).toMatchObject({ index: 18, isSeeded: true });
  });

  test("replaces the seed at the third round", () => {
    expect(computeGroupHandicap(buildRounds([5, 6, 7]), 18)).toMatchObject({ index: 5, isSeeded: false });
  });

  test("treats a scratch seed as a seed", () => {
    expect(computeGroupHandicap(buildRounds([9]), 0)).toMatchObject({ index: 0, isSeeded: true });
  });
});
