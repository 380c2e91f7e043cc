import { minBy } from "es-toolkit";
import type { Game } from "../schema/gameConfig";
import type { WolfPick } from "../schema/wolfPick";
import type { FoursomeProgress } from "../scoring/foursomes";
import type { Hole } from "../scoring/holes";
import { hasStarted, type Round, type RoundPlayer } from "../scoring/round";
import { type Contest, createFoursomeContests, findLowNet, formatNet, isHoleDecided, joinNames } from "./contest";
import {
  collectFromOthers,
  createHoleLine,
  describeMoneyLeader,
  type GameResult,
  type HoleLine,
  itemizeHoleLines,
  sumBalanceItems,
} from "./gameResult";
import { canPlayGame } from "./teams";

export const LONE_WOLF_MULTIPLIER = 2;
export const BLIND_WOLF_MULTIPLIER = 3;

interface WolfSide {
  players: RoundPlayer[];
  multiplier: number;
  description: string;
}

/** Returns undefined when `hole` has no pick, or its pick names a player who is not in `contest`. */
function findWolfSide(contest: Contest, hole: Hole, wolfPicks: readonly WolfPick[]): WolfSide | undefined {
  const pick = wolfPicks.find(
    (wolfPick) => wolfPick.foursome === contest.foursome && wolfPick.hole === hole.number,
  )?.pick;
  const wolf = contest.players.find((player) => player.entryId === pick?.wolfEntryId);
  if (!pick || !wolf) return undefined;
  if (pick.partnerEntryId === null) {
    const multiplier = pick.isBlind ? BLIND_WOLF_MULTIPLIER : LONE_WOLF_MULTIPLIER;
    const description = `${wolf.name} went ${pick.isBlind ? "blind" : "lone"} ×${multiplier}`;
    return { players: [wolf], multiplier, description };
  }
  const partner = contest.players.find((player) => player.entryId === pick.partnerEntryId);
  return partner && { players: [wolf, partner], multiplier: 1, description: `${wolf.name} took ${partner.name}` };
}

function createWolfLine(contest: Contest, hole: Hole, wolfSide: WolfSide | undefined, stakeCents: number): HoleLine {
  if (!wolfSide) return createHoleLine(hole, { title: "No pick", detail: "A hole with no pick pays nothing" });
  const opponents = contest.players.filter((player) => !wolfSide.players.includes(player));
  const wolfNet = findLowNet(wolfSide.players, hole, contest).net;
  const opponentNet = findLowNet(opponents, hole, contest).net;
  const detail = `${wolfSide.description} · net ${formatNet(wolfNet)} v ${formatNet(opponentNet)}`;
  if (wolfNet === opponentNet) return createHoleLine(hole, { title: "Halved", detail });

  const winners = wolfNet < opponentNet ? wolfSide.players : opponents;
  const payout = collectFromOthers(winners, contest, stakeCents * wolfSide.multiplier);
  return createHoleLine(hole, { title: joinNames(winners), detail, payout });
}

/** On each hole the wolf's side plays the others, best net ball. Each loser pays each winner. */
export function computeWolf(contest: Contest, { stakeCents }: Game, wolfPicks: readonly WolfPick[]): GameResult {
  const lines = contest.holes
    .filter((hole) => isHoleDecided(contest.players, hole))
    .map((hole) => createWolfLine(contest, hole, findWolfSide(contest, hole, wolfPicks), stakeCents));
  const balanceItems = itemizeHoleLines(lines, "Wolf");
  return {
    status: describeMoneyLeader(contest, balanceItems),
    statusDetail: `Thru ${lines.length}`,
    lines,
    balanceItems,
  };
}

/** Returns the players who can be wolf or partner, in tee order. After two holes, a player with no score is not one. */
export function getWolfCandidates({ players, playOrder, completedHoles }: FoursomeProgress): RoundPlayer[] {
  const moneyPlayers = players.filter((player) => player.isInMoney);
  const startedPlayers = moneyPlayers.filter((player) => hasStarted(player, playOrder));
  return completedHoles.length > 1 ? startedPlayers : moneyPlayers;
}

/** Returns the next in tee order or, on the holes left after the last full rotation, the last in `result`. */
export function proposeWolf(
  foursome: FoursomeProgress,
  hole: Hole,
  result: GameResult | undefined,
): RoundPlayer | undefined {
  const players = getWolfCandidates(foursome).filter((player) => !player.isWithdrawn);
  const holeCount = foursome.playOrder.length;
  const playIndex = foursome.playOrder.findIndex(({ number }) => number === hole.number);
  if (playIndex < holeCount - (holeCount % players.length)) return players[playIndex % players.length];
  const centsByEntryId = sumBalanceItems(result?.balanceItems ?? []);
  return minBy(players, (player) => centsByEntryId.get(player.entryId) ?? 0);
}

export interface MissingPicks {
  foursome: number;
  /** Hole numbers in ascending order. */
  holes: number[];
}

/** Returns the scored holes that would pay nothing for lack of a pick if the outing finished now. */
export function findMissingWolfPicks(round: Round, wolfPicks: readonly WolfPick[]): MissingPicks[] {
  return createFoursomeContests({ ...round, isFinished: true }).flatMap((contest) => {
    const { foursome, players } = contest;
    const holes = round.holes
      .filter((hole) => contest.holes.includes(hole) && !findWolfSide(contest, hole, wolfPicks))
      .map((hole) => hole.number);
    return foursome !== null && holes.length > 0 && canPlayGame("wolf", players) ? { foursome, holes } : [];
  });
}
