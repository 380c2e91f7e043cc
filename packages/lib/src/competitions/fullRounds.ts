import type { PlayerResult } from "../schema/outingResult";

/** Returns the rounds of a finished outing whose players did not withdraw and scored as many holes as anyone else. */
export function selectFullRounds(rounds: readonly PlayerResult[]): PlayerResult[] {
  const activeRounds = rounds.filter((round) => !round.isWithdrawn);
  const fullHoleCount = Math.max(...activeRounds.map((round) => round.thru));
  return activeRounds.filter((round) => round.thru === fullHoleCount);
}
