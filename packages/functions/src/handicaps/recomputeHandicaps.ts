import { collectHandicapCards } from "@turncard/lib/handicap/handicapCards";
import { selectHistoryCards } from "@turncard/lib/handicap/handicapHistory";
import { computeGroupHandicap } from "@turncard/lib/handicap/handicapIndex";
import { combineCards } from "@turncard/lib/handicap/handicapRounds";
import type { GroupHandicap } from "@turncard/lib/schema/groupHandicap";
import { getOutingResultCollection, type OutingResult } from "@turncard/lib/schema/outingResult";
import { isEqual } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { findDocuments, MAX_QUERY_VALUE_COUNT, openCollection, readDocuments } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { getMemberReference } from "../groups/groupDocuments";
import { getGroupHandicapReference, getPersonalHandicapReference, type HandicapScope } from "./handicapDocuments";
import { readGroupHandicaps } from "./readHandicapIndexes";
import { type IndexUpdate, updateUnscoredEntries } from "./updateUnscoredEntries";

interface RecomputeScope extends HandicapScope {
  memberIds: readonly string[];
}

type SeedSelector = (storedHandicap: GroupHandicap) => number | null;

function readResults(transaction: Transaction, { groupId, isSim, memberIds }: RecomputeScope): Promise<OutingResult[]> {
  const query = openCollection(getOutingResultCollection(groupId)).where("isSim", "==", isSim);
  const canFilterByMember = memberIds.length <= MAX_QUERY_VALUE_COUNT;
  return readDocuments(
    canFilterByMember ? query.where("memberIds", "array-contains-any", memberIds) : query,
    transaction,
  );
}

async function writeHandicaps(
  transaction: Transaction,
  scope: RecomputeScope,
  selectSeedIndex: SeedSelector,
): Promise<IndexUpdate[]> {
  const { groupId, isSim, memberIds } = scope;
  const cardsByMemberId = collectHandicapCards(await readResults(transaction, scope));
  const storedHandicaps = await readGroupHandicaps(transaction, scope, memberIds);
  const memberReferences = memberIds.map((memberId) => getMemberReference(groupId, memberId));

  for (const member of await findDocuments(memberReferences, transaction)) {
    if (!member?.userId) continue;
    const reference = getPersonalHandicapReference(scope, member.userId);
    transaction.set(reference, {
      id: reference.id,
      isSim,
      cards: selectHistoryCards(cardsByMemberId.get(member.id) ?? []),
    });
  }

  return storedHandicaps.map((storedHandicap) => {
    const { memberId } = storedHandicap;
    const { rounds } = combineCards(cardsByMemberId.get(memberId) ?? []);
    const handicap = { ...storedHandicap, ...computeGroupHandicap(rounds, selectSeedIndex(storedHandicap)) };
    if (!isEqual(handicap, storedHandicap)) transaction.set(getGroupHandicapReference(scope, memberId), handicap);
    return { memberId, previousIndex: storedHandicap.index, index: handicap.index };
  });
}

/**
 * Rebuilds the members' group handicaps and personal records from the group's results, so it is idempotent. Call it
 * after a result or a member's account has changed. Seeds are kept unless `selectSeedIndex` replaces them.
 */
export async function recomputeHandicaps(
  scope: RecomputeScope,
  selectSeedIndex: SeedSelector = ({ seedIndex }) => seedIndex,
): Promise<void> {
  if (scope.memberIds.length === 0) return;
  const indexUpdates = await runTransaction(`groups/${scope.groupId}/handicaps`, (transaction) =>
    writeHandicaps(transaction, scope, selectSeedIndex),
  );
  await updateUnscoredEntries(scope, indexUpdates);
}
