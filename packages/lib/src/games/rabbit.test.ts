import { expect, test } from "vitest";
import { buildRound, repeatScore } from "../testing/buildRound";
import { playGame } from "../testing/playGame";

const RABBIT = { type: "rabbit" } as const;

test("pays the holder from every other player", () => {
  const round = buildRound({ ann: [3, 4], bob: [4, 4], cy: [4, 4] }, { isFinished: true });

  expect(playGame(round, RABBIT).balances).toEqual({ ann: 200, bob: -100, cy: -100 });
});

test("is freed, not taken, by another player's win", () => {
  const round = buildRound({ ann: [3, 4], bob: [4, 3] });

  expect(playGame(round, RABBIT).status).toBe("The rabbit is loose · First nine");
});

test("stays with a holder who wins again", () => {
  const round = buildRound({ ann: [3, 3], bob: [4, 4] });

  expect(playGame(round, RABBIT).status).toBe("ann has the rabbit · First nine");
});

test("starts free on the second nine", () => {
  const round = buildRound({ ann: [3, ...repeatScore(4, 17)], bob: repeatScore(4, 18) });

  expect(playGame(round, RABBIT).balances).toEqual({ ann: 100, bob: -100 });
});

test("moves the first nine's stake to the second when nobody holds it", () => {
  const round = buildRound({ ann: [...repeatScore(4, 17), 3], bob: repeatScore(4, 18) });

  expect(playGame(round, RABBIT).balances).toEqual({ ann: 200, bob: -200 });
});

test("keeps the second nine provisional while the first has a missing score", () => {
  const round = buildRound({ ann: [...repeatScore(4, 17), 3], bob: [null, ...repeatScore(4, 17)] });

  expect(playGame(round, RABBIT).status).toBe("ann has the rabbit · Second nine");
});

test("counts each nine from a shotgun start", () => {
  const round = buildRound({
    ann: { scores: repeatScore(3, 18), startHole: 6 },
    bob: { scores: repeatScore(4, 18), startHole: 6 },
  });

  expect(playGame(round, RABBIT).lines.map(({ marker }) => marker)).toEqual(["6", "6–14", "15", "15–5"]);
});
