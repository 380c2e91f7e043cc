import { RequestError } from "@turncard/lib/errors/RequestError";
import { GROUP_COLLECTION, type Group } from "@turncard/lib/schema/group";
import { USER_COLLECTION, type User } from "@turncard/lib/schema/user";
import type { Transaction } from "firebase-admin/firestore";
import { findDocument, openCollection, readDocument } from "../database/documents";

/** An ID token stays valid for an hour after its account is deleted, so a missing user counts as signed out. */
export async function readUser(userId: string, transaction?: Transaction): Promise<User> {
  const user = await findDocument(openCollection(USER_COLLECTION).doc(userId), transaction);
  if (!user) throw new RequestError("signedOut", `user ${userId} does not exist`);
  return user;
}

export function readGroup(groupId: string, transaction?: Transaction): Promise<Group> {
  return readDocument(openCollection(GROUP_COLLECTION).doc(groupId), transaction);
}

export function requireMember(group: Group, userId: string): void {
  if (!group.userIds.includes(userId)) {
    throw new RequestError("notMember", `user ${userId} is not a member of group ${group.id}`);
  }
}

export function requireCaptain(group: Group, userId: string): void {
  if (!group.captainIds.includes(userId)) {
    throw new RequestError("notCaptain", `user ${userId} is not a captain of group ${group.id}`);
  }
}
