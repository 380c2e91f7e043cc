import { z } from "zod";
import { eventScopeSchema } from "../schema/eventScope";
import { idSchema } from "../schema/primitives";
import { defineCallable } from "./defineCallable";

const messageRequestSchema = z.object({ scope: eventScopeSchema, messageId: idSchema });

/** Pins a message as the notice, replacing any other. A null `messageId` clears the notice. */
export const setNoticeCallable = defineCallable({
  name: "setNotice",
  requestSchema: messageRequestSchema.extend({ messageId: idSchema.nullable() }),
  responseSchema: z.null(),
});

export const deleteMessageCallable = defineCallable({
  name: "deleteMessage",
  requestSchema: messageRequestSchema,
  responseSchema: z.null(),
});

export const reportMessageCallable = defineCallable({
  name: "reportMessage",
  requestSchema: messageRequestSchema,
  responseSchema: z.null(),
});

/** Closes a report and keeps its message. */
export const dismissReportCallable = defineCallable({
  name: "dismissReport",
  requestSchema: messageRequestSchema,
  responseSchema: z.null(),
});

/** The phone generates `messageId`, so that a repeated request announces nothing twice. */
export const announceBeerCartCallable = defineCallable({
  name: "announceBeerCart",
  requestSchema: z.object({ outingId: idSchema, messageId: idSchema }),
  responseSchema: z.null(),
});
