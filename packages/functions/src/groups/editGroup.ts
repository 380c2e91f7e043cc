import { createGroupCallable, deleteCourseCallable, renameGroupCallable } from "@turncard/lib/callables/groups";
import { getCourseCollection } from "@turncard/lib/schema/course";
import { readGroup, readUser, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument, openCollection } from "../database/documents";
import { getGroupReference, runGroupTransaction } from "./groupDocuments";
import { insertGroup } from "./insertGroup";

export const createGroup = implementCallable(createGroupCallable, async ({ groupId, name }, { userId }) => {
  await runGroupTransaction(groupId, async (transaction) => {
    const user = await readUser(userId, transaction);
    const existingGroup = await findDocument(getGroupReference(groupId), transaction);
    if (existingGroup) requireCaptain(existingGroup, userId);
    else insertGroup(transaction, name, user, groupId);
  });
  return null;
});

export const renameGroup = implementCallable(renameGroupCallable, async ({ groupId, name }, { userId }) => {
  requireCaptain(await readGroup(groupId), userId);
  await getGroupReference(groupId).update({ name });
  return null;
});

/** Outings hold their own copy of a course, so none of them changes. */
export const deleteCourse = implementCallable(deleteCourseCallable, async ({ groupId, courseId }, { userId }) => {
  requireCaptain(await readGroup(groupId), userId);
  await openCollection(getCourseCollection(groupId)).doc(courseId).delete();
  return null;
});
