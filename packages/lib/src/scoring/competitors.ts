import { getFirstName } from "../text/names";
import { groupPlayers, type Round, type RoundPlayer } from "./round";
import { computeScrambleHandicap } from "./strokes";

type Team = readonly [RoundPlayer, ...RoundPlayer[]];

/** What one leaderboard row ranks: a player, or a team in a team format. */
export interface Competitor {
  id: string;
  name: string;
  entryIds: string[];
  /** Null for a best-ball team, whose players keep their own strokes. */
  playingHandicap: number | null;
  isWithdrawn: boolean;
  /** The lowest of their scores counts on each hole. A scramble team is one merged player. */
  players: Team;
}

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

function createPlayerCompetitor(player: RoundPlayer): Competitor {
  const { entryId, name, playingHandicap, isWithdrawn } = player;
  return { id: entryId, name, entryIds: [entryId], playingHandicap, isWithdrawn, players: [player] };
}

function createScrambleCompetitor(team: Team): Competitor {
  return {
    ...createPlayerCompetitor(mergeScrambleTeam(team)),
    id: `foursome-${team[0].foursome}`,
    entryIds: team.map((player) => player.entryId),
  };
}

function createBestBallCompetitor(team: Team): Competitor {
  if (team[0].team === null) return createPlayerCompetitor(team[0]);
  return {
    id: `team-${team[0].team}`,
    name: getTeamName(team),
    entryIds: team.map((player) => player.entryId),
    playingHandicap: null,
    isWithdrawn: team.every((player) => player.isWithdrawn),
    players: team,
  };
}

/** Returns the leaderboard's competitors for `round.format`. A best-ball player with no team competes alone. */
export function getCompetitors({ format, players }: Round): Competitor[] {
  if (format === "scramble") return groupPlayers(players, (player) => player.foursome).map(createScrambleCompetitor);
  if (format === "bestBall") {
    return groupPlayers(players, (player) => player.team ?? player.entryId).map(createBestBallCompetitor);
  }
  return players.map(createPlayerCompetitor);
}
