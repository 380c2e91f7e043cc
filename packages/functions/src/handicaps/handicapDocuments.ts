import { type GroupHandicap, getGroupHandicapCollection, getGroupHandicapId } from "@turncard/lib/schema/groupHandicap";
import {
  getPersonalHandicapCollection,
  getPersonalHandicapRecordId,
  type PersonalHandicapRecord,
} from "@turncard/lib/schema/personalHandicap";
import type { DocumentReference } from "firebase-admin/firestore";
import { openCollection } from "../database/documents";

/** A group's outdoor or Sim records, which never mix. */
export interface HandicapScope {
  groupId: string;
  isSim: boolean;
}

export function getGroupHandicapReference(
  { groupId, isSim }: HandicapScope,
  memberId: string,
): DocumentReference<GroupHandicap> {
  return openCollection(getGroupHandicapCollection(groupId)).doc(getGroupHandicapId(memberId, isSim));
}

export function getPersonalHandicapReference(
  { groupId, isSim }: HandicapScope,
  userId: string,
): DocumentReference<PersonalHandicapRecord> {
  return openCollection(getPersonalHandicapCollection(userId)).doc(getPersonalHandicapRecordId(groupId, isSim));
}
