import { expect, test } from "vitest";
import { buildRound, repeatScore } from "../testing/buildRound";
import { computeFoursomeProgress, type FoursomeProgress } from "./foursomes";

function computeProgress(...roundArguments: Parameters<typeof buildRound>): FoursomeProgress | undefined {
  return computeFoursomeProgress(buildRound(...roundArguments))[0];
}

test("a hole is completed once every started player has scored it", () => {
  expect(computeProgress({ ann: [4, 4, 4], bob: [4, 4] })?.completedHoles).toEqual([1, 2]);
});

test("a player with no score does not block completion", () => {
  expect(computeProgress({ ann: [4, 4], bob: [] })?.completedHoles).toEqual([1, 2]);
});

test("a withdrawn player does not block completion", () => {
  expect(computeProgress({ ann: [4, 4], bob: { scores: [4], isWithdrawn: true } })?.completedHoles).toEqual([1, 2]);
});

test("the current hole is the starting hole before play", () => {
  expect(computeProgress({ ann: { startHole: 7 } })?.currentHole?.number).toBe(7);
});

test("the current hole wraps from 18 to 1", () => {
  expect(computeProgress({ ann: { startHole: 18, scores: [...repeatScore(null, 17), 4] } })?.currentHole?.number).toBe(
    1,
  );
});

test("the current hole follows the latest completed hole past a skipped one", () => {
  expect(computeProgress({ ann: [4, null, 4] })?.currentHole?.number).toBe(4);
});

test("a skipped hole becomes current after the last hole", () => {
  expect(computeProgress({ ann: [4, null, ...repeatScore(4, 16)] })?.currentHole?.number).toBe(2);
});

test("a complete round has no current hole", () => {
  expect(computeProgress({ ann: repeatScore(4, 18) })?.currentHole).toBeNull();
});
