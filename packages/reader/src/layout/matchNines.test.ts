import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { createIntervals } from "../grid/grid";
import { buildPrediction } from "../testing/buildPrediction";
import { matchNines } from "./matchNines";

const COURSE = {
  pars: [4, 3, 5, 4, 4, 5, 3, 4, 4, 5, 4, 4, 3, 4, 4, 5, 3, 4],
  strokeIndexes: [9, 17, 3, 11, 1, 7, 15, 5, 13, 4, 12, 8, 18, 2, 14, 6, 16, 10],
};

/** Returns the x at which each nine starts, by nine index. Columns are 10 wide unless `edges` is given. */
function findNineStarts(rowText: string, edges?: number[]): Record<number, number> {
  const predictions = rowText.split(" ").map((text) => buildPrediction(text, "printed"));
  const columns = createIntervals(edges ?? range(0, 10 * predictions.length + 1, 10));
  const matches = matchNines(columns, [{ row: { start: 0, end: 10 }, predictions }], COURSE);
  return Object.fromEntries(matches.map(({ nineIndex, span }) => [nineIndex, span.start]));
}

test("locates both nines by their hole numbers", () => {
  expect(findNineStarts(". 1 2 3 4 5 6 7 8 9 . . 10 11 12 13 14 15 16 17 18")).toEqual({ 0: 10, 1: 120 });
});

test("locates a nine by its stroke indexes alone", () => {
  expect(findNineStarts(". . 4 12 8 18 2 14 6 16 10")).toEqual({ 1: 20 });
});

test("takes two nines numbered 1 to 9 in reading order", () => {
  expect(findNineStarts("1 2 3 4 5 6 7 8 9 . 1 2 3 4 5 6 7 8 9")).toEqual({ 0: 0, 1: 100 });
});

test("tolerates a missing line between two holes", () => {
  expect(findNineStarts("1 2 34 5 6 7 8 9", [0, 10, 20, 40, 50, 60, 70, 80, 90])).toEqual({ 0: 0 });
});

test("finds no nine in a table of unrelated numbers", () => {
  expect(findNineStarts("12 7 7 2 16 9 1 1 14 3 8")).toEqual({});
});
