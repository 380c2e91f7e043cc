import { expect, test } from "vitest";
import { buildFoursomes } from "../testing/buildRosterPlayers";
import { proposeMissingTeams } from "./rosterTeams";

function proposeBestBallTeams(teams: readonly (number | null)[]): (number | null)[] | undefined {
  const players = buildFoursomes(4, 4).map((player, index) => ({
    ...player,
    team: teams[index] ?? null,
    storedPlayingHandicap: index,
  }));
  return proposeMissingTeams(players, { format: "bestBall", game: null })?.map((player) => player.team);
}

test("changes only the foursome of a player with no team", () => {
  expect(proposeBestBallTeams([1, 1, 2, 2, 3, 3, 4, null])).toEqual([1, 1, 2, 2, 3, 4, 4, 3]);
});

test("proposes nothing when everyone has a team", () => {
  expect(proposeBestBallTeams([1, 1, 2, 2, 3, 3, 4, 4])).toBeUndefined();
});
