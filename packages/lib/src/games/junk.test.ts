import { expect, test } from "vitest";
import type { JunkType } from "../schema/gameConfig";
import type { Round } from "../scoring/round";
import { buildRound, PAR_FOUR_COURSE } from "../testing/buildRound";
import { type GameOutcome, toOutcome } from "../testing/playGame";
import { computeMoney } from "./money";

const PAR_THREE_COURSE = { ...PAR_FOUR_COURSE, pars: PAR_FOUR_COURSE.pars.map(() => 3) };

function playJunk(round: Round, type: JunkType, holeByEntryId: Record<string, number>): GameOutcome {
  const junkEvents = Object.entries(holeByEntryId).map(([entryId, hole]) => ({
    type,
    hole,
    entryId,
    foursome: 1,
    isRetracted: false,
  }));
  const { junkResults } = computeMoney(
    round,
    { game: null, junk: [{ type, valueCents: 100 }] },
    { junkEvents, wolfPicks: [] },
  );
  return toOutcome(round, junkResults.get(1));
}

test("collects a greenie from the rest of the foursome only", () => {
  const round = buildRound(
    { ann: [3], bob: [4], cy: [4], di: { scores: [4], foursome: 2 } },
    { course: PAR_THREE_COURSE },
  );

  expect(playJunk(round, "greenie", { ann: 1 }).balances).toEqual({ ann: 200, bob: -100, cy: -100, di: 0 });
});

test("pays no greenie on a par 4", () => {
  expect(playJunk(buildRound({ ann: [3], bob: [4] }), "greenie", { ann: 1 }).balances).toEqual({ ann: 0, bob: 0 });
});

test("pays no sandie for a net par", () => {
  const round = buildRound({ ann: { scores: [5], playingHandicap: 18 }, bob: [4] });

  expect(playJunk(round, "sandie", { ann: 1 }).balances).toEqual({ ann: 0, bob: 0 });
});

test("pays no barkie for a pickup", () => {
  expect(playJunk(buildRound({ ann: ["X"], bob: [4] }), "barkie", { ann: 1 }).balances).toEqual({ ann: 0, bob: 0 });
});

test("pays two players' sandies on one hole", () => {
  const round = buildRound({ ann: [4], bob: [4], cy: [4] });

  expect(playJunk(round, "sandie", { ann: 1, bob: 1 })).toMatchObject({
    status: "Sandies: ann 1, bob 1",
    balances: { ann: 100, bob: 100, cy: -200 },
  });
});

test("has the snake's last holder pay every other player", () => {
  const round = buildRound({ ann: [5, 4], bob: [4, 5], cy: [4, 4] });

  expect(playJunk(round, "snake", { bob: 2, ann: 1 }).balances).toEqual({ ann: 100, bob: -200, cy: 100 });
});

test("passes the snake in play order after a shotgun start", () => {
  const round = buildRound({ ann: { scores: [5, 4], startHole: 2 }, bob: { scores: [4, 5], startHole: 2 } });

  expect(playJunk(round, "snake", { ann: 1, bob: 2 }).status).toBe("Snake: ann");
});

test("ignores a snake on a hole that the finish skipped", () => {
  const round = buildRound({ ann: [5], bob: [4] }, { isFinished: true });

  expect(playJunk(round, "snake", { ann: 1, bob: 2 }).status).toBe("Snake: ann");
});
