import { groupBy, sumBy } from "es-toolkit";
import type { ErrorCode } from "../errors/errorMessages";
import { divideAndRound } from "../handicap/rounding";
import type { OutingDetails } from "../schema/outing";
import type { OutingResult } from "../schema/outingResult";
import type { Season, SeasonPlayer } from "../schema/season";
import { HOLES_PER_COURSE } from "../scoring/holes";
import type { BoardView } from "../scoring/standings";
import { selectFullRounds } from "./fullRounds";
import { linkMemberIds, type MemberById } from "./linkedMembers";
import { type Ranking, rankPlayers } from "./rankPlayers";

export type SeasonTotals = Pick<Season, "finishedOutingCount" | "players">;

export interface SeasonStanding extends Ranking, Pick<SeasonPlayer, "userId" | "name" | "roundCount" | "holeCount"> {
  /** The member id. */
  id: string;
  /** Per 18 holes, rounded to a tenth. */
  averageToPar: number;
}

/** Returns why an outing with these details cannot count toward `season`, or null when it can. */
export function findSeasonConflict(
  season: Pick<Season, "isSim">,
  { isSim, format }: Pick<OutingDetails, "isSim" | "format">,
): ErrorCode | null {
  if (format === "scramble") return "seasonExcludesScramble";
  return isSim === season.isSim ? null : "seasonKindMismatch";
}

export function canAttachOuting(season: Season, outing: Pick<OutingDetails, "isSim" | "format">): boolean {
  return season.status === "active" && findSeasonConflict(season, outing) === null;
}

/** Sums each member's full rounds in `results`, the season's finished outings. */
export function computeSeasonTotals(
  results: readonly Pick<OutingResult, "players">[],
  memberById: MemberById,
): SeasonTotals {
  const playedResults = results.filter((result) => result.players.length > 0);
  const fullRounds = playedResults.flatMap(({ players }) => selectFullRounds(players));
  const roundsByMemberId = groupBy(fullRounds, (round) => round.memberId);
  const players = linkMemberIds(Object.keys(roundsByMemberId), memberById).map((member) => {
    const rounds = roundsByMemberId[member.memberId] ?? [];
    return {
      ...member,
      roundCount: rounds.length,
      holeCount: sumBy(rounds, (round) => round.thru),
      grossToPar: sumBy(rounds, (round) => round.grossToPar),
      netToPar: sumBy(rounds, (round) => round.netToPar),
    };
  });
  return { finishedOutingCount: playedResults.length, players };
}

export function getRequiredRoundCount(finishedOutingCount: number): number {
  return Math.ceil(finishedOutingCount / 2);
}

/** Ranks by the rounded average, so that players whose averages read the same share a position. */
export function rankSeason({ finishedOutingCount, players }: SeasonTotals, view: BoardView): SeasonStanding[] {
  const standings = players.map(({ memberId, userId, name, roundCount, holeCount, grossToPar, netToPar }) => {
    const toPar = view === "gross" ? grossToPar : netToPar;
    const averageTenths = divideAndRound(toPar * HOLES_PER_COURSE * 10, holeCount);
    return { id: memberId, userId, name, roundCount, holeCount, averageToPar: averageTenths / 10 };
  });
  return rankPlayers(standings, {
    isRanked: ({ roundCount }) => roundCount >= getRequiredRoundCount(finishedOutingCount),
    getValue: ({ averageToPar }) => averageToPar,
    getHoleCount: ({ holeCount }) => holeCount,
  });
}
