import { expect, test } from "vitest";
import { buildRound, repeatScore } from "../testing/buildRound";
import { playGame } from "../testing/playGame";

const MATCH_PLAY = { type: "matchPlay" } as const;

test("ends when the lead exceeds the holes left", () => {
  const round = buildRound({ ann: [3, 3, 3, ...repeatScore(4, 13), 9, 9], bob: repeatScore(4, 18) });

  expect(playGame(round, MATCH_PLAY)).toMatchObject({ status: "ann won 3 & 2", balances: { ann: 100, bob: -100 } });
});

test("pays nothing for a halved match", () => {
  const round = buildRound({ ann: [3, 5], bob: [4, 4] }, { isFinished: true });

  expect(playGame(round, MATCH_PLAY)).toMatchObject({ status: "Halved", balances: { ann: 0, bob: 0 } });
});

test("allocates the difference in handicaps from the hardest hole", () => {
  const round = buildRound({ ann: { scores: [4], playingHandicap: 10 }, bob: { scores: [4], playingHandicap: 11 } });

  expect(playGame(round, MATCH_PLAY).status).toBe("bob leading, 1 up with 17 to play");
});

test("halves a hole on which both sides pick up", () => {
  const round = buildRound({ ann: ["X"], bob: { scores: ["X"], playingHandicap: 5 } });

  expect(playGame(round, MATCH_PLAY).status).toBe("All square with 17 to play");
});

test("plays one best-ball match between two equal teams", () => {
  const round = buildRound({
    ann: { scores: [3], team: 1 },
    bob: { scores: [9], team: 1 },
    cy: { scores: [4], team: 2 },
    di: { scores: [4], team: 2 },
  });

  expect(playGame(round, MATCH_PLAY).balances).toEqual({ ann: 100, bob: 100, cy: -100, di: -100 });
});

test("plays everyone against everyone when the teams are unequal", () => {
  const round = buildRound({
    ann: { scores: [3], team: 1 },
    bob: { scores: [4], team: 1 },
    cy: { scores: [5], team: 2 },
  });

  expect(playGame(round, MATCH_PLAY)).toMatchObject({
    status: "ann up $2 · 3 matches",
    balances: { ann: 200, bob: 0, cy: -200 },
  });
});
