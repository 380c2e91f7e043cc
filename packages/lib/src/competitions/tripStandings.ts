import { sumBy } from "es-toolkit";
import type { OutingResult, PlayerResult } from "../schema/outingResult";
import type { TripDay, TripPlayer } from "../schema/trip";
import type { BoardView } from "../scoring/standings";
import { getFullHoleCount, isFullRound } from "./fullRounds";
import { type Ranking, rankPlayers } from "./rankPlayers";

/** More than any difference in total to-par, so that missed days order the board before scores do. */
const MISSED_DAY_WEIGHT = 100_000;

/** An opened day with individual scores, which excludes a scramble and a day that finished with none. */
export interface ScoredDay {
  /** 1-based, among all of the trip's days. */
  dayNumber: number;
  outingId: string;
  courseName: string;
  isSim: boolean;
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
    const { id, course, isSim, players } = result;
    const isFinished = status === "finished";
    if (isFinished && players.length === 0) return [];
    return {
      dayNumber: index + 1,
      outingId: id,
      courseName: course.name,
      isSim,
      isFinished,
      players,
    };
  });
}

interface IndexedDay {
  isFinished: boolean;
  fullHoleCount: number;
  roundByMemberId: Map<string | null, PlayerResult>;
}

type TripTotal = Omit<TripStanding, keyof Ranking>;

function indexDay({ isFinished, players }: ScoredDay): IndexedDay {
  const roundByMemberId: IndexedDay["roundByMemberId"] = new Map();
  for (const round of players) roundByMemberId.set(round.memberId, round);
  return { isFinished, fullHoleCount: getFullHoleCount(players), roundByMemberId };
}

/** One pass for both views, because it runs for every player at every new score. */
function computeTotals(player: TripPlayer, days: readonly IndexedDay[]): Record<BoardView, TripTotal> {
  const { entryMemberId: id, userId, name, replacedGuestId } = player;
  const grossToPars: (number | null)[] = [];
  const netToPars: (number | null)[] = [];
  let holeCount = 0;
  let missedDayCount = 0;
  let liveThru: number | null = null;
  for (const { isFinished, fullHoleCount, roundByMemberId } of days) {
    const round = roundByMemberId.get(id) ?? roundByMemberId.get(replacedGuestId);
    grossToPars.push(round?.grossToPar ?? null);
    netToPars.push(round?.netToPar ?? null);
    holeCount += round?.thru ?? 0;
    if (isFinished && !(round && isFullRound(round, fullHoleCount))) missedDayCount += 1;
    if (!isFinished && round && !round.isComplete && !round.isWithdrawn) liveThru = round.thru;
  }

  function createTotal(dayToPars: (number | null)[]): TripTotal {
    const toPar = holeCount === 0 ? null : sumBy(dayToPars, (dayToPar) => dayToPar ?? 0);
    return { id, userId, name, dayToPars, toPar, holeCount, missedDayCount, liveThru };
  }
  return { gross: createTotal(grossToPars), net: createTotal(netToPars) };
}

function rankTotals(totals: readonly TripTotal[]): TripStanding[] {
  return rankPlayers(totals, {
    isRanked: ({ toPar }) => toPar !== null,
    getValue: ({ missedDayCount, toPar }) => missedDayCount * MISSED_DAY_WEIGHT + (toPar ?? 0),
    getHoleCount: ({ holeCount }) => holeCount,
  });
}

/** Sums to-par over `days`. A player who missed more finished days ranks below one who missed fewer. */
export function computeTripLeaderboard(players: readonly TripPlayer[], days: readonly ScoredDay[]): TripLeaderboard {
  const indexedDays = days.map(indexDay);
  const totals = players.map((player) => computeTotals(player, indexedDays));
  return { gross: rankTotals(totals.map(({ gross }) => gross)), net: rankTotals(totals.map(({ net }) => net)) };
}
