import { hasTeams, isMatchGame, proposeTeams } from "../games/teams";
import type { GameConfig } from "../schema/gameConfig";
import type { RosterPlayer } from "./rosterPlayer";

type TeamConfig = Pick<GameConfig, "format" | "game">;

/** Returns "A" or "B": foursome n has teams 2n − 1 and 2n. */
export function getTeamLetter(team: number): string {
  return team % 2 === 1 ? "A" : "B";
}

export function listFoursomeTeams(foursome: number): number[] {
  return [2 * foursome - 1, 2 * foursome];
}

/** A match can be played without teams, as every player against every other. */
export function areTeamsRequired(config: TeamConfig): boolean {
  return hasTeams(config) && (config.format === "bestBall" || !isMatchGame(config.game?.type));
}

/** Proposes teams for each foursome with a player who needs one. Returns null when there is no such player. */
export function proposeMissingTeams(
  players: readonly RosterPlayer[],
  config: TeamConfig,
  getPlayingHandicap: (player: RosterPlayer) => number = (player) => player.storedPlayingHandicap ?? 0,
): RosterPlayer[] | null {
  const teams = proposeTeams(
    players.map((player) => ({ ...player, playingHandicap: getPlayingHandicap(player) })),
    config,
  );
  const foursomes = new Set(
    players.filter((player, index) => player.team === null && teams[index] !== null).map((player) => player.foursome),
  );
  if (foursomes.size === 0) return null;
  return players.map((player, index) =>
    foursomes.has(player.foursome) ? { ...player, team: teams[index] ?? null } : player,
  );
}
