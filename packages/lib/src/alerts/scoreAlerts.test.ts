import { describe, expect, test } from "vitest";
import { buildScoreDocuments } from "../testing/buildDocuments";
import { buildRound, type PlayerOverrides, type RoundOverrides, repeatScore } from "../testing/buildRound";
import { type AlertHistory, computeScoreAlert, EMPTY_ALERT_HISTORY } from "./scoreAlerts";

/** Treats every score of `players` as part of one save. */
function saveScores(
  players: Record<string, PlayerOverrides>,
  { history = EMPTY_ALERT_HISTORY, ...overrides }: RoundOverrides & { history?: AlertHistory } = {},
): ReturnType<typeof computeScoreAlert> {
  const round = buildRound(players, overrides);
  const savedDocuments = round.players.flatMap(({ entryId, scores }) => buildScoreDocuments(entryId, scores));
  return computeScoreAlert({ outingName: "Skins", round, savedDocuments, history });
}

describe("birdies", () => {
  test("announces a birdie with its hole", () => {
    expect(saveScores({ Ann: [4, 3] }).alert).toEqual({ title: "Birdie for Ann", body: "Skins · Hole 2, par 4." });
  });

  test.each([
    [2, "Eagle for Ann"],
    [1, "Hole in one for Ann"],
  ])("names a score of %i on a par 4", (strokes, expectedTitle) => {
    expect(saveScores({ Ann: [strokes] }).alert?.title).toBe(expectedTitle);
  });

  test("ignores a net birdie", () => {
    expect(saveScores({ Ann: { scores: [4], playingHandicap: 18 } }).alert).toBeNull();
  });

  test("ignores a pickup", () => {
    expect(saveScores({ Ann: ["X"] }).alert).toBeNull();
  });

  test("ignores a withdrawn player", () => {
    expect(saveScores({ Ann: { scores: [3], isWithdrawn: true } }).alert).toBeNull();
  });

  test("ignores a birdie that another scorer has corrected", () => {
    const input = { outingName: "Skins", round: buildRound({ Ann: [5] }), history: EMPTY_ALERT_HISTORY };

    expect(computeScoreAlert({ ...input, savedDocuments: buildScoreDocuments("Ann", [3]) }).alert).toBeNull();
  });

  test("puts a save's birdies in one alert", () => {
    expect(saveScores({ Ann: [3], Bob: [3] }).alert).toEqual({
      title: "2 birdies",
      body: "Skins · Ann on 1 and Bob on 1.",
    });
  });

  test("lists a card's four best scores and counts the rest", () => {
    expect(saveScores({ Ann: [...repeatScore(3, 5), 2] }).alert).toEqual({
      title: "6 birdies or better for Ann",
      body: "Skins · Ann on 6 (eagle), Ann on 1, Ann on 2, Ann on 3 and 2 more.",
    });
  });

  test("does not announce a hole again after a correction is undone", () => {
    const birdie = saveScores({ Ann: [3] });
    const correction = saveScores({ Ann: [4] }, { history: birdie.history });

    expect(saveScores({ Ann: [3] }, { history: correction.history }).alert).toBeNull();
  });

  test("counts a scramble team's birdie once", () => {
    expect(saveScores({ Ann: [3], Bob: [3] }, { format: "scramble" }).alert?.title).toBe("Birdie for Ann & Bob");
  });
});

describe("change of leader", () => {
  const history = { birdieKeys: [], leaderId: "Ann" };

  test("announces a new sole net leader", () => {
    const { alert } = saveScores({ Ann: [4], Bob: { scores: [4], playingHandicap: 18 } }, { history });

    expect(alert).toEqual({ title: "New leader", body: "Skins · Bob moved into the lead at 1 under net." });
  });

  test("ignores a tie for the lead", () => {
    expect(saveScores({ Ann: [4], Bob: [4] }, { history }).alert).toBeNull();
  });

  test("ignores a leader who regains the lead after a tie", () => {
    const tie = saveScores({ Ann: [4], Bob: [4] }, { history });

    expect(saveScores({ Ann: [4, 4], Bob: [4, 5] }, { history: tie.history }).alert).toBeNull();
  });

  test("announces the day's first leader", () => {
    expect(saveScores({ Ann: [4], Bob: [5] }).alert?.title).toBe("New leader");
  });

  test("ignores the only player with a score", () => {
    expect(saveScores({ Ann: [4], Bob: [] }).alert).toBeNull();
  });

  test("states a stableford lead in points", () => {
    const { alert } = saveScores({ Ann: [5], Bob: [4] }, { history, format: "stableford" });

    expect(alert?.body).toBe("Skins · Bob moved into the lead at 2 points.");
  });

  test("joins a birdie and a new leader in one alert", () => {
    expect(saveScores({ Ann: [4], Bob: [3] }, { history }).alert).toEqual({
      title: "Birdie for Bob",
      body: "Skins · Hole 1, par 4. Bob moved into the lead at 1 under net.",
    });
  });
});
