import type { PlayerResult } from "../schema/outingResult";

/** Marks the players who did not withdraw and scored as many holes as anyone else in their finished outing. */
export function markFullRounds(players: readonly PlayerResult[]): (PlayerResult & { isFullRound: boolean })[] {
  const fullHoleCount = Math.max(...players.filter((player) => !player.isWithdrawn).map((player) => player.thru));
  return players.map((player) => ({ ...player, isFullRound: !player.isWithdrawn && player.thru === fullHoleCount }));
}
