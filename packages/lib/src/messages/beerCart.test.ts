import { expect, test } from "vitest";
import { formatWait, getBeerCartWaitMs } from "./beerCart";

test("has no wait before the first call", () => {
  expect(getBeerCartWaitMs(null, 1000)).toBe(0);
});

test.each([
  [-2000, 300_000],
  [0, 300_000],
  [299_999, 1],
  [300_000, 0],
  [900_000, 0],
])("%i ms after a call the wait is %i ms", (elapsedMs, expectedWaitMs) => {
  expect(getBeerCartWaitMs({ sentAt: 5000 }, 5000 + elapsedMs)).toBe(expectedWaitMs);
});

test.each([
  [300_000, "5:00"],
  [64_200, "1:05"],
  [1, "0:01"],
])("formats a wait of %i ms as %s", (waitMs, expectedText) => {
  expect(formatWait(waitMs)).toBe(expectedText);
});
