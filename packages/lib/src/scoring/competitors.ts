import { formatTeamName } from "../text/names";
import { createNameShortener, type NameShortener } from "../text/shortNames";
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

function getTeamName(players: readonly RoundPlayer[], shortenName: NameShortener): string {
  return formatTeamName(players.map(({ name }) => (players.length === 1 ? name : shortenName(name))));
}

/** A save goes to the active teammates only, so a withdrawn player's scores can be stale. */
function getCountedPlayers(scrambleTeam: Team): readonly RoundPlayer[] {
  const activePlayers = scrambleTeam.filter((player) => !player.isWithdrawn);
  return activePlayers.length > 0 ? activePlayers : scrambleTeam;
}

/** Returns a scramble team as one player with the team's name, handicap and scores. */
export function mergeScrambleTeam(team: Team): RoundPlayer {
  const countedPlayers = getCountedPlayers(team);
  return {
    ...team[0],
    name: getTeamName(countedPlayers, createNameShortener(team.map((player) => player.name))),
    playingHandicap: computeScrambleHandicap(team.map((player) => player.playingHandicap)),
    isWithdrawn: team.every((player) => player.isWithdrawn),
    scores: team[0].scores.map(
      (_, index) => countedPlayers.find((player) => player.scores[index] !== null)?.scores[index] ?? null,
    ),
  };
}

function createPlayerCompetitor(player: RoundPlayer): Competitor {
  const { entryId, name, playingHandicap, isWithdrawn } = player;
  return { id: entryId, name, entryIds: [entryId], playingHandicap, isWithdrawn, players: [player] };
}

function createScrambleCompetitor(team: Team, shortenName: NameShortener): Competitor {
  return {
    ...createPlayerCompetitor(mergeScrambleTeam(team)),
    id: `foursome-${team[0].foursome}`,
    name: getTeamName(getCountedPlayers(team), shortenName),
    entryIds: team.map((player) => player.entryId),
  };
}

function createBestBallCompetitor(team: Team, shortenName: NameShortener): Competitor {
  if (team[0].team === null) return createPlayerCompetitor(team[0]);
  return {
    id: `team-${team[0].team}`,
    name: getTeamName(team, shortenName),
    entryIds: team.map((player) => player.entryId),
    playingHandicap: null,
    isWithdrawn: team.every((player) => player.isWithdrawn),
    players: team,
  };
}

/** Returns the leaderboard's competitors for `round.format`. A best-ball player with no team competes alone. */
export function getCompetitors({ format, players }: Round): Competitor[] {
  if (format !== "scramble" && format !== "bestBall") return players.map(createPlayerCompetitor);
  // Names are shortened against the whole field, so that two teams of different players never share one.
  const shortenName = createNameShortener(players.map((player) => player.name));
  if (format === "scramble") {
    return groupPlayers(players, (player) => player.foursome).map((team) =>
      createScrambleCompetitor(team, shortenName),
    );
  }
  const teams = groupPlayers(players, (player) => player.team ?? player.entryId);
  return teams.map((team) => createBestBallCompetitor(team, shortenName));
}
