import { type Entry, sortByRosterOrder } from "../schema/entry";
import type { Format } from "../schema/gameConfig";
import type { Outing } from "../schema/outing";
import { getScoreValue, type ScoreValue } from "../schema/score";
import type { ScoresByEntryId } from "../sync/resolveScores";
import { getHoles, type Hole } from "./holes";

export interface RoundPlayer {
  entryId: string;
  name: string;
  foursome: number;
  team: number | null;
  startHole: number;
  playingHandicap: number;
  isWithdrawn: boolean;
  isInMoney: boolean;
  /** 18 items, indexed by hole number − 1. */
  scores: readonly ScoreValue[];
}

/** The input to every standings and money computation. */
export interface Round {
  format: Format;
  /** The holes of the outing's hole range, in hole-number order. */
  holes: readonly Hole[];
  /** In roster order. */
  players: readonly RoundPlayer[];
  isFinished: boolean;
}

type RoundSettings = Pick<Outing, "course" | "holeRange" | "format" | "status" | "ignoredHoles">;

/** Combines an outing's documents. Scores on `outing.ignoredHoles` are omitted. */
export function createRound(outing: RoundSettings, entries: readonly Entry[], scoresByEntryId: ScoresByEntryId): Round {
  const isIgnoredByHoleIndex = outing.course.pars.map((_, index) => outing.ignoredHoles.includes(index + 1));
  const players = sortByRosterOrder(entries).map((entry) => {
    const holeScores = scoresByEntryId.get(entry.id);
    return {
      entryId: entry.id,
      name: entry.displayName,
      foursome: entry.foursome,
      team: entry.team,
      startHole: entry.startHole,
      playingHandicap: entry.playingHandicap,
      isWithdrawn: entry.status === "withdrawn",
      isInMoney: entry.isInMoney,
      scores: isIgnoredByHoleIndex.map((isIgnored, index) => (isIgnored ? null : getScoreValue(holeScores?.[index]))),
    };
  });
  return {
    format: outing.format,
    holes: getHoles(outing.course, outing.holeRange),
    players,
    isFinished: outing.status === "finished",
  };
}

export function getScore(player: RoundPlayer, hole: Hole): ScoreValue {
  return player.scores[hole.number - 1] ?? null;
}

export function hasStarted(player: RoundPlayer, holes: readonly Hole[]): boolean {
  return holes.some((hole) => getScore(player, hole) !== null);
}

export type RoundPhase = "beforePlay" | "live" | "final";

export function getRoundPhase({ players, holes, isFinished }: Round): RoundPhase {
  if (isFinished) return "final";
  return players.some((player) => hasStarted(player, holes)) ? "live" : "beforePlay";
}

/** Groups `players` by `getKey`, keeping their order. No group is empty. */
export function groupPlayers<Key>(
  players: readonly RoundPlayer[],
  getKey: (player: RoundPlayer) => Key,
): [RoundPlayer, ...RoundPlayer[]][] {
  const groups = new Map<Key, [RoundPlayer, ...RoundPlayer[]]>();
  for (const player of players) {
    const key = getKey(player);
    const group = groups.get(key);
    if (group) group.push(player);
    else groups.set(key, [player]);
  }
  return [...groups.values()];
}
