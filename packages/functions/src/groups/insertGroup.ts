import { randomUUID } from "node:crypto";
import { LIMITS } from "@turncard/lib/limits";
import { GROUP_COLLECTION, type Group } from "@turncard/lib/schema/group";
import type { User } from "@turncard/lib/schema/user";
import { minBy } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { openCollection, readDocuments } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { getGroupReference } from "./groupDocuments";
import { addUserMember } from "./members";

/** Creates a group whose only member is its captain. */
export function insertGroup(transaction: Transaction, name: string, captain: User, id: string = randomUUID()): Group {
  const group = { id, name, captainIds: [captain.id], userIds: [captain.id], createdAt: Date.now() };
  transaction.create(getGroupReference(id), group);
  addUserMember(transaction, group.id, captain);
  return group;
}

export function getDefaultGroupName({ firstName }: User): string {
  return `${firstName}'s group`.slice(0, LIMITS.nameLength);
}

/** Returns the oldest group that `user` captains, or a new one named after them. */
export function findOrCreateDefaultGroup(user: User): Promise<Group> {
  return runTransaction(`users/${user.id}`, async (transaction) => {
    const query = openCollection(GROUP_COLLECTION).where("captainIds", "array-contains", user.id);
    const oldestGroup = minBy(await readDocuments(query, transaction), (group) => group.createdAt);
    return oldestGroup ?? insertGroup(transaction, getDefaultGroupName(user), user);
  });
}
