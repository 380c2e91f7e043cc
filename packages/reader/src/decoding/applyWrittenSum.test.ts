import { expect, test } from "vitest";
import { applyWrittenSum } from "./applyWrittenSum";

test("keeps a clear value that the sum contradicts and lowers its confidence below 0.85", () => {
  const probablyTwo = [0, 0, 0.9, 0.1];
  const writtenThree = [0, 0, 0, 1];

  const [hole] = applyWrittenSum([probablyTwo], writtenThree);

  expect(hole?.[2]).toBeGreaterThan(0.5);
  expect(hole?.[2]).toBeLessThan(0.85);
});
