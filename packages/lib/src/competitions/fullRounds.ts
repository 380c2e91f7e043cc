import type { PlayerResult } from "../schema/outingResult";

/** Returns the most holes that a player who did not withdraw scored in one outing's `rounds`. */
export function getFullHoleCount(rounds: readonly PlayerResult[]): number {
  return rounds.reduce((maxCount, round) => (round.isWithdrawn ? maxCount : Math.max(maxCount, round.thru)), 0);
}

export function isFullRound({ isWithdrawn, thru }: PlayerResult, fullHoleCount: number): boolean {
  return !isWithdrawn && thru === fullHoleCount;
}

/** Returns the rounds of a finished outing whose players did not withdraw and scored as many holes as anyone else. */
export function selectFullRounds(rounds: readonly PlayerResult[]): PlayerResult[] {
  const fullHoleCount = getFullHoleCount(rounds);
  return rounds.filter((round) => isFullRound(round, fullHoleCount));
}
