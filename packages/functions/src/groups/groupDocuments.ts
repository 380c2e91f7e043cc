import { GROUP_COLLECTION, type Group, getMemberCollection, type Member } from "@turncard/lib/schema/group";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { openCollection, readDocuments } from "../database/documents";
import { runTransaction } from "../database/transactions";

export function getGroupReference(groupId: string): DocumentReference<Group> {
  return openCollection(GROUP_COLLECTION).doc(groupId);
}

export function getMemberReference(groupId: string, memberId: string): DocumentReference<Member> {
  return openCollection(getMemberCollection(groupId)).doc(memberId);
}

export function runGroupTransaction<Result>(
  groupId: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(getGroupReference(groupId).path, update);
}

export function readUserGroups(userId: string): Promise<Group[]> {
  return readDocuments(openCollection(GROUP_COLLECTION).where("userIds", "array-contains", userId));
}
