import { getCourseCollection, type SavedCourse } from "@turncard/lib/schema/course";
import { GROUP_COLLECTION, type Group, getMemberCollection, type Member } from "@turncard/lib/schema/group";
import { type GroupHandicap, getGroupHandicapCollection } from "@turncard/lib/schema/groupHandicap";
import { createDocumentSource, createQuerySource, type LiveSource } from "./liveSource";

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
