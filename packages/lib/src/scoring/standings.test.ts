import { describe, expect, test } from "vitest";
import { buildRound, repeatScore } from "../testing/buildRound";
import { computeLeaderboard, type Standing } from "./standings";

function listPositions(standings: readonly Standing[]): string[] {
  return standings.map(({ position, name }) => `${position} ${name}`);
}

describe("positions", () => {
  test("ranks by to-par over the holes played", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: [5], bob: [4, 4, 4] }));

    expect(listPositions(gross)).toEqual(["1 bob", "2 ann"]);
  });

  test("shares a tied position and skips the next", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: [3], bob: [4], cal: [4], dee: [5] }));

    expect(listPositions(gross)).toEqual(["1 ann", "T2 bob", "T2 cal", "4 dee"]);
  });

  test("orders a tie by holes played, then name", () => {
    const { gross } = computeLeaderboard(buildRound({ zoe: [4], Élan: [4], max: [4, 4] }));

    expect(listPositions(gross)).toEqual(["T1 max", "T1 Élan", "T1 zoe"]);
  });

  test("lists players with no score after the ranked, and the withdrawn last", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: { scores: [2], isWithdrawn: true }, bob: [], cal: [9] }));

    expect(listPositions(gross)).toEqual(["1 cal", "null bob", "WD ann"]);
  });
});

describe("totals", () => {
  test("deducts strokes on played holes only", () => {
    const { net } = computeLeaderboard(buildRound({ ann: { scores: [5, 5], playingHandicap: 18 } }));

    expect(net).toMatchObject([{ toPar: 0, thru: 2 }]);
  });

  test("counts a pickup as net double bogey", () => {
    const leaderboard = computeLeaderboard(buildRound({ ann: { scores: ["X"], playingHandicap: 18 } }));

    expect(leaderboard).toMatchObject({ gross: [{ toPar: 3 }], net: [{ toPar: 2 }] });
  });

  test("ignores scores outside the hole range", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: repeatScore(5, 18) }, { holeRange: "back" }));

    expect(gross).toMatchObject([{ toPar: 9, thru: 9, isComplete: true }]);
  });
});

describe("movement", () => {
  test("compares with the board before each player's latest hole", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: [3, 7], bob: [4, 4] }));

    expect(gross).toMatchObject([
      { name: "bob", movement: 1 },
      { name: "ann", movement: -1 },
    ]);
  });

  test("follows play order after a shotgun start wraps", () => {
    const ann = { startHole: 18, scores: [7, ...repeatScore(null, 16), 3] };

    const { gross } = computeLeaderboard(buildRound({ ann, bob: [4, 4] }));

    expect(gross).toMatchObject([
      { name: "bob", movement: 1 },
      { name: "ann", movement: -1 },
    ]);
  });

  test("is zero after a first hole", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: [3], bob: [7] }));

    expect(gross).toMatchObject([{ movement: 0 }, { movement: 0 }]);
  });

  test("is zero on a final board", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: [3, 7], bob: [4, 4] }, { isFinished: true }));

    expect(gross).toMatchObject([{ movement: 0 }, { movement: 0 }]);
  });
});

describe("formats", () => {
  test("stableford ranks the most points first", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: [5, 5], bob: [3, 12] }, { format: "stableford" }));

    expect(gross).toMatchObject([
      { name: "bob", points: 3 },
      { name: "ann", points: 2 },
    ]);
  });

  test("best ball counts the team's lowest score on each hole", () => {
    const round = buildRound(
      { ann: { team: 1, scores: [3, 6] }, bob: { team: 1, scores: [5, 3] } },
      { format: "bestBall" },
    );

    expect(computeLeaderboard(round).gross).toMatchObject([{ name: "ann & bob", toPar: -2 }]);
  });

  test.each(["bestBall", "scramble"] as const)("%s names two teams of the same first names differently", (format) => {
    const first = { foursome: 1, team: 1 };
    const second = { foursome: 2, team: 2 };
    const round = buildRound(
      { "Sam Park": first, "Jo Chen": first, "Sam Dunn": second, "Jo Cole": second },
      { format },
    );

    expect(computeLeaderboard(round).net.map(({ name }) => name)).toEqual(["Sam D. & Jo Cole", "Sam P. & Jo Chen"]);
  });

  test("best ball gives each player with no team a row", () => {
    const { gross } = computeLeaderboard(buildRound({ ann: [3], bob: [4] }, { format: "bestBall" }));

    expect(listPositions(gross)).toEqual(["1 ann", "2 bob"]);
  });

  test("a scramble nets the foursome's score with the team handicap", () => {
    const scores = repeatScore(4, 18);
    const round = buildRound(
      { ann: { scores, playingHandicap: 7 }, bob: { scores, playingHandicap: 24 } },
      { format: "scramble" },
    );

    expect(computeLeaderboard(round).net).toMatchObject([{ entryIds: ["ann", "bob"], toPar: -6 }]);
  });

  test("a scramble keeps the holes scored before a teammate joined", () => {
    const round = buildRound({ ann: [null, 4], bob: [3, 4] }, { format: "scramble" });

    expect(computeLeaderboard(round).gross).toMatchObject([{ toPar: -1, thru: 2 }]);
  });
});
