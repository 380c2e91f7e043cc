import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import { GROUP_COLLECTION, getMemberCollection, type Member } from "@turncard/lib/schema/group";
import type { User } from "@turncard/lib/schema/user";
import { getFullName, getNameKey } from "@turncard/lib/text/names";
import { FieldValue, type Query, type Transaction } from "firebase-admin/firestore";
import { openCollection, readDocuments } from "../database/documents";

function queryUnmergedMembers(groupId: string): Query<Member> {
  return openCollection(getMemberCollection(groupId)).where("mergedIntoMemberId", "==", null);
}

/** Returns the group's members, less the guests that were merged into another member. */
export function readMembers(groupId: string, transaction?: Transaction): Promise<Member[]> {
  return readDocuments(queryUnmergedMembers(groupId), transaction);
}

export async function findUserMember(
  groupId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Member | undefined> {
  const [member] = await readDocuments(
    queryUnmergedMembers(groupId).where("userId", "==", userId).limit(1),
    transaction,
  );
  return member;
}

export async function requireMemberCapacity(
  groupId: string,
  addedCount: number,
  transaction: Transaction,
): Promise<void> {
  const memberCount = (await transaction.get(queryUnmergedMembers(groupId).count())).data().count + addedCount;
  if (memberCount > LIMITS.membersPerGroup) {
    throw new RequestError("groupFull", `memberCount ${memberCount} exceeds ${LIMITS.membersPerGroup}`);
  }
}

function insertMember(transaction: Transaction, fields: Pick<Member, "groupId" | "name" | "userId">): Member {
  const reference = openCollection(getMemberCollection(fields.groupId)).doc();
  const member = { ...fields, id: reference.id, nameKey: getNameKey(fields.name), mergedIntoMemberId: null };
  transaction.create(reference, member);
  return member;
}

export function addGuestMember(transaction: Transaction, groupId: string, name: string): Member {
  return insertMember(transaction, { groupId, name, userId: null });
}

/** Creates the member for `user` and grants their account access to the group. */
export function addUserMember(transaction: Transaction, groupId: string, user: User): Member {
  transaction.update(openCollection(GROUP_COLLECTION).doc(groupId), { userIds: FieldValue.arrayUnion(user.id) });
  return insertMember(transaction, { groupId, name: getFullName(user), userId: user.id });
}
