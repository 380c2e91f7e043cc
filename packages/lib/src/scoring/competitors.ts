import { getFirstName } from "../text/names";
import type { Hole } from "./holes";
import { getPlayerResults, groupPlayers, type Round, type RoundPlayer } from "./round";
import { computeScrambleHandicap } from "./strokes";

export interface CountedStrokes {
  gross: number;
  net: number;
}

/** What one leaderboard row ranks: a player, or a team in a team format. */
export interface Competitor {
  id: string;
  name: string;
  entryIds: string[];
  foursome: number;
  startHole: number;
  /** Null for a best-ball team, whose players keep their own strokes. */
  playingHandicap: number | null;
  isWithdrawn: boolean;
  /** Parallel to `Round.holes`. */
  results: (CountedStrokes | null)[];
}

type Team = readonly [RoundPlayer, ...RoundPlayer[]];

function getTeamName(players: readonly RoundPlayer[]): string {
  if (players.length === 1) return players[0]?.name ?? "";
  return players.map((player) => getFirstName(player.name)).join(players.length === 2 ? " & " : ", ");
}

/** Returns a scramble team as one player with the team's name, handicap and scores. */
export function mergeScrambleTeam(team: Team): RoundPlayer {
  const activePlayers = team.filter((player) => !player.isWithdrawn);
  // A save goes to the active teammates only, so a withdrawn player's scores can be stale.
  const countedPlayers = activePlayers.length > 0 ? activePlayers : team;
  return {
    ...team[0],
    name: getTeamName(countedPlayers),
    playingHandicap: computeScrambleHandicap(team.map((player) => player.playingHandicap)),
    isWithdrawn: activePlayers.length === 0,
    scores: team[0].scores.map(
      (_, index) => countedPlayers.find((player) => player.scores[index] !== null)?.scores[index] ?? null,
    ),
  };
}

function createPlayerCompetitor(player: RoundPlayer, holes: readonly Hole[]): Competitor {
  return {
    id: player.entryId,
    name: player.name,
    entryIds: [player.entryId],
    foursome: player.foursome,
    startHole: player.startHole,
    playingHandicap: player.playingHandicap,
    isWithdrawn: player.isWithdrawn,
    results: getPlayerResults(player, holes),
  };
}

function createScrambleCompetitor(team: Team, holes: readonly Hole[]): Competitor {
  return {
    ...createPlayerCompetitor(mergeScrambleTeam(team), holes),
    id: `foursome-${team[0].foursome}`,
    entryIds: team.map((player) => player.entryId),
  };
}

function getBestBall(first: CountedStrokes | null, second: CountedStrokes | null): CountedStrokes | null {
  if (!first || !second) return first ?? second;
  return { gross: Math.min(first.gross, second.gross), net: Math.min(first.net, second.net) };
}

function createBestBallCompetitor(team: Team, holes: readonly Hole[]): Competitor {
  if (team[0].team === null) return createPlayerCompetitor(team[0], holes);
  const resultsByPlayer = team.map((player) => getPlayerResults(player, holes));
  return {
    id: `team-${team[0].team}`,
    name: getTeamName(team),
    entryIds: team.map((player) => player.entryId),
    foursome: team[0].foursome,
    startHole: team[0].startHole,
    playingHandicap: null,
    isWithdrawn: team.every((player) => player.isWithdrawn),
    results: holes.map((_, index) =>
      resultsByPlayer.reduce<CountedStrokes | null>((best, results) => getBestBall(best, results[index] ?? null), null),
    ),
  };
}

/** Returns the leaderboard's competitors for `round.format`. A best-ball player with no team competes alone. */
export function getCompetitors({ format, players, holes }: Round): Competitor[] {
  if (format === "scramble") {
    return groupPlayers(players, (player) => player.foursome).map((team) => createScrambleCompetitor(team, holes));
  }
  if (format === "bestBall") {
    const teams = groupPlayers(players, (player) => player.team ?? player.entryId);
    return teams.map((team) => createBestBallCompetitor(team, holes));
  }
  return players.map((player) => createPlayerCompetitor(player, holes));
}
