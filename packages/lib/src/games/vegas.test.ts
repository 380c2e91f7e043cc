import { expect, test } from "vitest";
import type { ScoreValue } from "../schema/score";
import type { Round } from "../scoring/round";
import { buildRound } from "../testing/buildRound";
import { playGame } from "../testing/playGame";

const VEGAS = { type: "vegas", stakeCents: 10 } as const;

function buildFirstHole(scores: readonly ScoreValue[], annHandicap = 0): Round {
  return buildRound({
    ann: { scores: scores.slice(0, 1), team: 1, playingHandicap: annHandicap },
    bob: { scores: scores.slice(1, 2), team: 1 },
    cy: { scores: scores.slice(2, 3), team: 2 },
    di: { scores: scores.slice(3, 4), team: 2 },
  });
}

test.each([
  ["puts the low score first", [5, 4, 5, 6], "45 v 56"],
  ["puts a score of 10 or more first", [4, 10, 5, 5], "104 v 55"],
  ["flips the opponents of a gross birdie", [3, 5, 4, 6], "35 v 64"],
  ["flips nobody when both teams have a birdie", [3, 5, 3, 6], "35 v 36"],
  ["uses a pickup's number", [4, "X", 5, 5], "46 v 55"],
] as const)("%s", (_behaviour, scores, expectedTitle) => {
  expect(playGame(buildFirstHole(scores), VEGAS).lines).toMatchObject([{ title: expectedTitle }]);
});

test("does not flip for a net birdie", () => {
  expect(playGame(buildFirstHole([4, 5, 4, 6], 1), VEGAS).lines).toMatchObject([{ title: "35 v 46" }]);
});

test("raises a net score below 1 to 1", () => {
  expect(playGame(buildFirstHole([4, 5, 5, 5], 72), VEGAS).lines).toMatchObject([{ title: "15 v 55" }]);
});

test("pays each winner the point difference times the stake", () => {
  expect(playGame(buildFirstHole([4, 5, 5, 6]), VEGAS).balances).toEqual({ ann: 110, bob: 110, cy: -110, di: -110 });
});

test("is not played by three players", () => {
  expect(playGame(buildFirstHole([3, 4, 5]), VEGAS).balances).toEqual({ ann: 0, bob: 0, cy: 0, di: 0 });
});
