import { describe, expect, test } from "vitest";
import type { WolfChoice, WolfPick } from "../schema/wolfPick";
import { computeFoursomeProgress } from "../scoring/foursomes";
import type { Round } from "../scoring/round";
import { buildRound } from "../testing/buildRound";
import { playGame } from "../testing/playGame";
import type { BalanceItem } from "./gameResult";
import { findMissingWolfPicks, proposeWolf } from "./wolf";

const WOLF = { type: "wolf" } as const;
const ANN_WINS = buildRound({ ann: [3], bob: [5], cy: [4], di: [4] });
const NO_MONEY = { ann: 0, bob: 0, cy: 0, di: 0 };

function buildPicks(choice: Partial<WolfChoice> = {}): WolfPick[] {
  return [{ foursome: 1, hole: 1, pick: { wolfEntryId: "ann", partnerEntryId: null, isBlind: false, ...choice } }];
}

function proposeEveryWolf(round: Round, balanceItems: BalanceItem[] = []): (string | undefined)[] {
  return computeFoursomeProgress(round).flatMap((foursome) =>
    round.holes.map((hole) => proposeWolf(foursome, hole, { status: "", lines: [], balanceItems })?.name),
  );
}

describe("computeWolf", () => {
  test("has each loser pay the wolf and the partner", () => {
    const { balances } = playGame(ANN_WINS, WOLF, buildPicks({ partnerEntryId: "bob" }));

    expect(balances).toEqual({ ann: 200, bob: 200, cy: -200, di: -200 });
  });

  test("doubles the stake for a lone wolf", () => {
    expect(playGame(ANN_WINS, WOLF, buildPicks()).balances).toEqual({ ann: 600, bob: -200, cy: -200, di: -200 });
  });

  test("triples what a blind wolf loses", () => {
    const { balances } = playGame(ANN_WINS, WOLF, buildPicks({ wolfEntryId: "bob", isBlind: true }));

    expect(balances).toEqual({ ann: 300, bob: -900, cy: 300, di: 300 });
  });

  test("pays nothing on a tie", () => {
    const round = buildRound({ ann: [4], bob: [5], cy: [4], di: [6] });

    expect(playGame(round, WOLF, buildPicks()).balances).toEqual(NO_MONEY);
  });

  test("pays nothing without a pick", () => {
    expect(playGame(ANN_WINS, WOLF)).toMatchObject({ lines: [{ title: "No pick" }], balances: NO_MONEY });
  });

  test("pays nothing when the partner has left the game", () => {
    expect(playGame(ANN_WINS, WOLF, buildPicks({ partnerEntryId: "removed" })).balances).toEqual(NO_MONEY);
  });
});

describe("proposeWolf", () => {
  test("rotates in tee order from the starting hole", () => {
    const round = buildRound({ ann: { startHole: 2 }, bob: { startHole: 2 }, cy: { startHole: 2 } });

    expect(proposeEveryWolf(round).slice(0, 5)).toEqual(["cy", "ann", "bob", "cy", "ann"]);
  });

  test("offers the player in last place on the leftover holes", () => {
    const wolves = proposeEveryWolf(ANN_WINS, [{ entryId: "cy", label: "", amountCents: -100 }]);

    expect(wolves.slice(15)).toEqual(["di", "cy", "cy"]);
  });

  test("drops a player who never teed off", () => {
    const round = buildRound({ ann: [4, 4], bob: [4, 4], cy: [], di: [4, 4] });

    expect(proposeEveryWolf(round)[2]).toBe("di");
  });
});

describe("findMissingWolfPicks", () => {
  test("lists the scored holes that have no pick", () => {
    const round = buildRound({ ann: [4, 4, 4], bob: [4, 4], cy: [4, 4] });

    expect(findMissingWolfPicks(round, buildPicks())).toEqual([{ foursome: 1, holes: [2, 3] }]);
  });

  test("ignores a foursome too small to play", () => {
    expect(findMissingWolfPicks(buildRound({ ann: [4], bob: [4] }), [])).toEqual([]);
  });
});
