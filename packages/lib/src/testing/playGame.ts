import { type GameResult, sumBalanceItems } from "../games/gameResult";
import { computeMoney, findResult } from "../games/money";
import { type Game, gameSchema } from "../schema/gameConfig";
import type { WolfPick } from "../schema/wolfPick";
import type { Round } from "../scoring/round";
import { joinDetails } from "../text/phrases";

export interface GameOutcome extends Pick<GameResult, "status" | "lines"> {
  /** Cents by entry id, for every player. */
  balances: Record<string, number>;
}

export function toOutcome({ players }: Round, result: GameResult | undefined): GameOutcome {
  const { status, statusDetail, lines = [], balanceItems = [] } = result ?? {};
  const centsByEntryId = sumBalanceItems(balanceItems);
  const balances = Object.fromEntries(players.map(({ entryId }) => [entryId, centsByEntryId.get(entryId) ?? 0]));
  return { status: joinDetails(status, statusDetail), lines, balances };
}

/** Plays `game`, at $1 unless it names a stake, and returns the field's or foursome 1's outcome. */
export function playGame(
  round: Round,
  game: Pick<Game, "type"> & Partial<Game>,
  wolfPicks: WolfPick[] = [],
): GameOutcome {
  const config = { game: gameSchema.parse({ stakeCents: 100, ...game }), junk: [] };
  return toOutcome(round, findResult(computeMoney(round, config, { junkEvents: [], wolfPicks }).gameResults, 1));
}
