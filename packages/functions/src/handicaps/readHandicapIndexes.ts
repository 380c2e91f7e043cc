import { getGroupHandicapCollection, getGroupHandicapId } from "@turncard/lib/schema/groupHandicap";
import type { Outing } from "@turncard/lib/schema/outing";
import type { Transaction } from "firebase-admin/firestore";
import { openCollection } from "../database/documents";

/** Returns the current group index of each of `memberIds` that has one, outdoor or Sim as `isSim` selects. */
export async function readHandicapIndexes(
  transaction: Transaction,
  { groupId, isSim }: Pick<Outing, "groupId" | "isSim">,
  memberIds: readonly string[],
): Promise<Map<string, number>> {
  const indexByMemberId = new Map<string, number>();
  if (memberIds.length === 0) return indexByMemberId;

  const collection = openCollection(getGroupHandicapCollection(groupId));
  const references = memberIds.map((memberId) => collection.doc(getGroupHandicapId(memberId, isSim)));
  for (const snapshot of await transaction.getAll(...references)) {
    const handicap = snapshot.data();
    if (handicap && handicap.index !== null) indexByMemberId.set(handicap.memberId, handicap.index);
  }
  return indexByMemberId;
}
