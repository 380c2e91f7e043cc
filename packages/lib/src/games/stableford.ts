import { sumBy } from "es-toolkit";
import type { Game } from "../schema/gameConfig";
import { getStablefordPoints } from "../scoring/strokes";
import { formatCount } from "../text/phrases";
import { type Contest, getNet, mapHoles } from "./contest";
import type { GameResult } from "./gameResult";
import { awardPot } from "./pot";

/** The most net stableford points takes the pot. */
export function computeStableford(contest: Contest, { stakeCents }: Game): GameResult {
  const sides = contest.players.map((player) => {
    const values = mapHoles(contest, (hole) => {
      const net = getNet(player, hole, contest);
      return net === null ? null : getStablefordPoints(net, hole.par);
    });
    const totalPoints = sumBy(values, (points) => points ?? 0);
    return { players: [player], values, rankingValue: -totalPoints, totalText: formatCount(totalPoints, "pt") };
  });
  return awardPot(contest, sides, { stakeCents, rowName: "Points", caption: "Points on each hole, after strokes." });
}
