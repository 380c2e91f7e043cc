import type { Game } from "../schema/gameConfig";
import { nineSchema } from "../schema/score";
import { getNine, HOLES_PER_NINE } from "../scoring/holes";
import { HOLE_RANGE_LABELS } from "../text/labels";
import { formatCount } from "../text/phrases";
import type { Contest } from "./contest";
import { type BalanceItem, describeMoneyLeader, type GameResult } from "./gameResult";
import {
  type Bet,
  type BetTerms,
  createBetLine,
  createMatches,
  describeBet,
  itemizeBet,
  type Match,
  playBet,
} from "./matches";

function getNineTerms({ holes }: Contest): BetTerms[] {
  return nineSchema.options
    .map((nine) => ({
      title: HOLE_RANGE_LABELS[nine],
      holes: holes.filter((hole) => getNine(hole.number) === nine),
      isPress: false,
    }))
    .filter((terms) => terms.holes.length > 0);
}

/** A press runs from the hole after a side first goes 2 down in `bet`. */
function findPressTerms(bet: Bet): BetTerms | undefined {
  if (bet.twoDownIndex === null) return undefined;
  const holes = bet.holes.slice(bet.twoDownIndex + 1);
  return holes[0] && { title: `Press on ${holes[0].number}`, holes, isPress: true };
}

/** Returns the bet on each of `nines`, followed by its chain of presses. */
function playNines(match: Match, nines: readonly BetTerms[], pressRule: Game["pressRule"]): Bet[] {
  const bets: Bet[] = [];
  for (const nine of nines) {
    let terms: BetTerms | undefined = nine;
    while (terms) {
      const bet = playBet(match, terms);
      bets.push(bet);
      terms = pressRule === "auto" ? findPressTerms(bet) : undefined;
    }
  }
  return bets;
}

/** Returns one item a player for a singles match. A round robin has up to 44 bets a player, too many to list. */
function itemizeSinglesMatch({ title, entryIds }: Match, bets: readonly Bet[], stakeCents: number): BalanceItem[] {
  const firstWinCount = bets.filter((bet) => bet.lead > 0).length;
  const secondWinCount = bets.filter((bet) => bet.lead < 0).length;
  return entryIds.map((entryId, index) => {
    const winCount = index === 0 ? firstWinCount : secondWinCount;
    const lossCount = index === 0 ? secondWinCount : firstWinCount;
    return {
      entryId,
      label: `${title} · up in ${formatCount(winCount, "bet")}, down in ${lossCount}`,
      amountCents: (winCount - lossCount) * stakeCents,
    };
  });
}

function describeLongestBet(bets: readonly Bet[]): string {
  const longestBet = bets.filter((bet) => !bet.isPress).pop();
  return longestBet ? describeBet(longestBet) : "";
}

function describePresses(bets: readonly Bet[]): string | undefined {
  const pressCount = bets.filter((bet) => bet.isPress).length;
  return pressCount > 0 ? formatCount(pressCount, "press", "presses") : undefined;
}

/** Each match has a bet on each nine, with its presses, and a bet on all 18 holes. */
export function computeNassau(contest: Contest, { stakeCents, pressRule }: Game): GameResult {
  const matches = createMatches(contest);
  const isRoundRobin = matches.length > 1;
  const nines = getNineTerms(contest);
  const overall = { title: "Overall", holes: contest.holes, isPress: false };
  const allBets: Bet[] = [];
  const balanceItems: BalanceItem[] = [];
  for (const match of matches) {
    const bets = playNines(match, nines, pressRule);
    if (contest.scheduledHoles.length > HOLES_PER_NINE) bets.push(playBet(match, overall));
    const items = isRoundRobin
      ? itemizeSinglesMatch(match, bets, stakeCents)
      : bets.flatMap((bet) => itemizeBet(bet, stakeCents));
    allBets.push(...bets);
    balanceItems.push(...items);
  }
  return {
    status: isRoundRobin ? describeMoneyLeader(contest, balanceItems) : describeLongestBet(allBets),
    statusDetail: isRoundRobin ? `${matches.length} matches` : describePresses(allBets),
    lines: allBets.map((bet) => createBetLine(bet, stakeCents, bet.match.title)),
    balanceItems,
  };
}
