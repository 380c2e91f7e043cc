import type { Notation, RowInterpretation } from "@turncard/lib/review/cardReading";
import { describe, expect, test } from "vitest";
import { buildNine } from "../testing/buildPrediction";
import { interpretRow } from "./interpretRow";

function interpretNine(notation: Notation, holeTexts: string, sumText?: string): RowInterpretation {
  return interpretRow([buildNine(holeTexts, sumText)], notation).interpretation;
}

describe("a cell on a par 4", () => {
  test.each([
    ["0", 4],
    ["2", 6],
    ["-1", 3],
    ["(1)", 3],
    ["^", 3],
    ["-", 4],
    [".", null],
  ])("reads the to-par mark %s as %s", (text, expected) => {
    expect(interpretNine("toPar", `${text} 1 0 1 0 1 0 1 0`).cells[0]?.strokes).toBe(expected);
  });

  test.each([
    ["(3)", 3],
    ["11", 11],
    ["-", null],
    ["x", null],
  ])("reads the strokes mark %s as %s", (text, expected) => {
    expect(interpretNine("strokes", `${text} 5 5 5 5 5 5 5 5`).cells[0]?.strokes).toBe(expected);
  });

  test("offers the other reading of a doubtful digit as the first alternative", () => {
    const [cell] = interpretNine("strokes", "5|6 5 5 5 5 5 5 5 5").cells;

    expect([cell?.strokes, cell?.alternatives[0]?.strokes]).toEqual([5, 6]);
    expect(cell?.confidence).toBeLessThan(0.85);
  });

  test("is unsure whether a lone 1 is a hole in one or a slash", () => {
    expect(interpretNine("strokes", "1 5 5 5 5 5 5 5 5").cells[0]?.confidence).toBeLessThan(0.85);
  });
});

describe("a written sum", () => {
  test("settles a doubtful digit", () => {
    const [cell] = interpretNine("strokes", "4|6 5 5 5 5 5 5 5 5", "46").cells;

    expect(cell?.strokes).toBe(6);
    expect(cell?.confidence).toBeGreaterThan(0.85);
  });

  test("changes no clear digit when it is wrong", () => {
    const { cells } = interpretNine("strokes", "4 5 5 5 5 5 5 5 5", "45");

    expect(cells.map(({ strokes }) => strokes)).toEqual([4, 5, 5, 5, 5, 5, 5, 5, 5]);
  });

  test("is reported as written when it differs from the holes", () => {
    expect(interpretNine("strokes", "4 5 5 5 5 5 5 5 5", "45").writtenOut).toBe(45);
  });

  test("is null when it could be either of two wrong values", () => {
    expect(interpretNine("strokes", "4 5 5 5 5 5 5 5 5", "43|45").writtenOut).toBeNull();
  });

  test("is null when it is too far from the holes to be their sum", () => {
    expect(interpretNine("strokes", "4 5 5 5 5 5 5 5 5", "17").writtenOut).toBeNull();
  });

  test.each(["4", "40"])("written as %s in a to-par row is given in gross strokes", (sumText) => {
    expect(interpretNine("toPar", "0 1 0 1 0 1 0 1 0", sumText).writtenOut).toBe(40);
  });

  test("is found as the total after a repeated OUT", () => {
    const nines = [buildNine("4 5 5 5 5 5 5 5 5", "44"), buildNine("5 5 5 5 5 5 5 5 5", "45 44 89")];

    expect(interpretRow(nines, "strokes")).toMatchObject({ totalIndex: 2, interpretation: { writtenTotal: 89 } });
  });
});
