import { groupBy, sortBy } from "es-toolkit";
import type { GameConfig, GameType } from "../schema/gameConfig";
import { STANDARD_FOURSOME_SIZE } from "../scoring/foursomes";
import type { RoundPlayer } from "../scoring/round";
import { GAME_LABELS } from "../text/labels";

const MIN_WOLF_PLAYER_COUNT = 3;

type TeamConfig = Pick<GameConfig, "format" | "game">;
type RatedPlayer = Pick<RoundPlayer, "foursome" | "playingHandicap" | "isInMoney">;
type AssignedPlayer = Pick<RoundPlayer, "foursome" | "team" | "isInMoney">;

export interface SitOut {
  foursome: number;
  /** Shown to the user. */
  message: string;
}

function isBestBall({ format, game }: TeamConfig): boolean {
  return format === "bestBall" || game?.type === "bestBall";
}

/** Returns whether the whole field plays one game, rather than each foursome its own. */
export function isFieldGame(gameType: GameType): boolean {
  return gameType === "skins" || gameType === "bestBall" || gameType === "scramble" || gameType === "stableford";
}

export function isMatchGame(gameType: GameType | undefined): boolean {
  return gameType === "nassau" || gameType === "matchPlay";
}

/** Returns whether `Entry.team` affects the outing. A scramble's team is its foursome, so it does not. */
export function hasTeams(config: TeamConfig): boolean {
  return isBestBall(config) || config.game?.type === "vegas" || isMatchGame(config.game?.type);
}

/** Returns the two teams when `players` form exactly two of equal size. */
export function findEqualTeams<Player extends Pick<RoundPlayer, "team">>(
  players: readonly Player[],
): [Player[], Player[]] | null {
  if (players.length === 0 || players.some((player) => player.team === null)) return null;
  const firstTeam = players.filter((player) => player.team === players[0]?.team);
  const secondTeam = players.filter((player) => player.team !== players[0]?.team);
  const isOneTeam = secondTeam.every((player) => player.team === secondTeam[0]?.team);
  return isOneTeam && firstTeam.length === secondTeam.length ? [firstTeam, secondTeam] : null;
}

/** `rankedPlayers` is one foursome, lowest handicap first. */
function splitFoursome(rankedPlayers: RatedPlayer[], config: TeamConfig): RatedPlayer[][] {
  const outerPlayers = [...rankedPlayers.slice(0, 1), ...rankedPlayers.slice(-1)];
  const outerAndMiddle = [outerPlayers, rankedPlayers.slice(1, -1)];
  if (!isBestBall(config)) return rankedPlayers.length === STANDARD_FOURSOME_SIZE ? outerAndMiddle : [];
  if (rankedPlayers.length >= STANDARD_FOURSOME_SIZE) return outerAndMiddle;
  return rankedPlayers.length === 3 ? [rankedPlayers.slice(0, 1), rankedPlayers.slice(1)] : [rankedPlayers];
}

/**
 * Returns a team number or null for each of `players`: the lowest and highest handicaps of a foursome against the
 * middle two. Foursome n has teams 2n − 1 and 2n, so numbers are unique across the field.
 */
export function proposeTeams(players: readonly RatedPlayer[], config: TeamConfig): (number | null)[] {
  const teamPlayers = players.filter((player) => player.isInMoney || config.format === "bestBall");
  // A field of two would form one team with no opponent.
  if (!hasTeams(config) || teamPlayers.length <= 2) return players.map(() => null);

  const teamByPlayer = new Map<RatedPlayer, number>();
  for (const foursomePlayers of Object.values(groupBy(teamPlayers, (player) => player.foursome))) {
    splitFoursome(sortBy(foursomePlayers, ["playingHandicap"]), config).forEach((team, teamIndex) => {
      for (const player of team) teamByPlayer.set(player, 2 * player.foursome - 1 + teamIndex);
    });
  }
  return players.map((player) => teamByPlayer.get(player) ?? null);
}

function findUnmetRequirement(gameType: GameType, players: readonly AssignedPlayer[]): string | null {
  if (gameType === "vegas") return findEqualTeams(players)?.[0].length === 2 ? null : "two teams of two";
  if (gameType === "wolf") return players.length >= MIN_WOLF_PLAYER_COUNT ? null : "at least three players";
  return players.length >= 2 ? null : "at least two players";
}

export function canPlayGame(gameType: GameType, players: readonly AssignedPlayer[]): boolean {
  return findUnmetRequirement(gameType, players) === null;
}

/** Returns the foursomes that cannot play the outing's money game, in foursome order. */
export function findSitOuts(players: readonly AssignedPlayer[], { game }: Pick<GameConfig, "game">): SitOut[] {
  if (!game || isFieldGame(game.type)) return [];
  return Object.entries(groupBy(players, (player) => player.foursome)).flatMap(([foursome, foursomePlayers]) => {
    const moneyPlayers = foursomePlayers.filter((player) => player.isInMoney);
    const requirement = findUnmetRequirement(game.type, moneyPlayers);
    if (requirement === null) return [];
    const message = `${GAME_LABELS[game.type]} needs ${requirement} in the money, so foursome ${foursome} sits it out.`;
    return { foursome: Number(foursome), message };
  });
}
