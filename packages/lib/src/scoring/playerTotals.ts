import { sumBy } from "es-toolkit";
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
  const results = holes.flatMap((hole) => {
    const result = getHoleResult(
      getScore(player, hole),
      hole,
      getStrokesReceived(player.playingHandicap, hole, round.holes.length),
    );
    return result ? { ...result, par: hole.par } : [];
  });
  if (results.length === 0) return null;
  const gross = sumBy(results, (result) => result.gross);
  const net = sumBy(results, (result) => result.net);
  const par = sumBy(results, (result) => result.par);
  return {
    thru: results.length,
    gross,
    net,
    grossToPar: gross - par,
    netToPar: net - par,
    stablefordPoints: sumBy(results, (result) => getStablefordPoints(result.net, result.par)),
  };
}
