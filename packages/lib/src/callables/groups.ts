import { z } from "zod";
import { createNameSchema, idSchema } from "../schema/primitives";
import { defineCallable } from "./defineCallable";

export const groupNameSchema = createNameSchema("Name the group.");

export const createGroupCallable = defineCallable({
  name: "createGroup",
  /** The phone generates `groupId`, so that a retried request creates one group. */
  requestSchema: z.object({ groupId: idSchema, name: groupNameSchema }),
  responseSchema: z.null(),
});

export const renameGroupCallable = defineCallable({
  name: "renameGroup",
  requestSchema: z.object({ groupId: idSchema, name: groupNameSchema }),
  responseSchema: z.null(),
});

export const setCaptainCallable = defineCallable({
  name: "setCaptain",
  requestSchema: z.object({ groupId: idSchema, userId: idSchema, isCaptain: z.boolean() }),
  responseSchema: z.null(),
});

/** Members remove themselves to leave; only a captain removes another account. */
export const removeGroupUserCallable = defineCallable({
  name: "removeGroupUser",
  requestSchema: z.object({ groupId: idSchema, userId: idSchema }),
  responseSchema: z.null(),
});

export const deleteCourseCallable = defineCallable({
  name: "deleteCourse",
  requestSchema: z.object({ groupId: idSchema, courseId: idSchema }),
  responseSchema: z.null(),
});
