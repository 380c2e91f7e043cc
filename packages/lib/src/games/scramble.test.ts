import { expect, test } from "vitest";
import { buildRound } from "../testing/buildRound";
import { playGame } from "../testing/playGame";

const SCRAMBLE = { type: "scramble" } as const;
const SCRATCH_TEAM = { cy: { scores: [4], foursome: 2 }, di: { scores: [4], foursome: 2 } };

test("awards the pot on the team's net score", () => {
  const round = buildRound(
    { ann: [4], bob: { scores: [4], playingHandicap: 10 }, ...SCRATCH_TEAM },
    { format: "scramble" },
  );

  expect(playGame(round, SCRAMBLE).balances).toEqual({ ann: 100, bob: 100, cy: -100, di: -100 });
});

test("keeps the strokes of a teammate who is out of the money", () => {
  const round = buildRound(
    { ann: [4], bob: { scores: [4], playingHandicap: 10, isInMoney: false }, ...SCRATCH_TEAM },
    { format: "scramble" },
  );

  expect(playGame(round, SCRAMBLE).balances).toEqual({ ann: 200, bob: 0, cy: -100, di: -100 });
});
