import type { Game } from "../schema/gameConfig";
import type { Contest } from "./contest";
import { describeMoneyLeader, type GameResult } from "./gameResult";
import { createBetLine, createMatches, describeBet, itemizeBet, playBet } from "./matches";

/** Each match is one bet over all the holes. */
export function computeMatchPlay(contest: Contest, { stakeCents }: Game): GameResult {
  const bets = createMatches(contest).map((match) =>
    playBet(match, { title: match.title, holes: contest.holes, isPress: false }),
  );
  const balanceItems = bets.flatMap((bet) => itemizeBet(bet, stakeCents));
  const onlyBet = bets.length === 1 ? bets[0] : undefined;
  return {
    status: onlyBet ? describeBet(onlyBet) : describeMoneyLeader(contest, balanceItems),
    statusDetail: onlyBet ? undefined : `${bets.length} matches`,
    lines: bets.map((bet) => createBetLine(bet, stakeCents)),
    balanceItems,
  };
}
