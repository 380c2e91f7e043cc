import { describe, expect, test } from "vitest";
import { type GameConfig, type GameType, gameSchema } from "../schema/gameConfig";
import type { RoundPlayer } from "../scoring/round";
import { buildRound } from "../testing/buildRound";
import { findSitOuts, proposeTeams } from "./teams";

function buildConfig(type: GameType): GameConfig {
  return { format: "strokePlay", game: gameSchema.parse({ type, stakeCents: 100 }), junk: [] };
}

function buildFoursome(playingHandicaps: number[], foursome = 1): readonly RoundPlayer[] {
  const players = playingHandicaps.map((playingHandicap, index) => [`player${index}`, { playingHandicap, foursome }]);
  return buildRound(Object.fromEntries(players)).players;
}

describe("proposeTeams", () => {
  test("puts the lowest and highest handicaps against the middle two", () => {
    expect(proposeTeams(buildFoursome([12, 20, 3, 9]), buildConfig("vegas"))).toEqual([2, 1, 1, 2]);
  });

  test("numbers teams across the field", () => {
    expect(proposeTeams(buildFoursome([1, 2, 3, 4], 3), buildConfig("nassau"))).toEqual([5, 6, 6, 5]);
  });

  test("leaves a threesome without teams in a match", () => {
    expect(proposeTeams(buildFoursome([1, 2, 3]), buildConfig("matchPlay"))).toEqual([null, null, null]);
  });

  test("puts a threesome's lowest handicap alone in best ball", () => {
    expect(proposeTeams(buildFoursome([9, 2, 14]), buildConfig("bestBall"))).toEqual([2, 1, 2]);
  });

  test("proposes none for an individual game", () => {
    expect(proposeTeams(buildFoursome([1, 2, 3, 4]), buildConfig("skins"))).toEqual([null, null, null, null]);
  });
});

describe("findSitOuts", () => {
  test("tells a threesome that it cannot play vegas", () => {
    expect(findSitOuts(buildFoursome([1, 2, 3], 2), buildConfig("vegas"))).toEqual([
      { foursome: 2, message: "Vegas needs two teams of two in the money, so foursome 2 sits it out." },
    ]);
  });

  test("does not count a player who is out of the money", () => {
    const { players } = buildRound({ ann: {}, bob: {}, cy: { isInMoney: false } });

    expect(findSitOuts(players, buildConfig("wolf"))).toMatchObject([{ foursome: 1 }]);
  });

  test("lets a foursome of one play a field game", () => {
    expect(findSitOuts(buildFoursome([1]), buildConfig("skins"))).toEqual([]);
  });
});
