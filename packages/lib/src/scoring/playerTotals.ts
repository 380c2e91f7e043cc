import type { Hole } from "./holes";
import { getScore, type Round, type RoundPlayer } from "./round";
import { getHoleResult, getStablefordPoints, getStrokesReceived } from "./strokes";

export interface PlayerTotals {
  thru: number;
  gross: number;
  net: number;
  grossToPar: number;
  netToPar: number;
  stablefordPoints: number;
}

/** Sums the player's scores on `holes`, which are some or all of the round's. Returns null when none is scored. */
export function computePlayerTotals(
  player: RoundPlayer,
  round: Round,
  holes: readonly Hole[] = round.holes,
): PlayerTotals | null {
  const totals: PlayerTotals = { thru: 0, gross: 0, net: 0, grossToPar: 0, netToPar: 0, stablefordPoints: 0 };
  for (const hole of holes) {
    const strokesReceived = getStrokesReceived(player.playingHandicap, hole, round.holes.length);
    const result = getHoleResult(getScore(player, hole), hole, strokesReceived);
    if (!result) continue;
    totals.thru += 1;
    totals.gross += result.gross;
    totals.net += result.net;
    totals.grossToPar += result.gross - hole.par;
    totals.netToPar += result.net - hole.par;
    totals.stablefordPoints += getStablefordPoints(result.net, hole.par);
  }
  return totals.thru > 0 ? totals : null;
}
