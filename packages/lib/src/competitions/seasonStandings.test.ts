import { expect, test } from "vitest";
import type { PlayerResult } from "../schema/outingResult";
import type { BoardView } from "../scoring/standings";
import { buildMemberIndex, buildPlayerResult } from "../testing/buildCompetitions";
import { computeSeasonTotals, rankSeason, type SeasonStanding } from "./seasonStandings";

const MEMBERS = buildMemberIndex({ ann: {}, bob: {}, cal: {} });

function rankOutings(outings: PlayerResult[][], view: BoardView = "net"): SeasonStanding[] {
  const results = outings.map((players) => ({ players }));
  return rankSeason(computeSeasonTotals(results, MEMBERS), view);
}

test("ranks by average to-par, not by total", () => {
  const standings = rankOutings([
    [buildPlayerResult("ann", 2), buildPlayerResult("bob", 4)],
    [buildPlayerResult("ann", 3)],
  ]);

  expect(standings).toMatchObject([
    { name: "ann", position: "1", averageToPar: 2.5 },
    { name: "bob", position: "2", averageToPar: 4 },
  ]);
});

test("weights a nine as half a round", () => {
  const standings = rankOutings([[buildPlayerResult("ann", 3, { thru: 9 })], [buildPlayerResult("ann", 0)]]);

  expect(standings).toMatchObject([{ averageToPar: 2 }]);
});

test.each([
  ["gross", 10],
  ["net", -2],
] as const)("averages %s scores in that view", (view, expected) => {
  expect(rankOutings([[buildPlayerResult("ann", 10, { netToPar: -2 })]], view)).toMatchObject([
    { averageToPar: expected },
  ]);
});

test("requires half of the outings, rounded up, for a position", () => {
  const standings = rankOutings([
    [buildPlayerResult("ann", -5)],
    [buildPlayerResult("bob", 4)],
    [buildPlayerResult("bob", 4)],
  ]);

  expect(standings).toMatchObject([
    { name: "bob", position: "1" },
    { name: "ann", position: null },
  ]);
});

test("shares a position between equal averages and skips the next", () => {
  const standings = rankOutings([
    [buildPlayerResult("ann", 1), buildPlayerResult("bob", 1), buildPlayerResult("cal", 2)],
  ]);

  expect(standings.map(({ position }) => position)).toEqual(["T1", "T1", "3"]);
});

test.each([
  ["a withdrawal", { isWithdrawn: true }],
  ["a round with fewer holes than the field's", { thru: 3 }],
])("does not count %s", (_, overrides) => {
  const standings = rankOutings([[buildPlayerResult("ann", 5), buildPlayerResult("bob", -1, overrides)]]);

  expect(standings.map(({ name }) => name)).toEqual(["ann"]);
});

test("does not count an outing that finished with no scores", () => {
  expect(computeSeasonTotals([{ players: [] }], MEMBERS).finishedOutingCount).toBe(0);
});
