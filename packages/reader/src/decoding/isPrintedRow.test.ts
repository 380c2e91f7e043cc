import { expect, test } from "vitest";
import { buildNine } from "../testing/buildPrediction";
import { isPrintedRow } from "./isPrintedRow";
import type { NineObservation } from "./observations";

/** Builds a nine whose numbers the classifier takes for print and for handwriting with equal probability. */
function buildAmbiguousNine(holeTexts: string): NineObservation {
  const nine = buildNine(holeTexts);
  for (const { prediction } of nine.holes) {
    prediction.kind = { ...prediction.kind, written: 0.5, printed: 0.5 };
  }
  return nine;
}

test.each([
  ["yardages", "392 521 168 4 405 376 191 538 421"],
  ["hole numbers", "1 2 3 4 5 6 1 8 9"],
  ["stroke indexes", "7 13 17 1 5 9 15 1 3"],
])("detects %s that pass for handwriting and have a misread cell", (_, holeTexts) => {
  expect(isPrintedRow([buildNine(holeTexts)])).toBe(true);
});

test.each([
  ["pars", "4 4 4 4 4 4 4 9 4"],
  ["another tee's stroke indexes", "3 11 15 5 1 13 17 7 9"],
])("detects %s that resemble print", (_, holeTexts) => {
  expect(isPrintedRow([buildAmbiguousNine(holeTexts)])).toBe(true);
});

test.each([
  ["nine pars", "4 4 4 4 4 4 4 4 4"],
  ["nine different scores", "5 8 3 10 6 4 9 7 11"],
  ["two scores that equal their hole numbers", ". . 3 4 . . . . ."],
])("is false for a player's %s", (_, holeTexts) => {
  expect(isPrintedRow([buildNine(holeTexts)])).toBe(false);
});

test("is false for scores in handwriting that resembles print", () => {
  expect(isPrintedRow([buildAmbiguousNine("5 4 6 4 5 7 4 5 5")])).toBe(false);
});
