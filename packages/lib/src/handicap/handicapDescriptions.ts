import type { GroupHandicap } from "../schema/groupHandicap";
import type { HandicapCard } from "../schema/personalHandicap";
import { formatCount, MINUS_SIGN } from "../text/phrases";
import type { HistoryRound } from "./handicapHistory";
import { ROUND_COUNT_TO_REPLACE_SEED } from "./handicapIndex";
import { STANDARD_SLOPE } from "./playingHandicap";
import { toTenths } from "./rounding";

/** Returns "17.0" or "−1.2". */
export function formatDifferential(differential: number): string {
  return differential.toFixed(1).replace("-", MINUS_SIGN);
}

/** Returns "(86 − 67.7) × 113 ÷ 122", with a line for each of `cards`. */
export function formatDifferentialFormula(cards: readonly HandicapCard[]): string {
  return cards
    .map(
      ({ grossStrokes, rating, slope }) => `(${grossStrokes} ${MINUS_SIGN} ${rating}) × ${STANDARD_SLOPE} ÷ ${slope}`,
    )
    .join("\n+ ");
}

/** Returns "(11.0 + 12.4) ÷ 2" for the counted `rounds`, or the differential alone when only one counts. */
export function formatIndexFormula(rounds: readonly HistoryRound[]): string {
  const terms = rounds.filter((round) => round.isCounted).map((round) => formatDifferential(round.differential));
  const total = terms.join(" + ");
  return terms.length === 1 ? total : `(${total}) ÷ ${terms.length}`;
}

/** Returns "Best 8 of the last 20 rounds". */
export function describeCountedRounds(rounds: readonly HistoryRound[]): string {
  if (rounds.length === 0) return "No rounds yet";
  if (rounds.length === 1) return "From 1 round";
  return `Best ${rounds.filter((round) => round.isCounted).length} of the last ${rounds.length} rounds`;
}

/** Returns how the latest of `rounds` moved the index, such as "Down 0.4", or null when it did not. */
export function describeIndexChange(rounds: readonly HistoryRound[]): { isLower: boolean; label: string } | null {
  const [previousRound, latestRound] = rounds.slice(-2);
  if (!previousRound || !latestRound) return null;
  const changeTenths = toTenths(latestRound.resultingIndex) - toTenths(previousRound.resultingIndex);
  if (changeTenths === 0) return null;
  const isLower = changeTenths < 0;
  return { isLower, label: `${isLower ? "Down" : "Up"} ${(Math.abs(changeTenths) / 10).toFixed(1)}` };
}

/** Returns where a group index comes from: "7 rounds" or "Seeded for 2 more rounds". */
export function describeGroupHandicap({
  isSeeded,
  roundCount,
}: Pick<GroupHandicap, "isSeeded" | "roundCount">): string {
  if (isSeeded) return `Seeded for ${formatCount(ROUND_COUNT_TO_REPLACE_SEED - roundCount, "more round")}`;
  return roundCount === 0 ? "No handicap yet" : formatCount(roundCount, "round");
}
