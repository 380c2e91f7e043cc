import { describe, expect, test } from "vitest";
import { createOutingResult } from "../outings/createOutingResult";
import type { PlayerResult } from "../schema/outingResult";
import { buildPlayerResult, buildTripDay, buildTripPlayer } from "../testing/buildCompetitions";
import { buildOuting } from "../testing/buildDocuments";
import { buildRound } from "../testing/buildRound";
import { computeTripLeaderboard, listScoredDays, type ScoredDay } from "./tripStandings";

const PLAYERS = [buildTripPlayer("ann"), buildTripPlayer("bob")];

function buildFinishedDay(...players: PlayerResult[]): ScoredDay {
  return { dayNumber: 1, outingId: "outing", courseName: "Test Course", isSim: false, isFinished: true, players };
}

function buildOpenDay(...players: PlayerResult[]): ScoredDay {
  return { ...buildFinishedDay(...players), isFinished: false };
}

describe("computeTripLeaderboard", () => {
  test("sums a finished day and the holes played on an open day", () => {
    const days = [
      buildFinishedDay(buildPlayerResult("ann", 5)),
      buildOpenDay(buildPlayerResult("ann", -1, { thru: 4, isComplete: false })),
    ];

    expect(computeTripLeaderboard(PLAYERS, days).net[0]).toMatchObject({ toPar: 4, dayToPars: [5, -1], liveThru: 4 });
  });

  test.each([
    ["gross", "bob"],
    ["net", "ann"],
  ] as const)("ranks the %s view by its own scores", (view, expectedLeader) => {
    const days = [buildFinishedDay(buildPlayerResult("ann", 10, { netToPar: -2 }), buildPlayerResult("bob", 3))];

    expect(computeTripLeaderboard(PLAYERS, days)[view][0]?.name).toBe(expectedLeader);
  });

  test("ranks a player who missed a finished day below a worse total", () => {
    const days = [
      buildFinishedDay(buildPlayerResult("ann", -6), buildPlayerResult("bob", 9)),
      buildFinishedDay(buildPlayerResult("bob", 9)),
    ];

    expect(computeTripLeaderboard(PLAYERS, days).net).toMatchObject([
      { name: "bob", position: "1", toPar: 18 },
      { name: "ann", position: "2", toPar: -6, missedDayCount: 1 },
    ]);
  });

  test("counts a round that stopped short of the field's as a missed day", () => {
    const days = [buildFinishedDay(buildPlayerResult("ann", 1, { thru: 3 }), buildPlayerResult("bob", 9))];

    expect(computeTripLeaderboard(PLAYERS, days).net[1]).toMatchObject({ name: "ann", missedDayCount: 1 });
  });

  test("does not count an open day as missed", () => {
    const days = [
      buildFinishedDay(buildPlayerResult("ann", 1), buildPlayerResult("bob", 2)),
      buildOpenDay(buildPlayerResult("bob", 0)),
    ];

    expect(computeTripLeaderboard(PLAYERS, days).net[0]).toMatchObject({ name: "ann", missedDayCount: 0 });
  });

  test("lists a player with no score last, without a position", () => {
    const days = [buildOpenDay(buildPlayerResult("bob", 7))];

    expect(computeTripLeaderboard(PLAYERS, days).net[1]).toMatchObject({ name: "ann", position: null, toPar: null });
  });

  test("counts the rounds of the guest whose spot a player took", () => {
    const players = [buildTripPlayer("ann", { replacedGuestId: "guest" })];
    const days = [buildFinishedDay(buildPlayerResult("guest", 5)), buildFinishedDay(buildPlayerResult("ann", 2))];

    expect(computeTripLeaderboard(players, days).net[0]?.toPar).toBe(7);
  });

  test("finds a merged guest's rounds under the member that claimed them", () => {
    const players = [buildTripPlayer("guest", { entryMemberId: "ann" })];

    expect(computeTripLeaderboard(players, [buildFinishedDay(buildPlayerResult("ann", 5))]).net[0]?.toPar).toBe(5);
  });
});

test("listScoredDays skips penciled and scramble days, and keeps each day's number", () => {
  const days = [
    buildTripDay("first"),
    buildTripDay("second", { outingId: "scramble" }),
    buildTripDay("third", { outingId: "medal" }),
  ];
  const outings = [buildOuting({ id: "scramble", format: "scramble" }), buildOuting({ id: "medal" })];
  const results = outings.map((outing) => createOutingResult(outing, [], buildRound({})));

  expect(listScoredDays(days, results)).toMatchObject([{ dayNumber: 3, outingId: "medal" }]);
});

test("listScoredDays skips a day that finished with no scores, so that nobody has missed it", () => {
  const days = [buildTripDay("first", { status: "finished", outingId: "washout" })];
  const result = createOutingResult(buildOuting({ id: "washout" }), [], buildRound({}));

  expect(listScoredDays(days, [result])).toEqual([]);
});
