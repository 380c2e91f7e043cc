import { describe, expect, test } from "vitest";
import type { HoleRange } from "../schema/outing";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import { getHoles } from "./holes";
import { computeScrambleHandicap, getStrokesReceived } from "./strokes";

function allocateStrokes(playingHandicap: number, holeRange: HoleRange = "all"): number[] {
  const holes = getHoles(PAR_FOUR_COURSE, holeRange);
  return holes.map((hole) => getStrokesReceived(playingHandicap, hole, holes.length));
}

describe("getStrokesReceived", () => {
  test("gives one stroke on each of the hardest holes", () => {
    expect(allocateStrokes(3)).toEqual([1, 1, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  test("gives a second stroke past 18", () => {
    expect(allocateStrokes(20)).toEqual([2, 2, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1]);
  });

  test("gives a third stroke past 36", () => {
    expect(allocateStrokes(45)).toEqual([3, 3, 3, 3, 3, 3, 3, 3, 3, 2, 2, 2, 2, 2, 2, 2, 2, 2]);
  });

  test("takes strokes back from a +2 on stroke indexes 17 and 18", () => {
    expect(allocateStrokes(-2)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, -1, -1]);
  });

  test("ranks stroke indexes among the nine being played", () => {
    expect(allocateStrokes(10, "back")).toEqual([2, 1, 1, 1, 1, 1, 1, 1, 1]);
  });
});

test.each([
  [[24, 7], 6],
  [[19, 13, 0], 5],
  [[20, 5, 10, 15], 8],
])("the scramble handicap of %j is %i", (playingHandicaps, expected) => {
  expect(computeScrambleHandicap(playingHandicaps)).toBe(expected);
});
