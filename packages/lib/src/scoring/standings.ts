import { type Competitor, getCompetitors } from "./competitors";
import { HOLES_PER_COURSE } from "./holes";
import { getPositionByValue } from "./positions";
import type { Round } from "./round";
import { getStablefordPoints } from "./strokes";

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
  thru: number;
  toPar: number;
  /** The ranked quantity, lowest first: to-par, or negated points in stableford. */
  rankingValue: number;
  /** `rankingValue` without the competitor's latest hole in play order. */
  previousRankingValue: number;
}

const nameCollator = new Intl.Collator("en");

function computeTotal(competitor: Competitor, { holes, format }: Round, view: BoardView): Total {
  let thru = 0;
  let toPar = 0;
  let rankingValue = 0;
  let latestPlayIndex = -1;
  let latestHoleValue = 0;
  holes.forEach((hole, index) => {
    const result = competitor.results[index];
    if (!result) return;
    const holeToPar = result[view] - hole.par;
    const holeValue = format === "stableford" ? -getStablefordPoints(result[view], hole.par) : holeToPar;
    const playIndex = (hole.number - competitor.startHole + HOLES_PER_COURSE) % HOLES_PER_COURSE;
    thru += 1;
    toPar += holeToPar;
    rankingValue += holeValue;
    if (playIndex > latestPlayIndex) {
      latestPlayIndex = playIndex;
      latestHoleValue = holeValue;
    }
  });
  return { competitor, thru, toPar, rankingValue, previousRankingValue: rankingValue - latestHoleValue };
}

function isRanked({ competitor, thru }: Total): boolean {
  return thru > 0 && !competitor.isWithdrawn;
}

function compareTotals(first: Total, second: Total): number {
  return (
    Number(first.competitor.isWithdrawn) - Number(second.competitor.isWithdrawn) ||
    Number(first.thru === 0) - Number(second.thru === 0) ||
    first.rankingValue - second.rankingValue ||
    second.thru - first.thru ||
    nameCollator.compare(first.competitor.name, second.competitor.name)
  );
}

function rankCompetitors(competitors: readonly Competitor[], round: Round, view: BoardView): Standing[] {
  const totals = competitors.map((competitor) => computeTotal(competitor, round, view)).sort(compareTotals);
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
      foursome: competitor.foursome,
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
  const competitors = getCompetitors(round);
  return { gross: rankCompetitors(competitors, round, "gross"), net: rankCompetitors(competitors, round, "net") };
}

export function findStanding(standings: readonly Standing[], entryId: string | undefined): Standing | undefined {
  return entryId === undefined ? undefined : standings.find((standing) => standing.entryIds.includes(entryId));
}
