import { hasMoney } from "../games/money";
import type { Outing } from "../schema/outing";
import { formatList } from "../text/names";
import { formatCount } from "../text/phrases";
import type { CardProgress } from "./cardProgress";

/** A card with no scores is a warning too, because it is often a paper card that has not been scanned yet. */
export function describeFinishReadiness(cards: readonly Pick<CardProgress, "status">[]): string {
  const emptyCount = cards.filter(({ status }) => status === "notStarted").length;
  const incompleteCount = cards.filter(({ status }) => status === "incomplete").length;
  if (emptyCount === cards.length) return "Nobody has a score yet";
  if (emptyCount + incompleteCount === 0) return "Ready to finish";
  return `${formatCount(emptyCount + incompleteCount, "card is", "cards are")} missing scores`;
}

/** A rain finish leaves no complete round, so it updates no handicap. */
export function describeFinishEffects(
  outing: Pick<Outing, "format" | "game" | "junk" | "isSim" | "tripId">,
  { isRainFinish = false } = {},
): string {
  const effects = ["locks the scores"];
  if (hasMoney(outing)) {
    effects.push(outing.tripId === null ? "works out who pays whom" : "adds the day's money to the trip's");
  }
  if (outing.format !== "scramble" && !isRainFinish) {
    effects.push(outing.isSim ? "updates Sim handicaps" : "updates handicaps");
  }
  return `Finishing ${formatList(effects)}.`;
}
