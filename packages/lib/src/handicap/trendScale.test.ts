import { expect, test } from "vitest";
import { createTrendScale } from "./trendScale";

test("encloses the values in evenly spaced whole ticks", () => {
  expect(createTrendScale([-1.2, 6.4]).ticks).toEqual([-4, 2, 8]);
});

test("has a height when every value is equal", () => {
  expect(createTrendScale([12, 12]).getFraction(11)).toBe(0.5);
});
