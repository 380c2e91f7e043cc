import type { Hole } from "../scoring/holes";
import type { RoundPlayer } from "../scoring/round";
import { formatMoney } from "../text/money";
import { formatRanges } from "../text/scores";
import { type Contest, getEntryIds, type HoleValues, joinNames } from "./contest";

export interface Payout {
  winnerIds: readonly string[];
  loserIds: readonly string[];
  /** Received by each winner. */
  winCents: number;
  /** Paid by each loser. */
  lossCents: number;
}

/** The per-hole numbers behind a line that spans several holes. */
export interface LineCard {
  /** What the numbers are. */
  caption: string;
  holes: readonly Hole[];
  rows: readonly { name: string; values: HoleValues }[];
}

/** One row of a game: a hole, a bet or a position. */
export interface GameLine {
  /** "4", "3–9" or "T2". */
  marker: string;
  title: string;
  detail: string;
  /** True while scores that are still to come can change it. */
  isProvisional: boolean;
  payout?: Payout;
  /** Shown where there is no payout, such as "36 pts". */
  value?: string;
  /** True when `value` is a score under par. */
  isUnderPar?: boolean;
  /** The players of a position or a match. */
  entryIds?: readonly string[];
  /** Groups the lines of one match. */
  section?: string;
  isPress?: boolean;
  card?: LineCard;
}

export interface HoleLine extends GameLine {
  hole: number;
}

/** One part of a player's balance. */
export interface BalanceItem {
  entryId: string;
  label: string;
  amountCents: number;
}

export interface TallyEntry {
  player: RoundPlayer;
  count: number;
}

/** The state of one game, or of the junk, in one contest. */
export interface GameResult {
  /** Who is ahead. */
  status: string;
  /** Such as "Thru 14" or "3 presses". */
  statusDetail?: string;
  /** Every skin winner, where `status` has room for only the first two. */
  skinTally?: TallyEntry[];
  lines: GameLine[];
  /** The amounts sum to zero. */
  balanceItems: BalanceItem[];
}

/** Returns the payout in which every other player of `contest` pays each of `winners` `cents`. */
export function collectFromOthers(winners: readonly RoundPlayer[], { players }: Contest, cents: number): Payout {
  const losers = players.filter((player) => !winners.includes(player));
  return {
    winnerIds: getEntryIds(winners),
    loserIds: getEntryIds(losers),
    winCents: cents * losers.length,
    lossCents: cents * winners.length,
  };
}

export function createHoleLine(
  hole: Hole,
  {
    title,
    detail,
    section,
    payout,
    value,
    isProvisional = false,
  }: Pick<GameLine, "title" | "detail"> & Partial<GameLine>,
): HoleLine {
  return { hole: hole.number, marker: String(hole.number), title, detail, section, payout, value, isProvisional };
}

export function itemizePayout(payout: Payout, winLabel: string, lossLabel: string = winLabel): BalanceItem[] {
  const items: BalanceItem[] = [];
  for (const entryId of payout.winnerIds) items.push({ entryId, label: winLabel, amountCents: payout.winCents });
  for (const entryId of payout.loserIds) items.push({ entryId, label: lossLabel, amountCents: -payout.lossCents });
  return items;
}

interface HoleTotal {
  entryId: string;
  /** Ascending. */
  holes: number[];
  amountCents: number;
}

function addToTotals(
  totalByEntryId: Map<string, HoleTotal>,
  entryIds: readonly string[],
  hole: number,
  amountCents: number,
): void {
  for (const entryId of entryIds) {
    const total = totalByEntryId.get(entryId);
    if (total) {
      if (total.holes[total.holes.length - 1] !== hole) total.holes.push(hole);
      total.amountCents += amountCents;
    } else {
      totalByEntryId.set(entryId, { entryId, holes: [hole], amountCents });
    }
  }
}

function itemizeTotal({ entryId, holes, amountCents }: HoleTotal, label: string): BalanceItem {
  const direction = amountCents > 0 ? "up" : "down";
  const holeText = holes.length === 1 ? `hole ${holes[0]}` : `holes ${formatRanges(holes)}`;
  return { entryId, label: `${label} · ${direction} on ${holeText}`, amountCents };
}

/** Returns up to two items a player, which name the holes that they won and the holes that they paid on. */
export function itemizeHoleLines(lines: readonly HoleLine[], label: string): BalanceItem[] {
  const wins = new Map<string, HoleTotal>();
  const losses = new Map<string, HoleTotal>();
  for (const { hole, payout } of [...lines].sort((first, second) => first.hole - second.hole)) {
    if (!payout) continue;
    addToTotals(wins, payout.winnerIds, hole, payout.winCents);
    addToTotals(losses, payout.loserIds, hole, -payout.lossCents);
  }
  const items: BalanceItem[] = [];
  for (const total of wins.values()) items.push(itemizeTotal(total, label));
  for (const total of losses.values()) items.push(itemizeTotal(total, label));
  return items;
}

export function sumBalanceItems(items: readonly BalanceItem[]): Map<string, number> {
  const centsByEntryId = new Map<string, number>();
  for (const { entryId, amountCents } of items) {
    centsByEntryId.set(entryId, (centsByEntryId.get(entryId) ?? 0) + amountCents);
  }
  return centsByEntryId;
}

/** Returns the highest count first. */
export function createTally(countByPlayer: ReadonlyMap<RoundPlayer, number>): TallyEntry[] {
  return [...countByPlayer]
    .map(([player, count]) => ({ player, count }))
    .sort((first, second) => second.count - first.count);
}

/** Returns "Maya 5, Dev 3". */
export function formatTally(tally: readonly TallyEntry[]): string {
  return tally.map(({ player, count }) => `${player.name} ${count}`).join(", ");
}

/** Returns "Maya up $15" for the players with the highest balance, or "All even". */
export function describeMoneyLeader({ players }: Contest, items: readonly BalanceItem[]): string {
  const centsByEntryId = sumBalanceItems(items);
  const highestCents = Math.max(0, ...centsByEntryId.values());
  if (highestCents === 0) return "All even";
  const leaders = players.filter((player) => centsByEntryId.get(player.entryId) === highestCents);
  return `${joinNames(leaders)} up ${formatMoney(highestCents)}`;
}

/** Returns "9" or "3–9": the first and last of `holes` in play order. A whole nine from the 6th is "1–9", not "6–5". */
export function formatHoleSpan(holes: readonly Hole[]): string {
  const first = holes[0]?.number ?? 0;
  const last = holes[holes.length - 1]?.number ?? 0;
  if (first === last) return String(first);
  if (first !== last + 1) return `${first}–${last}`;
  const numbers = holes.map((hole) => hole.number);
  return `${Math.min(...numbers)}–${Math.max(...numbers)}`;
}
