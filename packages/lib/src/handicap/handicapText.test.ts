import { expect, test } from "vitest";
import { formatOptionalIndex, parseHandicap } from "./handicapText";

test.each([
  ["12.4", 12.4],
  ["12,4", 12.4],
  ["+2", -2],
  ["scratch", 0],
  ["  ", null],
  ["twelve", Number.NaN],
  ["12.45", Number.NaN],
])("parses %j as %s", (text, expected) => {
  expect(parseHandicap(text)).toBe(expected);
});

test.each([
  [12, "12.0"],
  [-2, "+2.0"],
  [null, "–"],
])("formats the index %s as %s", (handicapIndex, expected) => {
  expect(formatOptionalIndex(handicapIndex)).toBe(expected);
});
