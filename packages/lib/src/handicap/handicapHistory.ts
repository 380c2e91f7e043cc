import type { HandicapCard } from "../schema/personalHandicap";
import { computeHandicapIndex, RECENT_ROUND_COUNT, selectCountedRounds } from "./handicapIndex";
import { combineCards, type HandicapRound } from "./handicapRounds";

export interface HistoryRound extends HandicapRound {
  /** True when the round is one of those averaged for the current index. */
  isCounted: boolean;
  /** The index once this round was played. */
  resultingIndex: number;
}

export interface HandicapHistory {
  index: number | null;
  /** The latest 20 rounds, oldest first. */
  rounds: HistoryRound[];
  unpairedNine: HandicapCard | null;
}

export function computeHandicapHistory(cards: readonly HandicapCard[]): HandicapHistory {
  const { rounds, unpairedNine } = combineCards(cards);
  const countedRounds = selectCountedRounds(rounds);
  const historyRounds = rounds.map((round, roundIndex) => ({
    ...round,
    isCounted: countedRounds.includes(round),
    resultingIndex: computeHandicapIndex(rounds.slice(0, roundIndex + 1)) ?? round.differential,
  }));
  return { index: computeHandicapIndex(rounds), rounds: historyRounds.slice(-RECENT_ROUND_COUNT), unpairedNine };
}

/**
 * Returns the cards that a history depends on: those of the 20 rounds shown and of the 20 before them, which set the
 * oldest `resultingIndex`. Nines are dropped in pairs, so the remaining ones keep their partners.
 */
export function selectHistoryCards(cards: readonly HandicapCard[]): HandicapCard[] {
  const { rounds, unpairedNine } = combineCards(cards);
  const pairedCards = rounds.slice(-2 * RECENT_ROUND_COUNT).flatMap((round) => round.cards);
  return unpairedNine ? [...pairedCards, unpairedNine] : pairedCards;
}
