import type { PlayerResult } from "../schema/outingResult";

export interface MarkedRound extends PlayerResult {
  isFullRound: boolean;
}

/** Marks the players who did not withdraw and scored as many holes as anyone else in their finished outing. */
export function markFullRounds(players: readonly PlayerResult[]): MarkedRound[] {
  const fullHoleCount = Math.max(...players.filter((player) => !player.isWithdrawn).map((player) => player.thru));
  return players.map((player) => ({ ...player, isFullRound: !player.isWithdrawn && player.thru === fullHoleCount }));
}
