import type { LadderKey } from "@turncard/lib/callables/ladders";
import { getRungIndex, isAdjacentPairing } from "@turncard/lib/competitions/ladderRules";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Group } from "@turncard/lib/schema/group";
import { type Challenge, getChallengeCollection, getLadderCollection, type Ladder } from "@turncard/lib/schema/ladder";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { readGroup } from "../access/roles";
import { openCollection, readDocument, readDocuments } from "../database/documents";
import { runTransaction } from "../database/transactions";

export interface LadderTransaction {
  transaction: Transaction;
  group: Group;
  ladder: Ladder;
  openChallenges: Challenge[];
}

export function getLadderReference({ groupId, ladderId }: LadderKey): DocumentReference<Ladder> {
  return openCollection(getLadderCollection(groupId)).doc(ladderId);
}

export function getChallengeReference(ladder: Ladder, challengeId: string): DocumentReference<Challenge> {
  return openCollection(getChallengeCollection(ladder.groupId, ladder.id)).doc(challengeId);
}

/** Every change to a ladder reads its rungs and open challenges in one transaction, which serialises the changes. */
export function runLadderTransaction<Result>(
  key: LadderKey,
  update: (ladderTransaction: LadderTransaction) => Result | Promise<Result>,
): Promise<Result> {
  const reference = getLadderReference(key);
  const openChallengeQuery = openCollection(getChallengeCollection(key.groupId, key.ladderId)).where(
    "status",
    "==",
    "issued",
  );
  return runTransaction(reference.path, async (transaction) => {
    const group = await readGroup(key.groupId, transaction);
    const ladder = await readDocument(reference, transaction);
    const openChallenges = await readDocuments(openChallengeQuery, transaction);
    return update({ transaction, group, ladder, openChallenges });
  });
}

export function requireActiveLadder(ladder: Ladder): void {
  if (ladder.status !== "active") throw new RequestError("ladderCrowned", `ladder ${ladder.id} is crowned`);
}

/** Writes `changes`. An open challenge that they leave unplayable is voided, and one that they move is renumbered. */
export function writeLadder(
  { transaction, ladder, openChallenges }: LadderTransaction,
  changes: Partial<Ladder>,
): void {
  const changedLadder = { ...ladder, ...changes };
  transaction.set(getLadderReference({ groupId: ladder.groupId, ladderId: ladder.id }), changedLadder);
  for (const challenge of openChallenges) {
    const isPlayable = changedLadder.status === "active" && isAdjacentPairing(changedLadder.rungs, challenge);
    const rungNumber = getRungIndex(changedLadder.rungs, challenge.defenderId) + 1;
    const reference = getChallengeReference(ladder, challenge.id);
    if (!isPlayable) transaction.update(reference, { status: "void" });
    else if (rungNumber !== challenge.rungNumber) transaction.update(reference, { rungNumber });
  }
}
