import type { JunkBet, JunkType } from "../schema/gameConfig";
import type { JunkEvent } from "../schema/junkEvent";
import type { ScoreValue } from "../schema/score";
import type { Hole } from "../scoring/holes";
import { getScore, type RoundPlayer } from "../scoring/round";
import { JUNK_LABELS } from "../text/labels";
import { joinDetails } from "../text/phrases";
import { type Contest, isHoleDecided } from "./contest";
import {
  type BalanceItem,
  collectFromOthers,
  createHoleLine,
  createTally,
  formatTally,
  type GameLine,
  type GameResult,
  itemizeHoleLines,
  itemizePayout,
} from "./gameResult";

/** The name of one event, where `JUNK_LABELS` names the bet. */
export const JUNK_EVENT_LABELS: Record<JunkType, string> = {
  greenie: "Greenie",
  sandie: "Sandie",
  barkie: "Barkie",
  snake: "Snake",
};

interface Award {
  type: JunkType;
  hole: Hole;
  player: RoundPlayer;
}

export function isJunkOfferedOnHole(type: JunkType, hole: Hole): boolean {
  return type !== "greenie" || hole.par === 3;
}

/** A snake needs any score. The others need gross par or better, which a pickup is not. */
export function canEarnJunk(type: JunkType, hole: Hole, score: ScoreValue): boolean {
  if (type === "snake") return score !== null;
  return isJunkOfferedOnHole(type, hole) && typeof score === "number" && score <= hole.par;
}

interface JunkOffer {
  type: JunkType;
  players: RoundPlayer[];
}

/** Returns each of `bets` that a posted score on `hole` allows, with the players who can have earned it. */
export function findJunkOffers(bets: readonly JunkBet[], players: readonly RoundPlayer[], hole: Hole): JunkOffer[] {
  return bets
    .map(({ type }) => ({
      type,
      players: players.filter((player) => player.isInMoney && canEarnJunk(type, hole, getScore(player, hole))),
    }))
    .filter((offer) => offer.players.length > 0);
}

/** Returns the events that the scores support, in play order and then tee order. */
function findAwards({ holes, players }: Contest, events: readonly JunkEvent[]): Award[] {
  const awards: Award[] = [];
  for (const event of events) {
    if (event.isRetracted) continue;
    const hole = holes.find(({ number }) => number === event.hole);
    const player = players.find(({ entryId }) => entryId === event.entryId);
    if (hole && player && canEarnJunk(event.type, hole, getScore(player, hole))) {
      awards.push({ type: event.type, hole, player });
    }
  }
  return awards.sort(
    (first, second) =>
      holes.indexOf(first.hole) - holes.indexOf(second.hole) ||
      players.indexOf(first.player) - players.indexOf(second.player),
  );
}

function computeBonus(contest: Contest, { type, valueCents }: JunkBet, awards: readonly Award[]): GameResult {
  const lines = awards.map(({ hole, player }) =>
    createHoleLine(hole, {
      title: player.name,
      detail: JUNK_EVENT_LABELS[type],
      payout: collectFromOthers([player], contest, valueCents),
    }),
  );
  const countByPlayer = new Map<RoundPlayer, number>();
  for (const { player } of awards) countByPlayer.set(player, (countByPlayer.get(player) ?? 0) + 1);
  return {
    status: `${JUNK_LABELS[type]}: ${formatTally(createTally(countByPlayer))}`,
    lines,
    balanceItems: itemizeHoleLines(lines, JUNK_LABELS[type]),
  };
}

function computeSnake(contest: Contest, { valueCents }: JunkBet, { hole, player: holder }: Award): GameResult {
  const { players, holes } = contest;
  const others = players.filter((player) => player !== holder);
  const payout = collectFromOthers(others, contest, valueCents);
  const isProvisional = !holes.every((countedHole) => isHoleDecided(players, countedHole));
  const detail = isProvisional ? "Has the snake until the next three-putt" : "Left holding the snake";
  const label = `Snake · ${holder.name}'s three-putt on hole ${hole.number}`;
  return {
    status: `Snake: ${holder.name}`,
    lines: [createHoleLine(hole, { title: holder.name, detail, payout, isProvisional })],
    balanceItems: itemizePayout(payout, label),
  };
}

/** Combines every junk bet of one foursome. Its `status` is empty until some junk is earned. */
export function computeJunk(contest: Contest, bets: readonly JunkBet[], events: readonly JunkEvent[]): GameResult {
  const allAwards = findAwards(contest, events);
  const statuses: string[] = [];
  const lines: GameLine[] = [];
  const balanceItems: BalanceItem[] = [];
  for (const bet of bets) {
    const awards = allAwards.filter((award) => award.type === bet.type);
    const lastAward = awards[awards.length - 1];
    if (!lastAward) continue;
    const result = bet.type === "snake" ? computeSnake(contest, bet, lastAward) : computeBonus(contest, bet, awards);
    statuses.push(result.status);
    lines.push(...result.lines);
    balanceItems.push(...result.balanceItems);
  }
  return { status: joinDetails(...statuses), lines, balanceItems };
}
