import { expect, test } from "vitest";
import { buildRound } from "../testing/buildRound";
import { playGame } from "../testing/playGame";

const STABLEFORD = { type: "stableford" } as const;

test("awards the pot on points, where a bad hole costs no more than a double bogey", () => {
  const round = buildRound({ ann: [3, 12], bob: [5, 5] }, { isFinished: true });

  expect(playGame(round, STABLEFORD)).toMatchObject({
    status: "ann won at 3 pts",
    balances: { ann: 100, bob: -100 },
  });
});

test("splits the pot on a tie", () => {
  const round = buildRound({ ann: [4], bob: [4], cy: [5] });

  expect(playGame(round, STABLEFORD).balances).toEqual({ ann: 50, bob: 50, cy: -100 });
});

test("reads as leading during play", () => {
  const round = buildRound({ ann: [3], bob: [4] });

  expect(playGame(round, STABLEFORD).status).toBe("ann leading at 3 pts");
});
