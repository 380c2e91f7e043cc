import { flatMap } from "es-toolkit";
import type { Game } from "../schema/gameConfig";
import { nineSchema } from "../schema/score";
import { getNine, HOLES_PER_NINE } from "../scoring/holes";
import { HOLE_RANGE_LABELS } from "../text/labels";
import { formatCount, joinDetails } from "../text/phrases";
import type { Contest } from "./contest";
import type { BalanceItem, GameResult } from "./gameResult";
import {
  type Bet,
  createBetLine,
  createMatches,
  describeBet,
  describeRoundRobin,
  itemizeBet,
  type Match,
  playBet,
} from "./matches";

interface NassauBet {
  bet: Bet;
  title: string;
  isPress: boolean;
}

/** Returns the chain of presses under `bet`. Each runs from the hole after a side first goes 2 down in the one before. */
function playPresses({ match, holes, twoDownIndex }: Bet): NassauBet[] {
  const pressHoles = twoDownIndex === null ? [] : holes.slice(twoDownIndex + 1);
  const [firstHole] = pressHoles;
  if (!firstHole) return [];
  const bet = playBet(match, pressHoles);
  return [{ bet, title: `Press on ${firstHole.number}`, isPress: true }, ...playPresses(bet)];
}

function playNassau(match: Match, contest: Contest, pressRule: Game["pressRule"]): NassauBet[] {
  const bets: NassauBet[] = [];
  for (const nine of nineSchema.options) {
    const holes = contest.holes.filter((hole) => getNine(hole.number) === nine);
    if (holes.length === 0) continue;
    const bet = playBet(match, holes);
    bets.push({ bet, title: HOLE_RANGE_LABELS[nine], isPress: false });
    if (pressRule === "auto") bets.push(...playPresses(bet));
  }
  if (contest.scheduledHoles.length > HOLES_PER_NINE) {
    bets.push({ bet: playBet(match, contest.holes), title: "Overall", isPress: false });
  }
  return bets;
}

/** Returns one item a player for a whole match. A round robin has up to 44 bets a player, too many to list. */
function itemizeMatch(match: Match, bets: readonly NassauBet[], stakeCents: number): BalanceItem[] {
  const firstWinCount = bets.filter(({ bet }) => bet.lead > 0).length;
  const secondWinCount = bets.filter(({ bet }) => bet.lead < 0).length;
  return match.entryIds.map((entryId) => {
    const isFirstSide = match.sides[0].entryIds.includes(entryId);
    const winCount = isFirstSide ? firstWinCount : secondWinCount;
    const lossCount = isFirstSide ? secondWinCount : firstWinCount;
    return {
      entryId,
      label: `${match.title} · up in ${formatCount(winCount, "bet")}, down in ${lossCount}`,
      amountCents: (winCount - lossCount) * stakeCents,
    };
  });
}

/** Each match has a bet on each nine, with its presses, and a bet on all 18 holes. */
export function computeNassau(contest: Contest, { stakeCents, pressRule }: Game): GameResult {
  const nassaus = createMatches(contest).map((match) => ({ match, bets: playNassau(match, contest, pressRule) }));
  const allBets = flatMap(nassaus, ({ bets }) => bets);
  const lines = allBets.map(({ bet, title, isPress }) =>
    createBetLine(bet, stakeCents, { title, isPress, section: bet.match.title }),
  );
  if (nassaus.length > 1) {
    const balanceItems = flatMap(nassaus, ({ match, bets }) => itemizeMatch(match, bets, stakeCents));
    return { status: describeRoundRobin(contest, nassaus.length, balanceItems), lines, balanceItems };
  }

  const longestBet = allBets.filter(({ isPress }) => !isPress).pop();
  const pressCount = allBets.filter(({ isPress }) => isPress).length;
  return {
    status: joinDetails(
      longestBet && describeBet(longestBet.bet),
      pressCount > 0 && formatCount(pressCount, "press", "presses"),
    ),
    lines,
    balanceItems: allBets.flatMap(({ bet, title }) => itemizeBet(bet, stakeCents, title)),
  };
}
