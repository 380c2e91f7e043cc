import {
  CLAIM_ACTIVITY_COLLECTION,
  type Claim,
  type ClaimActivity,
  getClaimCollection,
} from "@turncard/lib/schema/claim";
import { getCourseCollection, type SavedCourse } from "@turncard/lib/schema/course";
import { GROUP_COLLECTION, type Group, getMemberCollection, type Member } from "@turncard/lib/schema/group";
import { type GroupHandicap, getGroupHandicapCollection } from "@turncard/lib/schema/groupHandicap";
import { getOutingResultCollection, type OutingResult } from "@turncard/lib/schema/outingResult";
import { getPersonalHandicapCollection, type PersonalHandicapRecord } from "@turncard/lib/schema/personalHandicap";
import { createDocumentSource, createOptionalDocumentSource, createQuerySource, type LiveSource } from "./liveSource";

export function getGroupSource(groupId: string): LiveSource<Group> {
  return createDocumentSource(GROUP_COLLECTION, groupId);
}

export function getUserGroupsSource(userId: string): LiveSource<Group[]> {
  return createQuerySource(GROUP_COLLECTION, { filters: [["userIds", "array-contains", userId]] });
}

/** Includes guests that were merged into another member. */
export function getMembersSource(groupId: string): LiveSource<Member[]> {
  return createQuerySource(getMemberCollection(groupId));
}

export function getCoursesSource(groupId: string): LiveSource<SavedCourse[]> {
  return createQuerySource(getCourseCollection(groupId));
}

export function getGroupHandicapsSource(groupId: string): LiveSource<GroupHandicap[]> {
  return createQuerySource(getGroupHandicapCollection(groupId));
}

/** The member's outdoor and Sim handicaps, where they exist. */
export function getMemberHandicapsSource(groupId: string, memberId: string): LiveSource<GroupHandicap[]> {
  return createQuerySource(getGroupHandicapCollection(groupId), { filters: [["memberId", "==", memberId]] });
}

export function getMemberResultsSource(groupId: string, memberId: string): LiveSource<OutingResult[]> {
  return createQuerySource(getOutingResultCollection(groupId), {
    filters: [["memberIds", "array-contains", memberId]],
  });
}

export function getPersonalHandicapsSource(userId: string): LiveSource<PersonalHandicapRecord[]> {
  return createQuerySource(getPersonalHandicapCollection(userId));
}

/** Newest first. For captains only. */
export function getClaimsSource(groupId: string): LiveSource<Claim[]> {
  return createQuerySource(getClaimCollection(groupId), { order: ["updatedAt", "desc"] });
}

/** For captains only. */
export function getPendingClaimsSource(groupId: string): LiveSource<Claim[]> {
  return createQuerySource(getClaimCollection(groupId), { filters: [["status", "==", "pending"]] });
}

export function getClaimActivitySource(userId: string): LiveSource<ClaimActivity | null> {
  return createOptionalDocumentSource(CLAIM_ACTIVITY_COLLECTION, userId);
}
