import { sortBy, sumBy } from "es-toolkit";
import type { HandicapCard } from "../schema/personalHandicap";
import { STANDARD_SLOPE } from "./playingHandicap";
import { divideAndRound } from "./rounding";

export interface HandicapRound {
  /** The outing and date of the card that completed the round. */
  outingId: string;
  date: string;
  /** One card of eighteen holes, or two of nine. */
  cards: HandicapCard[];
  differential: number;
}

/** Returns `(gross − rating) × 113 / slope` summed over `cards`, computed exactly and rounded once to a tenth. */
export function computeDifferential(cards: readonly Pick<HandicapCard, "grossStrokes" | "rating" | "slope">[]): number {
  const commonDenominator = cards.reduce((product, card) => product * card.slope, 1);
  const numerator = sumBy(cards, ({ grossStrokes, rating, slope }) => {
    // Hundredths, because half of a rating can have two decimals.
    const overRatingHundredths = grossStrokes * 100 - Math.round(rating * 100);
    return overRatingHundredths * STANDARD_SLOPE * (commonDenominator / slope);
  });
  return divideAndRound(numerator, 10 * commonDenominator) / 10;
}

function createHandicapRound(lastCard: HandicapCard, earlierCards: readonly HandicapCard[] = []): HandicapRound {
  const cards = [...earlierCards, lastCard];
  return { outingId: lastCard.outingId, date: lastCard.date, cards, differential: computeDifferential(cards) };
}

/** Returns the rounds in `cards`, oldest first. Nines pair up in date order, which can leave the latest unpaired. */
export function combineCards(cards: readonly HandicapCard[]): {
  rounds: HandicapRound[];
  unpairedNine: HandicapCard | null;
} {
  const rounds: HandicapRound[] = [];
  let unpairedNine: HandicapCard | null = null;
  for (const card of sortBy(cards, ["date", "outingCreatedAt", "outingId"])) {
    if (card.holeRange === "all") {
      rounds.push(createHandicapRound(card));
    } else if (unpairedNine) {
      rounds.push(createHandicapRound(card, [unpairedNine]));
      unpairedNine = null;
    } else {
      unpairedNine = card;
    }
  }
  return { rounds, unpairedNine };
}
