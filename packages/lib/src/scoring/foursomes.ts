import { LIMITS } from "../limits";
import type { Format } from "../schema/gameConfig";
import { getPlayOrder, type Hole } from "./holes";
import { getScore, groupPlayers, hasStarted, type Round, type RoundPlayer } from "./round";

export const STANDARD_FOURSOME_SIZE = 4;

export interface FoursomeProgress {
  foursome: number;
  players: [RoundPlayer, ...RoundPlayer[]];
  /** The outing's holes from the foursome's starting hole, wrapping. */
  playOrder: Hole[];
  /** Numbers of the holes scored by every active player who has started. */
  completedHoles: number[];
  /** The hole to score next; null when every hole is completed. */
  currentHole: Hole | null;
}

export function getFoursomeCapacity(format: Format): number {
  return format === "scramble" ? LIMITS.playersPerScrambleTeam : LIMITS.playersPerFoursome;
}

/** Returns the hole after the latest completed one. A skipped hole is next only once the last hole is completed. */
export function findNextHole<Item>(playOrder: readonly Item[], isCompletedByIndex: readonly boolean[]): Item | null {
  return playOrder[isCompletedByIndex.lastIndexOf(true) + 1] ?? playOrder[isCompletedByIndex.indexOf(false)] ?? null;
}

function isHoleCompleted(startedPlayers: readonly RoundPlayer[], hole: Hole, format: Format): boolean {
  // A scramble team has one score, whichever teammates it was saved to.
  if (format === "scramble") return startedPlayers.some((player) => getScore(player, hole) !== null);
  return startedPlayers.length > 0 && startedPlayers.every((player) => getScore(player, hole) !== null);
}

function computeProgress(players: [RoundPlayer, ...RoundPlayer[]], { holes, format }: Round): FoursomeProgress {
  const playOrder = getPlayOrder(holes, players[0].startHole);
  const startedPlayers = players.filter((player) => !player.isWithdrawn && hasStarted(player, holes));
  const isCompletedByIndex = playOrder.map((hole) => isHoleCompleted(startedPlayers, hole, format));
  return {
    foursome: players[0].foursome,
    players,
    playOrder,
    completedHoles: playOrder.filter((_, index) => isCompletedByIndex[index]).map((hole) => hole.number),
    currentHole: findNextHole(playOrder, isCompletedByIndex),
  };
}

/** Returns every foursome's progress, in foursome-number order. */
export function computeFoursomeProgress(round: Round): FoursomeProgress[] {
  return groupPlayers(round.players, (player) => player.foursome)
    .map((players) => computeProgress(players, round))
    .sort((first, second) => first.foursome - second.foursome);
}
