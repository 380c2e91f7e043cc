import { issueChallengeCallable } from "@turncard/lib/callables/ladders";
import { getRungIndex, requireValidChallenge } from "@turncard/lib/competitions/ladderRules";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Challenge, Ladder } from "@turncard/lib/schema/ladder";
import { requireMember } from "../access/roles";
import { logDroppedAlert } from "../alerts/pushSender";
import { implementCallable } from "../callables/implementCallable";
import { findDocument } from "../database/documents";
import type { FunctionServices } from "../services";
import {
  getChallengeReference,
  type LadderTransaction,
  requireActiveLadder,
  runLadderTransaction,
} from "./ladderDocuments";

/** A guest has no phone, so a captain issues their challenges. */
function requireChallengerRole({ group, ladder }: LadderTransaction, challengerId: string, userId: string): void {
  requireMember(group, userId);
  const challenger = ladder.rungs.find((rung) => rung.memberId === challengerId);
  const isCaptainOfGuest = challenger?.userId === null && group.captainIds.includes(userId);
  if (challenger?.userId !== userId && !isCaptainOfGuest) {
    throw new RequestError("notAllowed", `user ${userId} cannot issue a challenge for member ${challengerId}`);
  }
}

async function sendCallout(services: FunctionServices, ladder: Ladder, { rungNumber }: Challenge): Promise<void> {
  const [defender, challenger] = ladder.rungs.slice(rungNumber - 1);
  if (!defender?.userId || !challenger) return;
  await services.pushSender.send(
    [defender.userId],
    `${challenger.name} called you out`,
    `Rung ${rungNumber} of ${ladder.name} is on the line.`,
    { kind: "ladder", groupId: ladder.groupId, ladderId: ladder.id },
  );
}

export const issueChallenge = implementCallable(issueChallengeCallable, async (request, { userId, services }) => {
  const { challengeId, challengerId, defenderId } = request;
  const issued = await runLadderTransaction(request, async (ladderTransaction) => {
    const { transaction, ladder, openChallenges } = ladderTransaction;
    requireChallengerRole(ladderTransaction, challengerId, userId);
    const reference = getChallengeReference(ladder, challengeId);
    if (await findDocument(reference, transaction)) return null;

    requireActiveLadder(ladder);
    requireValidChallenge(ladder.rungs, openChallenges, request);
    const challenge: Challenge = {
      id: challengeId,
      edition: ladder.edition,
      challengerId,
      defenderId,
      rungNumber: getRungIndex(ladder.rungs, defenderId) + 1,
      status: "issued",
      result: null,
      issuedAt: Date.now(),
      playedAt: null,
    };
    transaction.create(reference, challenge);
    return { ladder, challenge };
  });
  if (issued) await sendCallout(services, issued.ladder, issued.challenge).catch(logDroppedAlert);
  return null;
});
