import { expect, test } from "vitest";
import { parseCourseHoles } from "./parseCourseHoles";

const PARS = [4, 5, 3, 4, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 3, 4, 5, 4];
const STROKE_INDEXES = [7, 13, 17, 1, 5, 9, 15, 11, 3, 8, 2, 16, 12, 6, 18, 4, 14, 10];
const HOLES = { pars: PARS, strokeIndexes: STROKE_INDEXES };

test("reads two unlabelled rows in either order", () => {
  expect(parseCourseHoles(`${STROKE_INDEXES.join(",")}\r\n${PARS.join(",")}`)).toEqual(HOLES);
});

test("skips hole numbers, yardages and totals", () => {
  const text = `Hole 1 2 3 4 5 6 7 8 9 Out 10 11 12 13 14 15 16 17 18 In Total
    Blue 71.2/128 385 510 165 430 402 371 188 522 415 3388 390 441 152 505 398 140 420 515 377 3338 6726
    Par 4 5 3 4 4 4 3 5 4 36 4 4 3 5 4 3 4 5 4 36 72
    Handicap 7 13 17 1 5 9 15 11 3 8 2 16 12 6 18 4 14 10`;

  expect(parseCourseHoles(text)).toEqual(HOLES);
});

test("joins the two nines of the first of several handicap rows", () => {
  const text = `Par 4 5 3 4 4 4 3 5 4 36
    Men's HCP 7 13 17 1 5 9 15 11 3
    Ladies' HCP 5 11 17 3 1 9 15 13 7
    Par 4 4 3 5 4 3 4 5 4 36 72
    Men's HCP 8 2 16 12 6 18 4 14 10
    Ladies' HCP 6 4 16 10 8 18 2 14 12`;

  expect(parseCourseHoles(text)).toEqual(HOLES);
});

test("reads a spreadsheet with a line for each hole", () => {
  const lines = PARS.map((par, index) => [index + 1, 400, par, STROKE_INDEXES[index]].join("\t"));

  expect(parseCourseHoles(["Hole\tYards\tPar\tSI", ...lines, "Total\t7200\t72"].join("\n"))).toEqual(HOLES);
});

test("reads stroke indexes in ascending order when their row is labelled", () => {
  expect(parseCourseHoles("Index 1 2 3 4 5 6 7 8 9").strokeIndexes).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test("finds nothing in a row that lacks a hole", () => {
  expect(parseCourseHoles(PARS.slice(1).join(" "))).toEqual({ pars: [], strokeIndexes: [] });
});
