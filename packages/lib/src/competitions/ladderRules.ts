import { RequestError } from "../errors/RequestError";
import type { Challenge, Ladder, MatchResult } from "../schema/ladder";
import type { LinkedMember } from "../schema/linkedMember";

export type Pairing = Pick<Challenge, "challengerId" | "defenderId">;

export interface MatchRecord {
  winCount: number;
  lossCount: number;
  tieCount: number;
}

/** Returns −1 when the member is not on the ladder. */
export function getRungIndex(rungs: readonly LinkedMember[], memberId: string): number {
  return rungs.findIndex((rung) => rung.memberId === memberId);
}

export function includesMember({ challengerId, defenderId }: Pairing, memberId: string | undefined): boolean {
  return memberId === challengerId || memberId === defenderId;
}

/** Returns whether both players are on the ladder, with the defender directly above the challenger. */
export function isAdjacentPairing(rungs: readonly LinkedMember[], { challengerId, defenderId }: Pairing): boolean {
  return rungs[getRungIndex(rungs, challengerId) - 1]?.memberId === defenderId;
}

/** A player has at most one open challenge, in either role. */
function hasConflictingChallenge(openChallenges: readonly Pairing[], pairing: Pairing): boolean {
  return openChallenges.some(
    (challenge) => includesMember(challenge, pairing.challengerId) || includesMember(challenge, pairing.defenderId),
  );
}

/** Returns every challenge that could be issued now, highest rung first. */
export function listAvailablePairings(
  { status, rungs }: Pick<Ladder, "status" | "rungs">,
  openChallenges: readonly Pairing[],
): Pairing[] {
  if (status !== "active") return [];
  const pairings = rungs.flatMap((defender, index) => {
    const challenger = rungs[index + 1];
    return challenger ? { challengerId: challenger.memberId, defenderId: defender.memberId } : [];
  });
  return pairings.filter((pairing) => !hasConflictingChallenge(openChallenges, pairing));
}

export function requireValidChallenge(
  rungs: readonly LinkedMember[],
  openChallenges: readonly Pairing[],
  pairing: Pairing,
): void {
  const { challengerId, defenderId } = pairing;
  if (!isAdjacentPairing(rungs, pairing)) {
    throw new RequestError("notRungAbove", `defender ${defenderId} is not directly above challenger ${challengerId}`);
  }
  if (hasConflictingChallenge(openChallenges, pairing)) {
    throw new RequestError("challengeAlreadyOpen", `member ${challengerId} or ${defenderId} has an open challenge`);
  }
}

/**
 * Gives the higher of the pair's two rungs to a winning challenger, and otherwise to the defender. It does not depend
 * on their current order, so applying a corrected result also reverts the first one.
 */
export function applyMatchResult(
  rungs: readonly LinkedMember[],
  pairing: Pairing,
  { outcome }: MatchResult,
): LinkedMember[] {
  const [higherRung, lowerRung] = rungs.filter((rung) => includesMember(pairing, rung.memberId));
  const higherMemberId = outcome === "challengerWon" ? pairing.challengerId : pairing.defenderId;
  if (!higherRung || lowerRung?.memberId !== higherMemberId) return [...rungs];
  return rungs.map((rung) => {
    if (rung === higherRung) return lowerRung;
    return rung === lowerRung ? higherRung : rung;
  });
}

/** Returns null for a tie or an unplayed challenge. */
function getWinnerId({ challengerId, defenderId, result }: Pairing & Pick<Challenge, "result">): string | null {
  if (result === null || result.outcome === "tie") return null;
  return result.outcome === "challengerWon" ? challengerId : defenderId;
}

export function computeMatchRecord(
  matches: readonly (Pairing & Pick<Challenge, "result">)[],
  memberId: string,
): MatchRecord {
  const winnerIds = matches.filter((match) => includesMember(match, memberId)).map(getWinnerId);
  const winCount = winnerIds.filter((winnerId) => winnerId === memberId).length;
  const tieCount = winnerIds.filter((winnerId) => winnerId === null).length;
  return { winCount, tieCount, lossCount: winnerIds.length - winCount - tieCount };
}
