import { buildRound } from "@turncard/lib/testing/buildRound";
import { expect, test } from "vitest";
import { getCountedStrokes } from "./holeScores";

test.each([
  ["gross", [5, 7, null]],
  ["net", [4, 6, null]],
] as const)("gives a player's %s strokes, with a pickup as net double bogey", (view, expected) => {
  const round = buildRound({ ann: { scores: [5, "X"], playingHandicap: 18 } });

  expect(getCountedStrokes({ entryIds: ["ann"] }, round, view).slice(0, 3)).toEqual(expected);
});

test("gives a best-ball team its lowest score on each hole", () => {
  const round = buildRound({ ann: [3, 6], bob: [5, 4, 7] }, { format: "bestBall" });

  expect(getCountedStrokes({ entryIds: ["ann", "bob"] }, round, "gross").slice(0, 3)).toEqual([3, 4, 7]);
});
