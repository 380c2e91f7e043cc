import { expect, test } from "vitest";
import { parseDollarAmount } from "./dollarAmounts";

test.each([
  ["5", 500],
  ["2.5", 250],
  ["1.15", 115],
  [".10", 10],
  ["2.", 200],
  ["2,50", 250],
  [" $1,000 ", 100_000],
])("parses %j as %i cents", (text, expectedCents) => {
  expect(parseDollarAmount(text)).toBe(expectedCents);
});

test.each(["", ".", "-5", "1.005", "1e3", "five", "1.2.3"])("parses %j as NaN", (text) => {
  expect(parseDollarAmount(text)).toBeNaN();
});
