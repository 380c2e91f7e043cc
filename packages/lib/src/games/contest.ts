import { PICKUP, type ScoreValue } from "../schema/score";
import { getPlayOrder, HOLES_PER_COURSE, type Hole } from "../scoring/holes";
import { getScore, groupPlayers, hasStarted, type Round, type RoundPlayer } from "../scoring/round";
import { getGrossStrokes, getStrokesReceived } from "../scoring/strokes";
import { formatTeamName } from "../text/names";

/** The players who bet against each other, and the holes that count for them. */
export interface Contest {
  /** Null for the whole field. */
  foursome: number | null;
  /** Those in the money who have a score, in roster order, with forfeited holes as pickups. */
  players: RoundPlayer[];
  /** Every hole of the outing: in play order for a foursome, in hole-number order for the field. */
  scheduledHoles: readonly Hole[];
  /** `scheduledHoles`, less those that no player had scored when the outing finished. */
  holes: readonly Hole[];
  /** True while a player with no score yet can still enter the contest. */
  hasPendingPlayers: boolean;
}

/** 18 items, indexed by hole number − 1. Null where the hole has no value yet. */
export type HoleValues = readonly (number | null)[];

const EMPTY_HOLE_VALUES: HoleValues = Array.from({ length: HOLES_PER_COURSE }, () => null);

/** The value of a pickup where a hole is won by the lowest net. */
export const PICKUP_NET = Number.POSITIVE_INFINITY;

function fillWithPickups(player: RoundPlayer, holes: readonly Hole[]): ScoreValue[] {
  const scores = [...player.scores];
  for (const hole of holes) scores[hole.number - 1] ??= PICKUP;
  return scores;
}

function createContest(
  roster: readonly RoundPlayer[],
  isFinished: boolean,
  { foursome, scheduledHoles }: Pick<Contest, "foursome" | "scheduledHoles">,
): Contest {
  const moneyPlayers = roster.filter((player) => player.isInMoney);
  const startedPlayers = moneyPlayers.filter((player) => hasStarted(player, scheduledHoles));
  const scoredHoles = scheduledHoles.filter((hole) => startedPlayers.some((player) => getScore(player, hole) !== null));
  const players = startedPlayers.map((player) =>
    isFinished || player.isWithdrawn ? { ...player, scores: fillWithPickups(player, scoredHoles) } : player,
  );
  return {
    foursome,
    players,
    scheduledHoles,
    holes: isFinished ? scoredHoles : scheduledHoles,
    hasPendingPlayers:
      !isFinished && moneyPlayers.some((player) => !player.isWithdrawn && !hasStarted(player, scheduledHoles)),
  };
}

export function createFieldContest({ players, holes, isFinished }: Round): Contest {
  return createContest(players, isFinished, { foursome: null, scheduledHoles: holes });
}

export function createFoursomeContests({ players, holes, isFinished }: Round): Contest[] {
  return groupPlayers(players, (player) => player.foursome).map((roster) => {
    const [{ foursome, startHole }] = roster;
    return createContest(roster, isFinished, { foursome, scheduledHoles: getPlayOrder(holes, startHole) });
  });
}

export function getHoleValue(values: HoleValues, hole: Hole): number | null {
  return values[hole.number - 1] ?? null;
}

/** Returns `getValue` of each counted hole. */
export function mapHoles({ holes }: Contest, getValue: (hole: Hole) => number | null): HoleValues {
  const values = [...EMPTY_HOLE_VALUES];
  for (const hole of holes) values[hole.number - 1] = getValue(hole);
  return values;
}

/** Returns null until the player posts `hole`. A pickup counts as net double bogey. */
export function getNet(player: RoundPlayer, hole: Hole, { scheduledHoles }: Contest): number | null {
  const score = getScore(player, hole);
  if (score === null) return null;
  const strokesReceived = getStrokesReceived(player.playingHandicap, hole, scheduledHoles.length);
  return getGrossStrokes(score, hole, strokesReceived) - strokesReceived;
}

export function isHoleDecided(players: readonly RoundPlayer[], hole: Hole): boolean {
  return players.every((player) => getScore(player, hole) !== null);
}

export interface LowNet {
  /** `PICKUP_NET` when no player holed out. */
  net: number;
  /** The players who scored `net`. A pickup is never among them. */
  players: RoundPlayer[];
}

/** Returns the lowest net among the scores that `players` have posted on `hole`. */
export function findLowNet(players: readonly RoundPlayer[], hole: Hole, contest: Contest): LowNet {
  let lowNet: LowNet = { net: PICKUP_NET, players: [] };
  for (const player of players) {
    const score = getScore(player, hole);
    if (typeof score !== "number") continue;
    const net = score - getStrokesReceived(player.playingHandicap, hole, contest.scheduledHoles.length);
    if (net < lowNet.net) lowNet = { net, players: [player] };
    else if (net === lowNet.net) lowNet.players.push(player);
  }
  return lowNet;
}

export function findSoleWinner({ players }: LowNet): RoundPlayer | undefined {
  return players.length === 1 ? players[0] : undefined;
}

export function formatNet(net: number): string {
  return net === PICKUP_NET ? PICKUP : String(net);
}

export function joinNames(players: readonly RoundPlayer[]): string {
  return formatTeamName(players.map((player) => player.name));
}

export function getEntryIds(players: readonly RoundPlayer[]): string[] {
  return players.map((player) => player.entryId);
}
