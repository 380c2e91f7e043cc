import type { Hole } from "../scoring/holes";
import type { RoundPlayer } from "../scoring/round";
import { formatCount, joinDetails } from "../text/phrases";
import { type Contest, findSideNet, getEntryIds, getHoleValue, type HoleValues, joinNames, mapHoles } from "./contest";
import {
  type BalanceItem,
  describeMoneyLeader,
  formatHoleSpan,
  type GameLine,
  itemizePayout,
  type Payout,
} from "./gameResult";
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

/** A match over some of the holes. */
export interface Bet {
  match: Match;
  /** In play order. */
  holes: readonly Hole[];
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

function createSide(players: readonly RoundPlayer[], contest: Contest): MatchSide {
  return {
    name: joinNames(players),
    entryIds: getEntryIds(players),
    values: mapHoles(contest, (hole) => findSideNet(players, hole, contest)),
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
export function playBet(match: Match, holes: readonly Hole[]): Bet {
  const bet: Bet = { match, holes, lead: 0, remainingHoleCount: holes.length, isClosed: false, twoDownIndex: null };
  holes.forEach((hole, index) => {
    const firstNet = getHoleValue(match.sides[0].values, hole);
    const secondNet = getHoleValue(match.sides[1].values, hole);
    if (bet.isClosed || firstNet === null || secondNet === null) return;
    if (firstNet !== secondNet) bet.lead += firstNet < secondNet ? 1 : -1;
    bet.remainingHoleCount -= 1;
    if (Math.abs(bet.lead) === 2) bet.twoDownIndex ??= index;
    bet.isClosed = bet.remainingHoleCount === 0 || Math.abs(bet.lead) > bet.remainingHoleCount;
  });
  return bet;
}

function getLeaderAndTrailer({ match: { sides }, lead }: Bet): [MatchSide, MatchSide] {
  return lead >= 0 ? sides : [sides[1], sides[0]];
}

function formatMargin({ lead, remainingHoleCount, isClosed }: Bet, direction: "up" | "down"): string {
  return `${Math.abs(lead)} ${isClosed && remainingHoleCount > 0 ? `& ${remainingHoleCount}` : direction}`;
}

/** Returns "Maya won 3 & 2", "Maya leading, 2 up with 5 to play", "All square with 5 to play" or "Halved". */
export function describeBet(bet: Bet): string {
  if (bet.remainingHoleCount === bet.holes.length) return "Not started";
  const remainder = `with ${bet.remainingHoleCount} to play`;
  if (bet.lead === 0) return bet.isClosed ? "Halved" : `All square ${remainder}`;
  const [leader] = getLeaderAndTrailer(bet);
  const margin = formatMargin(bet, "up");
  return bet.isClosed ? `${leader.name} won ${margin}` : `${leader.name} leading, ${margin} ${remainder}`;
}

/** An open bet pays its leader provisionally. */
function findBetPayout(bet: Bet, stakeCents: number): Payout | undefined {
  if (bet.lead === 0) return undefined;
  const [leader, trailer] = getLeaderAndTrailer(bet);
  return { winnerIds: leader.entryIds, loserIds: trailer.entryIds, winCents: stakeCents, lossCents: stakeCents };
}

export function createBetLine(
  bet: Bet,
  stakeCents: number,
  { title, section, isPress }: Pick<GameLine, "title" | "section" | "isPress">,
): GameLine {
  const { match, holes } = bet;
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

export function itemizeBet(bet: Bet, stakeCents: number, label: string): BalanceItem[] {
  const payout = findBetPayout(bet, stakeCents);
  if (!payout) return [];
  return itemizePayout(
    payout,
    `${label} · ${bet.isClosed ? "won" : "leading,"} ${formatMargin(bet, "up")}`,
    `${label} · ${bet.isClosed ? "lost" : "trailing,"} ${formatMargin(bet, "down")}`,
  );
}

/** Returns the status of a foursome in which every player plays every other. */
export function describeRoundRobin(contest: Contest, matchCount: number, items: readonly BalanceItem[]): string {
  return joinDetails(describeMoneyLeader(contest, items), formatCount(matchCount, "match", "matches"));
}
