import { expect, test } from "vitest";
import { buildRound } from "../testing/buildRound";
import { playGame } from "../testing/playGame";

const BEST_BALL = { type: "bestBall" } as const;

test("splits the pot among the team with the lowest sum of best balls", () => {
  const round = buildRound({
    ann: { scores: [3, 7], team: 1 },
    bob: { scores: [7, 4], team: 1 },
    cy: { scores: [4, 4], team: 2 },
    di: { scores: [4, 4], team: 2 },
  });

  expect(playGame(round, BEST_BALL).balances).toEqual({ ann: 100, bob: 100, cy: -100, di: -100 });
});

test("counts a pickup's number", () => {
  const round = buildRound({ ann: { scores: ["X"], team: 1 }, bob: { scores: [9], team: 1 }, cy: [7] });

  expect(playGame(round, BEST_BALL).lines).toMatchObject([
    { title: "ann & bob", value: "+2" },
    { title: "cy", value: "+3" },
  ]);
});

test("gives each player of the tied teams an equal share", () => {
  const round = buildRound({ ann: { scores: [4], team: 1 }, bob: { scores: [4], team: 1 }, cy: [4], di: [5] });

  expect(playGame(round, { ...BEST_BALL, stakeCents: 300 }).balances).toEqual({
    ann: 100,
    bob: 100,
    cy: 100,
    di: -300,
  });
});

test("does not count a withdrawn player's pickup on a hole that their partner has yet to play", () => {
  const round = buildRound({
    ann: { scores: [3], team: 1 },
    bob: { scores: [4], team: 1, isWithdrawn: true },
    cy: { scores: [4, 4, 4], foursome: 2 },
  });

  expect(playGame(round, BEST_BALL).status).toBe("ann & bob leading at −1");
});
