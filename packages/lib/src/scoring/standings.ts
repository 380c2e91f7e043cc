import { getSortKey } from "../text/names";
import { type Competitor, getCompetitors } from "./competitors";
import { getPlayOrder } from "./holes";
import { getPositionByValue } from "./positions";
import { getScore, type Round } from "./round";
import { getGrossStrokes, getStablefordPoints, getStrokesReceived } from "./strokes";

export type BoardView = "gross" | "net";

export interface Standing {
  /** The entry id, or a team id in a team format. */
  id: string;
  name: string;
  entryIds: string[];
  foursome: number;
  playingHandicap: number | null;
  /** "1", "T3" or "WD"; null before the first score. */
  position: string | null;
  /** Null when withdrawn or before the first score. */
  rank: number | null;
  /** Ranks gained (positive) or lost over the field's latest hole. Zero once the outing is finished. */
  movement: number;
  toPar: number | null;
  /** Null unless the format is stableford and there is a score. */
  points: number | null;
  thru: number;
  isComplete: boolean;
}

export type Leaderboard = Record<BoardView, Standing[]>;

interface Total {
  competitor: Competitor;
  /** Compared instead of the name, because an `Intl.Collator` call for each comparison dominates the sort. */
  sortKey: string;
  thru: number;
  toPar: number;
  /** The ranked quantity, lowest first: to-par, or negated points in stableford. */
  rankingValue: number;
  /** `rankingValue` without the competitor's latest hole in play order. */
  previousRankingValue: number;
}

function createTotal(competitor: Competitor, sortKey: string): Total {
  return { competitor, sortKey, thru: 0, toPar: 0, rankingValue: 0, previousRankingValue: 0 };
}

function addHole(total: Total, strokes: number, par: number, isStableford: boolean): void {
  total.thru += 1;
  total.toPar += strokes - par;
  total.previousRankingValue = total.rankingValue;
  total.rankingValue = isStableford ? total.rankingValue - getStablefordPoints(strokes, par) : total.toPar;
}

function computeTotals(competitor: Competitor, { holes, format }: Round): Record<BoardView, Total> {
  const isStableford = format === "stableford";
  const sortKey = getSortKey(competitor.name);
  const totals = { gross: createTotal(competitor, sortKey), net: createTotal(competitor, sortKey) };
  for (const hole of getPlayOrder(holes, competitor.players[0].startHole)) {
    let bestGross: number | null = null;
    let bestNet: number | null = null;
    for (const player of competitor.players) {
      const score = getScore(player, hole);
      if (score === null) continue;
      const strokesReceived = getStrokesReceived(player.playingHandicap, hole, holes.length);
      const gross = getGrossStrokes(score, hole, strokesReceived);
      const net = gross - strokesReceived;
      if (bestGross === null || gross < bestGross) bestGross = gross;
      if (bestNet === null || net < bestNet) bestNet = net;
    }
    if (bestGross !== null) addHole(totals.gross, bestGross, hole.par, isStableford);
    if (bestNet !== null) addHole(totals.net, bestNet, hole.par, isStableford);
  }
  return totals;
}

function isRanked({ competitor, thru }: Total): boolean {
  return thru > 0 && !competitor.isWithdrawn;
}

function compareTotals(first: Total, second: Total): number {
  if (first.competitor.isWithdrawn !== second.competitor.isWithdrawn) return first.competitor.isWithdrawn ? 1 : -1;
  const hasBothScores = first.thru > 0 && second.thru > 0;
  if (hasBothScores && first.rankingValue !== second.rankingValue) return first.rankingValue - second.rankingValue;
  if (first.thru !== second.thru) return second.thru - first.thru;
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
  return 0;
}

function rankTotals(unsortedTotals: readonly Total[], round: Round): Standing[] {
  const totals = [...unsortedTotals].sort(compareTotals);
  const rankedTotals = totals.filter(isRanked);
  const positionByValue = getPositionByValue(rankedTotals.map((total) => total.rankingValue));
  const previousPositionByValue = getPositionByValue(rankedTotals.map((total) => total.previousRankingValue));

  return totals.map((total) => {
    const { competitor, thru } = total;
    const position = isRanked(total) ? positionByValue.get(total.rankingValue) : undefined;
    const previousPosition = thru > 1 ? previousPositionByValue.get(total.previousRankingValue) : undefined;
    return {
      id: competitor.id,
      name: competitor.name,
      entryIds: competitor.entryIds,
      foursome: competitor.players[0].foursome,
      playingHandicap: competitor.playingHandicap,
      position: competitor.isWithdrawn ? "WD" : (position?.label ?? null),
      rank: position?.rank ?? null,
      movement: position && previousPosition && !round.isFinished ? previousPosition.rank - position.rank : 0,
      toPar: thru > 0 ? total.toPar : null,
      points: thru > 0 && round.format === "stableford" ? Math.abs(total.rankingValue) : null,
      thru,
      isComplete: thru === round.holes.length,
    };
  });
}

/** Returns both views in display order: ranked competitors, then those with no score, then the withdrawn. */
export function computeLeaderboard(round: Round): Leaderboard {
  const totals = getCompetitors(round).map((competitor) => computeTotals(competitor, round));
  const grossTotals = totals.map(({ gross }) => gross);
  const netTotals = totals.map(({ net }) => net);
  return { gross: rankTotals(grossTotals, round), net: rankTotals(netTotals, round) };
}

export function findStanding(standings: readonly Standing[], entryId: string | undefined): Standing | undefined {
  return entryId === undefined ? undefined : standings.find((standing) => standing.entryIds.includes(entryId));
}
