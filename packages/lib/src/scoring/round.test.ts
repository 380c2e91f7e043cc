import { expect, test } from "vitest";
import { resolveScores } from "../sync/resolveScores";
import { buildEntry, buildOuting, buildScoreDocuments } from "../testing/buildDocuments";
import { buildRound } from "../testing/buildRound";
import { createRound, getRoundPhase } from "./round";

test("omits scores on holes that a rain finish ignored", () => {
  const scores = resolveScores(buildScoreDocuments("ann", [4, 5, 6]));

  const round = createRound(buildOuting({ ignoredHoles: [2] }), [buildEntry("ann")], scores);

  expect(round.players[0]?.scores.slice(0, 3)).toEqual([4, null, 6]);
});

test("lists players in roster order", () => {
  const entries = [buildEntry("ann", { rosterIndex: 5 }), buildEntry("bob", { rosterIndex: 2 })];

  expect(createRound(buildOuting(), entries, new Map()).players).toMatchObject([{ name: "bob" }, { name: "ann" }]);
});

test.each([
  ["beforePlay", buildRound({ ann: [] })],
  ["live", buildRound({ ann: [4] })],
  ["final", buildRound({ ann: [4] }, { isFinished: true })],
])("recognises the %s phase", (expected, round) => {
  expect(getRoundPhase(round)).toBe(expected);
});
