import { expect, test } from "vitest";
import { findEdges, fitHoleEdges, repairRows } from "./fitLines";
import { type Profile, smoothProfile } from "./profile";

function buildProfile(strongLines: number[], weakLines: number[] = []): Profile {
  const profile = new Float32Array(500);
  for (const position of [...strongLines, ...weakLines]) {
    profile[position] = strongLines.includes(position) ? 1 : 0.2;
  }
  return smoothProfile(profile, 3);
}

test("follows hole columns that widen with perspective", () => {
  const edges = [40, 76, 113, 151, 190, 230, 271, 313, 356, 400];

  expect(fitHoleEdges(buildProfile(edges), { start: 45, end: 395 })).toEqual(edges);
});

test("follows hole columns that a fold compresses", () => {
  const edges = [40, 80, 120, 160, 196, 228, 260, 308, 354, 400];

  expect(fitHoleEdges(buildProfile(edges), { start: 40, end: 380 })).toEqual(edges);
});

test("restores a hole edge that has no visible line", () => {
  const profile = buildProfile([40, 80, 120, 200, 240, 280, 320, 360, 400]);

  expect(fitHoleEdges(profile, { start: 40, end: 400 })[3]).toBe(160);
});

test("accepts a weak line only where the strong lines leave room", () => {
  const profile = buildProfile([100, 140, 180, 260], [120, 220]);

  expect(findEdges(profile, 15)).toEqual([60, 100, 140, 180, 220, 260, 300]);
});

test("divides a row of twice the usual height", () => {
  expect(repairRows([0, 40, 120, 160]).map(({ start }) => start)).toEqual([0, 40, 80, 120]);
});

test("merges the halves of a row that a stray line divides", () => {
  expect(repairRows([0, 40, 58, 80, 120, 160]).map(({ start }) => start)).toEqual([0, 40, 80, 120]);
});
