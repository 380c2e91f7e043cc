import { clamp, sortBy, sumBy } from "es-toolkit";
import { MAX_HANDICAP_INDEX, MIN_HANDICAP_INDEX } from "../schema/entry";
import type { GroupHandicap } from "../schema/groupHandicap";
import { divideAndRound, toTenths } from "./rounding";

export const RECENT_ROUND_COUNT = 20;
export const ROUND_COUNT_TO_REPLACE_SEED = 3;
const BEST_ROUND_COUNT = 8;

interface RatedRound {
  differential: number;
}

/** Returns the best 8 of the latest 20 of `rounds` (oldest first), or the best half of fewer. Ties favour the newer. */
export function selectCountedRounds<Round extends RatedRound>(rounds: readonly Round[]): Round[] {
  const recentRounds = rounds.slice(-RECENT_ROUND_COUNT).reverse();
  const bestHalfCount = Math.max(1, Math.floor(recentRounds.length / 2));
  const countedRoundCount = recentRounds.length === RECENT_ROUND_COUNT ? BEST_ROUND_COUNT : bestHalfCount;
  return sortBy(recentRounds, ["differential"]).slice(0, countedRoundCount);
}

/** Returns the average of the counted differentials, or null without a round. `rounds` is oldest first. */
export function computeHandicapIndex(rounds: readonly RatedRound[]): number | null {
  const countedRounds = selectCountedRounds(rounds);
  if (countedRounds.length === 0) return null;
  const totalTenths = sumBy(countedRounds, (round) => toTenths(round.differential));
  return clamp(divideAndRound(totalTenths, countedRounds.length) / 10, MIN_HANDICAP_INDEX, MAX_HANDICAP_INDEX);
}

export function isSeedApplicable(roundCount: number): boolean {
  return roundCount < ROUND_COUNT_TO_REPLACE_SEED;
}

export function computeGroupHandicap(
  rounds: readonly RatedRound[],
  seedIndex: number | null,
): Pick<GroupHandicap, "index" | "seedIndex" | "isSeeded" | "roundCount"> {
  const isSeeded = seedIndex !== null && isSeedApplicable(rounds.length);
  return { index: isSeeded ? seedIndex : computeHandicapIndex(rounds), seedIndex, isSeeded, roundCount: rounds.length };
}
