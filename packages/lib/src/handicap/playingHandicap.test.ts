import { expect, test } from "vitest";
import { getHoles } from "../scoring/holes";
import { getStrokesReceived } from "../scoring/strokes";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import { computePlayingHandicap } from "./playingHandicap";

const RATED_COURSE = { ...PAR_FOUR_COURSE, rating: 68.3, slope: 122 };

test("gives an 11.8 index 9 strokes on a par 72 rated 68.3/122", () => {
  expect(computePlayingHandicap(11.8, RATED_COURSE, "all")).toBe(9);
});

test("rounds a half up on an unrated course", () => {
  expect(computePlayingHandicap(12.5, PAR_FOUR_COURSE, "all")).toBe(13);
});

test("halves before rounding for nine holes", () => {
  expect(computePlayingHandicap(12.6, PAR_FOUR_COURSE, "front")).toBe(6);
});

test("gives no strokes without an index, whatever the rating", () => {
  expect(computePlayingHandicap(null, RATED_COURSE, "all")).toBe(0);
});

test("makes a +2 give strokes back on stroke indexes 17 and 18", () => {
  const playingHandicap = computePlayingHandicap(-2, PAR_FOUR_COURSE, "all");

  const holes = getHoles(PAR_FOUR_COURSE, "all").filter((hole) => getStrokesReceived(playingHandicap, hole, 18) === -1);

  expect(holes.map((hole) => hole.strokeIndex)).toEqual([17, 18]);
});
