import { createEmptyGroupHandicap, type GroupHandicap } from "@turncard/lib/schema/groupHandicap";
import type { Transaction } from "firebase-admin/firestore";
import { findDocuments } from "../database/documents";
import { getGroupHandicapReference, type HandicapScope } from "./handicapDocuments";

/** Returns the handicap of each of `memberIds`, which is empty for a member with no round and no seed. */
export async function readGroupHandicaps(
  transaction: Transaction,
  scope: HandicapScope,
  memberIds: readonly string[],
): Promise<GroupHandicap[]> {
  const references = memberIds.map((memberId) => getGroupHandicapReference(scope, memberId));
  const handicaps = await findDocuments(references, transaction);
  return memberIds.map((memberId, index) => handicaps[index] ?? createEmptyGroupHandicap(memberId, scope.isSim));
}

/** Returns the current group index of each of `memberIds` that has one. */
export async function readHandicapIndexes(
  transaction: Transaction,
  scope: HandicapScope,
  memberIds: readonly string[],
): Promise<Map<string, number>> {
  const handicaps = await readGroupHandicaps(transaction, scope, memberIds);
  return new Map(handicaps.flatMap(({ memberId, index }) => (index === null ? [] : [[memberId, index]])));
}
