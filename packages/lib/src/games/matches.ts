import type { Hole } from "../scoring/holes";
import { getScore, type RoundPlayer } from "../scoring/round";
import { getStrokesReceived } from "../scoring/strokes";
import { type Contest, getEntryIds, getHoleValue, type HoleValues, joinNames, mapHoles, PICKUP_NET } from "./contest";
import { type BalanceItem, formatHoleSpan, type GameLine, itemizePayout, type Payout } from "./gameResult";
import { findEqualTeams } from "./teams";

type Pairing = [RoundPlayer[], RoundPlayer[]];

interface MatchSide {
  name: string;
  entryIds: string[];
  /** The side's best net on each hole that all its players have posted. */
  values: HoleValues;
}

export interface Match {
  /** "Maya & Jo v Sam & Cal". */
  title: string;
  entryIds: string[];
  sides: [MatchSide, MatchSide];
}

export interface BetTerms {
  title: string;
  /** In play order. */
  holes: readonly Hole[];
  isPress: boolean;
}

/** A match over some of the holes. */
export interface Bet extends BetTerms {
  match: Match;
  /** Holes up for the first side; negative when it is down. */
  lead: number;
  remainingHoleCount: number;
  isClosed: boolean;
  /** The index in `holes` at which a side first went 2 down, or null. */
  twoDownIndex: number | null;
}

function subtractStrokes(side: readonly RoundPlayer[], strokeCount: number): RoundPlayer[] {
  return side.map((player) => ({ ...player, playingHandicap: player.playingHandicap - strokeCount }));
}

function subtractLowestHandicap([firstSide, secondSide]: Pairing): Pairing {
  const lowestHandicap = Math.min(...[...firstSide, ...secondSide].map((player) => player.playingHandicap));
  return [subtractStrokes(firstSide, lowestHandicap), subtractStrokes(secondSide, lowestHandicap)];
}

/**
 * Returns one pairing for two equal teams, otherwise one for every two players. In a pairing, each `playingHandicap`
 * is the player's match strokes: the difference from its lowest handicap.
 */
export function getPairings(players: readonly RoundPlayer[]): Pairing[] {
  const teams = findEqualTeams(players);
  if (teams) return [subtractLowestHandicap(teams)];
  return players.flatMap((player, index) =>
    players.slice(index + 1).map((opponent) => subtractLowestHandicap([[player], [opponent]])),
  );
}

/** Returns the player's net on each counted hole, with `PICKUP_NET` for a pickup. */
function getMatchNets(player: RoundPlayer, contest: Contest): HoleValues {
  const holeCount = contest.scheduledHoles.length;
  return mapHoles(contest, (hole) => {
    const score = getScore(player, hole);
    if (typeof score === "number") return score - getStrokesReceived(player.playingHandicap, hole, holeCount);
    return score === null ? null : PICKUP_NET;
  });
}

/** A hole has no value until both players have posted it. */
function getBestNets(first: HoleValues, second: HoleValues): HoleValues {
  return first.map((net, index) => {
    const otherNet = second[index] ?? null;
    return net === null || otherNet === null ? null : Math.min(net, otherNet);
  });
}

function createSide(players: readonly RoundPlayer[], contest: Contest): MatchSide {
  return {
    name: joinNames(players),
    entryIds: getEntryIds(players),
    values: players.map((player) => getMatchNets(player, contest)).reduce(getBestNets),
  };
}

export function createMatches(contest: Contest): Match[] {
  return getPairings(contest.players).map(([firstPlayers, secondPlayers]) => {
    const first = createSide(firstPlayers, contest);
    const second = createSide(secondPlayers, contest);
    return {
      title: `${first.name} v ${second.name}`,
      entryIds: [...first.entryIds, ...second.entryIds],
      sides: [first, second],
    };
  });
}

/** Plays `holes` in order until the lead exceeds the holes left. A hole that is not decided yet counts as left. */
export function playBet(match: Match, { title, holes, isPress }: BetTerms): Bet {
  const firstNets = match.sides[0].values;
  const secondNets = match.sides[1].values;
  let lead = 0;
  let remainingHoleCount = holes.length;
  let twoDownIndex: number | null = null;
  let isClosed = false;
  for (const hole of holes) {
    const firstNet = getHoleValue(firstNets, hole);
    const secondNet = getHoleValue(secondNets, hole);
    if (firstNet === null || secondNet === null) continue;
    if (firstNet !== secondNet) lead += firstNet < secondNet ? 1 : -1;
    remainingHoleCount -= 1;
    const margin = Math.abs(lead);
    if (margin === 2) twoDownIndex ??= holes.indexOf(hole);
    isClosed = remainingHoleCount === 0 || margin > remainingHoleCount;
    if (isClosed) break;
  }
  return { match, title, holes, isPress, lead, remainingHoleCount, isClosed, twoDownIndex };
}

function getLeader({ match, lead }: Bet): MatchSide {
  return match.sides[lead > 0 ? 0 : 1];
}

function getTrailer({ match, lead }: Bet): MatchSide {
  return match.sides[lead > 0 ? 1 : 0];
}

function formatMargin({ lead, remainingHoleCount, isClosed }: Bet, direction: "up" | "down"): string {
  return `${Math.abs(lead)} ${isClosed && remainingHoleCount > 0 ? `& ${remainingHoleCount}` : direction}`;
}

/** Returns "Maya won 3 & 2", "Maya leading, 2 up with 5 to play", "All square with 5 to play" or "Halved". */
export function describeBet(bet: Bet): string {
  if (bet.remainingHoleCount === bet.holes.length) return "Not started";
  if (bet.lead === 0) return bet.isClosed ? "Halved" : `All square with ${bet.remainingHoleCount} to play`;
  const { name } = getLeader(bet);
  const margin = formatMargin(bet, "up");
  return bet.isClosed ? `${name} won ${margin}` : `${name} leading, ${margin} with ${bet.remainingHoleCount} to play`;
}

/** An open bet pays its leader provisionally. */
function findBetPayout(bet: Bet, stakeCents: number): Payout | undefined {
  if (bet.lead === 0) return undefined;
  return {
    winnerIds: getLeader(bet).entryIds,
    loserIds: getTrailer(bet).entryIds,
    winCents: stakeCents,
    lossCents: stakeCents,
  };
}

export function createBetLine(bet: Bet, stakeCents: number, section?: string): GameLine {
  const { match, holes, title, isPress } = bet;
  return {
    marker: formatHoleSpan(holes),
    title,
    detail: describeBet(bet),
    isProvisional: !bet.isClosed,
    payout: findBetPayout(bet, stakeCents),
    entryIds: match.entryIds,
    section,
    isPress,
    card: {
      caption: "Net scores after match strokes. Holes won are marked, and counted on the right.",
      holes,
      rows: match.sides,
    },
  };
}

export function itemizeBet(bet: Bet, stakeCents: number): BalanceItem[] {
  const payout = findBetPayout(bet, stakeCents);
  if (!payout) return [];
  return itemizePayout(
    payout,
    `${bet.title} · ${bet.isClosed ? "won" : "leading,"} ${formatMargin(bet, "up")}`,
    `${bet.title} · ${bet.isClosed ? "lost" : "trailing,"} ${formatMargin(bet, "down")}`,
  );
}
