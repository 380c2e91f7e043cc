import { compact, sumBy } from "es-toolkit";
import type { OutingResult, PlayerResult } from "../schema/outingResult";
import type { TripDay, TripPlayer } from "../schema/trip";
import type { BoardView } from "../scoring/standings";
import { selectFullRounds } from "./fullRounds";
import { type Ranking, rankPlayers } from "./rankPlayers";

/** More than any difference in total to-par, so that missed days order the board before scores do. */
const MISSED_DAY_WEIGHT = 100_000;

/** An opened day with individual scores, which excludes a scramble. */
export interface ScoredDay {
  /** 1-based, among all of the trip's days. */
  dayNumber: number;
  outingId: string;
  courseName: string;
  isFinished: boolean;
  players: readonly PlayerResult[];
}

export interface TripStanding extends Ranking {
  /** The member id. */
  id: string;
  userId: string | null;
  name: string;
  /** Parallel to the scored days; null where the player has no score. */
  dayToPars: (number | null)[];
  /** Null before the player's first score. */
  toPar: number | null;
  holeCount: number;
  /** Finished days without a full round. */
  missedDayCount: number;
  /** Holes scored in the round being played; null between rounds. */
  liveThru: number | null;
}

export type TripLeaderboard = Record<BoardView, TripStanding[]>;

export function listScoredDays(days: readonly TripDay[], results: readonly OutingResult[]): ScoredDay[] {
  return days.flatMap(({ outingId, status }, index) => {
    const result = results.find(({ id }) => id === outingId);
    if (!result || result.format === "scramble") return [];
    const { id, course, players } = result;
    return { dayNumber: index + 1, outingId: id, courseName: course.name, isFinished: status === "finished", players };
  });
}

function computeTotal(
  player: TripPlayer,
  rounds: readonly (PlayerResult | undefined)[],
  { days, fullRounds }: { days: readonly ScoredDay[]; fullRounds: ReadonlySet<PlayerResult | undefined> },
  view: BoardView,
): Omit<TripStanding, keyof Ranking> {
  const dayToPars = rounds.map((round) => (view === "gross" ? round?.grossToPar : round?.netToPar) ?? null);
  const holeCount = sumBy(compact(rounds), (round) => round.thru);
  const openRounds = compact(rounds.filter((_, index) => !days[index]?.isFinished));
  return {
    id: player.entryMemberId,
    userId: player.userId,
    name: player.name,
    dayToPars,
    toPar: holeCount === 0 ? null : sumBy(dayToPars, (toPar) => toPar ?? 0),
    holeCount,
    missedDayCount: days.filter((day, index) => day.isFinished && !fullRounds.has(rounds[index])).length,
    liveThru: openRounds.filter((round) => !round.isComplete && !round.isWithdrawn).pop()?.thru ?? null,
  };
}

/** Sums to-par over `days`. A player who missed more finished days ranks below one who missed fewer. */
export function computeTripLeaderboard(players: readonly TripPlayer[], days: readonly ScoredDay[]): TripLeaderboard {
  const fullRounds = new Set(days.flatMap((day) => selectFullRounds(day.players)));
  const roundMaps = days.map(
    (day) => new Map<string | null, PlayerResult>(day.players.map((round) => [round.memberId, round])),
  );

  function rankView(view: BoardView): TripStanding[] {
    const totals = players.map((player) => {
      const rounds = roundMaps.map(
        (roundByMemberId) => roundByMemberId.get(player.entryMemberId) ?? roundByMemberId.get(player.replacedGuestId),
      );
      return computeTotal(player, rounds, { days, fullRounds }, view);
    });
    return rankPlayers(totals, {
      isRanked: ({ toPar }) => toPar !== null,
      getValue: ({ missedDayCount, toPar }) => missedDayCount * MISSED_DAY_WEIGHT + (toPar ?? 0),
      getHoleCount: ({ holeCount }) => holeCount,
    });
  }

  return { gross: rankView("gross"), net: rankView("net") };
}
