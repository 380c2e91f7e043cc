import { correctMatchCallable, reportMatchCallable, voidChallengeCallable } from "@turncard/lib/callables/ladders";
import { applyMatchResult, includesMember } from "@turncard/lib/competitions/ladderRules";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Challenge } from "@turncard/lib/schema/ladder";
import { isEqual } from "es-toolkit";
import { requireCaptain, requireMember } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { readDocument } from "../database/documents";
import {
  getChallengeReference,
  type LadderTransaction,
  requireActiveLadder,
  runLadderTransaction,
  writeLadder,
} from "./ladderDocuments";

function requirePlayerOrCaptain({ group, ladder }: LadderTransaction, challenge: Challenge, userId: string): void {
  requireMember(group, userId);
  const ownRung = ladder.rungs.find((rung) => rung.userId === userId);
  if (!includesMember(challenge, ownRung?.memberId) && !group.captainIds.includes(userId)) {
    throw new RequestError("notParticipant", `user ${userId} is not a player or captain of challenge ${challenge.id}`);
  }
}

function requireUnplayed({ id, status }: Challenge): void {
  if (status === "played") throw new RequestError("matchAlreadyReported", `challenge ${id} has a result`);
}

/** The first report counts. Repeating it changes nothing, and a different one is refused. */
export const reportMatch = implementCallable(reportMatchCallable, ({ challengeId, result, ...key }, { userId }) =>
  runLadderTransaction(key, async (ladderTransaction) => {
    const { transaction, ladder, openChallenges } = ladderTransaction;
    const reference = getChallengeReference(ladder, challengeId);
    const challenge = await readDocument(reference, transaction);
    requirePlayerOrCaptain(ladderTransaction, challenge, userId);
    if (isEqual(challenge.result, result)) return null;
    requireUnplayed(challenge);
    if (challenge.status === "void") throw new RequestError("challengeVoided", `challenge ${challengeId} is void`);

    transaction.set(reference, { ...challenge, status: "played", result, playedAt: Date.now() });
    writeLadder(
      { ...ladderTransaction, openChallenges: openChallenges.filter(({ id }) => id !== challengeId) },
      { rungs: applyMatchResult(ladder.rungs, challenge, result), latestMatchId: challengeId },
    );
    return null;
  }),
);

export const correctMatch = implementCallable(correctMatchCallable, ({ challengeId, result, ...key }, { userId }) =>
  runLadderTransaction(key, async (ladderTransaction) => {
    const { transaction, group, ladder } = ladderTransaction;
    requireCaptain(group, userId);
    requireActiveLadder(ladder);
    if (ladder.latestMatchId !== challengeId) {
      throw new RequestError("notLatestMatch", `challenge ${challengeId} is not latestMatchId ${ladder.latestMatchId}`);
    }
    const reference = getChallengeReference(ladder, challengeId);
    const challenge = await readDocument(reference, transaction);
    transaction.set(reference, { ...challenge, result });
    // A corrected margin must not revert a captain's later reordering of the pair.
    if (challenge.result?.outcome !== result.outcome) {
      writeLadder(ladderTransaction, { rungs: applyMatchResult(ladder.rungs, challenge, result) });
    }
    return null;
  }),
);

export const voidChallenge = implementCallable(voidChallengeCallable, ({ challengeId, ...key }, { userId }) =>
  runLadderTransaction(key, async ({ transaction, group, ladder }) => {
    requireCaptain(group, userId);
    const reference = getChallengeReference(ladder, challengeId);
    requireUnplayed(await readDocument(reference, transaction));
    transaction.update(reference, { status: "void" });
    return null;
  }),
);
