import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { memoizeWithExpiry } from "./memoizeWithExpiry";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The returned function yields how many loads had run when its result was loaded. */
function createLoadCounter(): (key: string) => number {
  let loadCount = 0;
  return memoizeWithExpiry(() => ++loadCount, 1000);
}

test("reuses a result within its lifetime", () => {
  const getLoadCount = createLoadCounter();
  getLoadCount("a");

  vi.advanceTimersByTime(999);

  expect(getLoadCount("a")).toBe(1);
});

test("loads again after the lifetime, even when the result was used in between", () => {
  const getLoadCount = createLoadCounter();
  getLoadCount("a");
  vi.advanceTimersByTime(500);
  getLoadCount("a");

  vi.advanceTimersByTime(500);

  expect(getLoadCount("a")).toBe(2);
});

test("keeps a result for each key", () => {
  expect(["a", "b", "a"].map(createLoadCounter())).toEqual([1, 2, 1]);
});
