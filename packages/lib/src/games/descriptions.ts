import type { Format, Game, GameType, JunkBet, JunkType } from "../schema/gameConfig";
import { formatMoney } from "../text/money";

export const FORMAT_SUMMARIES: Record<Format, string> = {
  strokePlay: "Count every stroke. Lowest total wins.",
  stableford: "Points on every hole. Most points wins.",
  bestBall: "Play your own ball. Your team counts its best.",
  scramble: "Everyone hits, then plays from the best shot.",
};

export const GAME_SUMMARIES: Record<GameType, string> = {
  skins: "Win a hole outright. Ties carry over.",
  nassau: "Three bets: the front, the back and all 18.",
  matchPlay: "Win more holes than your opponent.",
  bestBall: "The lowest best ball takes the pot.",
  scramble: "The lowest team net takes the pot.",
  stableford: "The most points takes the pot.",
  wolf: "Pick a partner on the tee, or go it alone.",
  vegas: "Your 4 and a partner's 5 make 45.",
  rabbit: "Win a hole to catch it, then hang on.",
};

export const JUNK_SUMMARIES: Record<JunkType, string> = {
  greenie: "Closest to the pin on a par 3, then par or better.",
  sandie: "Par or better after being in a bunker.",
  barkie: "Par or better after hitting a tree.",
  snake: "The last player to three-putt pays.",
};

/** Returns the sentence that says who pays what in `game`. */
export function describeGameStake({ type, stakeCents, payout, pressRule }: Game): string {
  const stake = formatMoney(stakeCents);
  switch (type) {
    case "skins":
      return payout === "pot"
        ? `Everyone puts in ${stake}, and the pot is split by skins won.`
        : `Every other player pays ${stake} to the winner of each skin.`;
    case "nassau":
      return `Each loser pays ${stake} and each winner gets ${stake}, on every ${pressRule === "auto" ? "bet and press" : "bet"}.`;
    case "matchPlay":
      return `Each loser of a match pays ${stake}, and each winner gets ${stake}.`;
    case "bestBall":
    case "scramble":
      return `Everyone puts in ${stake}, and the best team splits the pot.`;
    case "stableford":
      return `Everyone puts in ${stake}, and the most points takes the pot.`;
    case "wolf":
      return `Each loser of a hole pays each winner ${stake}: double for a lone wolf, triple for a blind one.`;
    case "vegas":
      return `Each loser pays ${stake} a point, and each winner gets ${stake} a point.`;
    case "rabbit":
      return `Every other player in the foursome pays ${stake} to whoever holds the rabbit after each nine.`;
  }
}

export function describeJunkValue({ type, valueCents }: JunkBet): string {
  const value = formatMoney(valueCents);
  return type === "snake"
    ? `Whoever ends up with the snake pays ${value} to everyone else in the foursome.`
    : `Everyone else in the foursome pays ${value} for each ${type}.`;
}
