import { describe, expect, test } from "vitest";
import type { MatchResult } from "../schema/ladder";
import { buildRungs } from "../testing/buildCompetitions";
import { applyMatchResult, computeMatchRecord, listAvailablePairings, requireValidChallenge } from "./ladderRules";
import { MATCH_MARGINS } from "./matchMargins";

const RUNGS = buildRungs("ann", "bob", "cal", "dee");
const CAL_AGAINST_BOB = { challengerId: "cal", defenderId: "bob" };
const CHALLENGER_WIN: MatchResult = { outcome: "challengerWon", margin: "3 & 2" };
const DEFENDER_WIN: MatchResult = { outcome: "defenderWon", margin: "1 up" };
const TIE: MatchResult = { outcome: "tie" };

describe("requireValidChallenge", () => {
  test("accepts a challenge to the rung directly above", () => {
    expect(() => requireValidChallenge(RUNGS, [], CAL_AGAINST_BOB)).not.toThrow();
  });

  test.each([
    ["two rungs above", "cal", "ann"],
    ["below", "cal", "dee"],
    ["the challenger", "cal", "cal"],
    ["challenged from off the ladder", "eve", "dee"],
  ])("refuses a defender who is %s", (_, challengerId, defenderId) => {
    expect(() => requireValidChallenge(RUNGS, [], { challengerId, defenderId })).toThrow("is not directly above");
  });

  test.each([
    ["the challenger is defending", { challengerId: "dee", defenderId: "cal" }],
    ["the defender is challenging", { challengerId: "bob", defenderId: "ann" }],
  ])("refuses a challenge while %s", (_, openChallenge) => {
    expect(() => requireValidChallenge(RUNGS, [openChallenge], CAL_AGAINST_BOB)).toThrow("has an open challenge");
  });
});

describe("listAvailablePairings", () => {
  test("omits the players who have an open challenge", () => {
    const pairings = listAvailablePairings({ status: "active", rungs: RUNGS }, [
      { challengerId: "bob", defenderId: "ann" },
    ]);

    expect(pairings).toEqual([{ challengerId: "dee", defenderId: "cal" }]);
  });

  test("offers none on a crowned ladder", () => {
    expect(listAvailablePairings({ status: "crowned", rungs: RUNGS }, [])).toEqual([]);
  });
});

describe("applyMatchResult", () => {
  test("swaps the rungs when the challenger wins", () => {
    expect(applyMatchResult(RUNGS, CAL_AGAINST_BOB, CHALLENGER_WIN)).toEqual(buildRungs("ann", "cal", "bob", "dee"));
  });

  test.each([DEFENDER_WIN, TIE])("keeps the rungs when the outcome is $outcome", (result) => {
    expect(applyMatchResult(RUNGS, CAL_AGAINST_BOB, result)).toEqual(buildRungs("ann", "bob", "cal", "dee"));
  });

  test("reverts a swap when the result is corrected to a tie", () => {
    expect(applyMatchResult(buildRungs("cal", "bob"), CAL_AGAINST_BOB, TIE)).toEqual(buildRungs("bob", "cal"));
  });

  test("keeps the rungs when the defender has left the ladder", () => {
    expect(applyMatchResult(buildRungs("ann", "cal"), CAL_AGAINST_BOB, CHALLENGER_WIN)).toEqual(
      buildRungs("ann", "cal"),
    );
  });
});

test("computeMatchRecord counts a player's matches in either role", () => {
  const matches = [
    { ...CAL_AGAINST_BOB, result: CHALLENGER_WIN },
    { ...CAL_AGAINST_BOB, result: DEFENDER_WIN },
    { challengerId: "dee", defenderId: "cal", result: DEFENDER_WIN },
    { challengerId: "dee", defenderId: "cal", result: TIE },
    { challengerId: "bob", defenderId: "ann", result: TIE },
  ];

  expect(computeMatchRecord(matches, "cal")).toEqual({ winCount: 2, lossCount: 1, tieCount: 1 });
});

describe("MATCH_MARGINS", () => {
  test.each(["1 up", "2 up", "3 & 2", "3 & 1", "10 & 8"])("includes %s", (margin) => {
    expect(MATCH_MARGINS).toContain(margin);
  });

  test.each(["3 up", "2 & 2", "5 & 2", "10 & 9"])("excludes the impossible %s", (margin) => {
    expect(MATCH_MARGINS).not.toContain(margin);
  });
});
