import { findResult } from "@turncard/lib/games/money";
import { findSitOuts } from "@turncard/lib/games/teams";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { formatJunkBet } from "@turncard/lib/text/labels";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";

/** Returns `requestedFoursome`, the user's own or, for someone who is not playing, the first. */
export function findShownFoursome(
  { foursomes, ownEntry }: OutingState,
  requestedFoursome?: number,
): FoursomeProgress | undefined {
  return foursomes.find(({ foursome }) => foursome === (requestedFoursome ?? ownEntry?.foursome)) ?? foursomes[0];
}

export function describeGameStatus(state: OutingState, money: MoneyState | undefined): string {
  const { outing, phase } = state;
  const foursome = findShownFoursome(state);
  const result = money && findResult(money.gameResults, foursome?.foursome);
  if (result) return joinDetails(result.status, result.statusDetail);
  // A foursome of one is still waiting for the others to join.
  const isSittingOut = foursome && foursome.players.length > 1 && findSitOuts(foursome.players, outing).length > 0;
  if (isSittingOut) return `Foursome ${foursome.foursome} sits this one out`;
  return phase === "final" ? "Not played" : "Up for grabs";
}

/** Lists the bets until some junk is earned. */
export function describeJunkStatus(state: OutingState, money: MoneyState | undefined): string {
  const result = money && findResult(money.junkResults, findShownFoursome(state)?.foursome);
  return result?.status || joinDetails(...state.outing.junk.map(formatJunkBet));
}

/** Names what scorers record besides scores. Null when the outing has neither junk nor wolf. */
export function getRecordsLabel({ game, junk }: OutingState["outing"]): string | null {
  if (game?.type === "wolf") return junk.length > 0 ? "Wolf picks and junk" : "Wolf picks";
  return junk.length > 0 ? "Junk" : null;
}
