import { expect, test } from "vitest";
import { buildNine } from "../testing/buildPrediction";
import { classifyRow } from "./classifyRow";

test.each([
  ["4 5 6 4 5 7 4 5 5", "strokes"],
  ["0 1 2 0 1 3 0 1 -1", "toPar"],
])("classifies %s as %s", (holeTexts, expected) => {
  expect(classifyRow([buildNine(holeTexts)]).notation).toBe(expected);
});

test.each([
  ["putts", "2 2 1 2 3 2 2 1 2"],
  ["fairway ticks", "x x x 1 x x x x x"],
])("gives a row of %s a low probability of holding scores", (_, holeTexts) => {
  expect(classifyRow([buildNine(holeTexts)]).scoreRowProbability).toBeLessThan(0.25);
});

test("takes a row that resembles putts for scores when its gross sum is written", () => {
  expect(classifyRow([buildNine("2 2 1 2 3 2 2 1 2", "53")]).scoreRowProbability).toBeGreaterThan(0.5);
});
