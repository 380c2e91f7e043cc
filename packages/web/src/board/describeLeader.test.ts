import { computeLeaderboard } from "@turncard/lib/scoring/standings";
import { buildRound, type PlayerOverrides, type RoundOverrides } from "@turncard/lib/testing/buildRound";
import { expect, test } from "vitest";
import { describeLeader, type LeaderSummary } from "./describeLeader";

function describeNetLeader(players: Record<string, PlayerOverrides>, overrides?: RoundOverrides): LeaderSummary | null {
  const round = buildRound(players, overrides);
  return describeLeader(computeLeaderboard(round).net, round.isFinished);
}

test("gives a sole leader's progress and margin", () => {
  expect(describeNetLeader({ Ann: [3, 4], Bob: [5] })).toEqual({
    heading: "Leader",
    names: ["Ann"],
    score: "−1",
    unit: "",
    detail: "Thru 2 · leads by 2",
  });
});

test("measures a stableford lead in points", () => {
  expect(describeNetLeader({ Ann: [3], Bob: [9] }, { format: "stableford" })).toMatchObject({
    score: "3",
    unit: "pts",
    detail: "Thru 1 · leads by 3",
  });
});

test("gives no margin over a withdrawn player", () => {
  expect(describeNetLeader({ Ann: [4], Bob: { scores: [3], isWithdrawn: true } })?.detail).toBe("Thru 1");
});

test("names both players in a two-way tie", () => {
  expect(describeNetLeader({ Ann: [4], Bob: [4] })).toMatchObject({
    heading: "Tied for the lead",
    names: ["Ann", "Bob"],
  });
});

test.each([
  [[4, 4], "Thru 2 · Thru 1"],
  [[4], "Thru 1"],
])("describes the progress of %j tied with one par as %s", (scores, expected) => {
  expect(describeNetLeader({ Ann: scores, Bob: [4] })?.detail).toBe(expected);
});

test("counts the players in a larger tie", () => {
  expect(describeNetLeader({ Ann: [4], Bob: [4], Cy: [4] })?.names).toEqual(["3-way tie"]);
});

test("calls the leader of a finished outing the winner", () => {
  expect(describeNetLeader({ Ann: [3], Bob: [4] }, { isFinished: true })).toMatchObject({
    heading: "Winner",
    detail: "Won by 1",
  });
});

test("has no leader before the first score", () => {
  expect(describeNetLeader({ Ann: [] })).toBeNull();
});
