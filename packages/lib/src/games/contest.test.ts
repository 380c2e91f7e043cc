import { expect, test } from "vitest";
import { buildRound } from "../testing/buildRound";
import { playGame } from "../testing/playGame";

const SKINS = { type: "skins" } as const;

test("leaves out a player who is out of the money", () => {
  const round = buildRound({ ann: [4], bob: [5], cy: { scores: [2], isInMoney: false } });

  expect(playGame(round, SKINS).balances).toEqual({ ann: 100, bob: -100, cy: 0 });
});

test("leaves out a player with no score", () => {
  const round = buildRound({ ann: [4], bob: [5], cy: [] }, { isFinished: true });

  expect(playGame(round, SKINS).balances).toEqual({ ann: 100, bob: -100, cy: 0 });
});

test("skips a hole that nobody scored, at the finish", () => {
  const round = buildRound({ ann: [4, null, 3], bob: [4, null, 4] }, { isFinished: true });

  expect(playGame(round, SKINS).balances).toEqual({ ann: 200, bob: -200 });
});

test("counts a missing score as a pickup, at the finish", () => {
  const round = buildRound({ ann: [4, 9], bob: [4] }, { isFinished: true });

  expect(playGame(round, { type: "matchPlay" }).status).toBe("ann won 1 up");
});

test("waits for a missing score during play", () => {
  const round = buildRound({ ann: [4, 3], bob: [4] });

  expect(playGame(round, { type: "matchPlay" }).status).toBe("All square with 17 to play");
});

test("counts a withdrawn player's remaining holes as pickups during play", () => {
  const round = buildRound({ ann: [4, 9], bob: { scores: [4], isWithdrawn: true } });

  expect(playGame(round, { type: "matchPlay" }).status).toBe("ann leading, 1 up with 16 to play");
});

test("adds an initial for players who share a first name", () => {
  const round = buildRound({ "Sam Park": [3, 4], "Sam Dunn": [4, 4], "Jo Chen": [4, 3] });

  expect(playGame(round, SKINS).status).toBe("Sam P. 1, Jo 1");
});

test("tells a foursome's player from a namesake in another foursome", () => {
  const round = buildRound({ "Sam Park": [3], "Jo Chen": [4], "Sam Dunn": { foursome: 2 } });

  expect(playGame(round, { type: "matchPlay" }).lines).toMatchObject([{ title: "Sam P. v Jo" }]);
});
