import type { Game } from "../schema/gameConfig";
import type { Hole } from "../scoring/holes";
import { getScore, groupPlayers, type RoundPlayer } from "../scoring/round";
import { type Contest, getNet, mapHoles } from "./contest";
import type { GameResult } from "./gameResult";
import { awardPot, createNetSide } from "./pot";

/** A withdrawn player picks up each hole that anyone in the field posts, which must not score it for their partner. */
function isWaitingForActivePlayer(team: readonly RoundPlayer[], hole: Hole): boolean {
  return (
    team.every((player) => player.isWithdrawn || getScore(player, hole) === null) &&
    team.some((player) => !player.isWithdrawn)
  );
}

/** Unlike `findLowNet`, this counts a pickup's number. */
function findBestNet(team: readonly RoundPlayer[], hole: Hole, contest: Contest): number | null {
  if (isWaitingForActivePlayer(team, hole)) return null;
  let bestNet: number | null = null;
  for (const player of team) {
    const net = getNet(player, hole, contest);
    if (net !== null && (bestNet === null || net < bestNet)) bestNet = net;
  }
  return bestNet;
}

/** The team with the lowest sum of best nets takes the pot. A player with no team competes alone. */
export function computeBestBall(contest: Contest, { stakeCents }: Game): GameResult {
  const sides = groupPlayers(contest.players, (player) => player.team ?? player.entryId).map((team) => {
    const bestNets = mapHoles(contest, (hole) => findBestNet(team, hole, contest));
    return createNetSide(team, bestNets, contest);
  });
  return awardPot(contest, sides, { stakeCents, rowName: "Net", caption: "The team's best net score on each hole." });
}
