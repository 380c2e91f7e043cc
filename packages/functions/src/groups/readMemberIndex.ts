import { indexMembers, type MemberById } from "@turncard/lib/competitions/linkedMembers";
import { getMemberCollection } from "@turncard/lib/schema/group";
import type { Transaction } from "firebase-admin/firestore";
import { openCollection, readDocuments } from "../database/documents";

/** Returns all of the group's members by id, including the guests that were merged into another member. */
export async function readMemberIndex(groupId: string, transaction: Transaction): Promise<MemberById> {
  return indexMembers(await readDocuments(openCollection(getMemberCollection(groupId)), transaction));
}
