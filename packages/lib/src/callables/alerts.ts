import { z } from "zod";
import { deviceTokenSchema } from "../schema/alerts";
import { defineCallable } from "./defineCallable";

/** Makes the caller the only account whose alerts go to this token. */
export const savePushTokenCallable = defineCallable({
  name: "savePushToken",
  requestSchema: deviceTokenSchema,
  responseSchema: z.null(),
});

export const deletePushTokenCallable = defineCallable({
  name: "deletePushToken",
  // Sign-out waits for it.
  timeoutMs: 4000,
  requestSchema: deviceTokenSchema.pick({ token: true }),
  responseSchema: z.null(),
});
