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

test.each<[string, (hole: number, par: number, strokeIndex: number | undefined) => unknown[]]>([
  ["no hole column", (_hole, par, strokeIndex) => [par, strokeIndex]],
  ["the hole column last", (hole, par, strokeIndex) => [strokeIndex, par, hole]],
  ["a missing yardage", (hole, par, strokeIndex) => [hole, hole === 4 ? "" : 400, par, strokeIndex]],
])("reads a line for each hole with %s", (_title, getCells) => {
  const lines = PARS.map((par, index) => getCells(index + 1, par, STROKE_INDEXES[index]).join("\t"));

  expect(parseCourseHoles(lines.join("\n"))).toEqual(HOLES);
});

test("reads two nines side by side", () => {
  const holes = PARS.map((par, index) => `${index + 1} ${par} ${STROKE_INDEXES[index]}`);
  const lines = holes.slice(0, 9).map((hole, index) => `${hole} ${holes[index + 9]}`);

  expect(parseCourseHoles(lines.join("\n"))).toEqual(HOLES);
});

test("reads a line for each cell", () => {
  expect(parseCourseHoles(["Par", ...PARS, 72, "Handicap", ...STROKE_INDEXES].join("\r\n"))).toEqual(HOLES);
});

test("joins nines that are labelled front and back", () => {
  const text = "Front par 4 5 3 4 4 4 3 5 4\nBack par 4 4 3 5 4 3 4 5 4";

  expect(parseCourseHoles(text).pars).toEqual(PARS);
});

test("joins nines that each have two rows with one label", () => {
  const text = `Par 4 5 3 4 4 4 3 5 4
    Par 4 5 3 5 4 4 3 5 4
    Par 4 4 3 5 4 3 4 5 4
    Par 4 5 3 5 4 3 4 5 4`;

  expect(parseCourseHoles(text).pars).toEqual(PARS);
});

test("skips players' score rows", () => {
  const text = `Sam ${PARS.map(() => 5).join(" ")}
    Cal ${PARS.map((par) => par + 2).join(" ")}
    Par ${PARS.join(" ")}
    HCP ${STROKE_INDEXES.join(" ")}`;

  expect(parseCourseHoles(text)).toEqual(HOLES);
});

test("reads stroke indexes in ascending order when their row is labelled", () => {
  expect(parseCourseHoles("Index 1 2 3 4 5 6 7 8 9").strokeIndexes).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test("finds nothing in a row that lacks a hole", () => {
  expect(parseCourseHoles(PARS.slice(1).join(" "))).toEqual({ pars: [], strokeIndexes: [] });
});
