import { z } from "zod";
import { LIMITS } from "../limits";
import type { CollectionDefinition } from "./collection";
import { type EventScope, getEventPath } from "./eventScope";
import { idSchema, timestampSchema } from "./primitives";

export const messageTextSchema = z
  .string()
  .trim()
  .min(1, "Write a message.")
  // Security rules count UTF-16 code units, whereas `max` counts code points.
  .refine((text) => text.length <= LIMITS.messageLength, `Use ${LIMITS.messageLength} characters or fewer.`);

export const messageSchema = z.object({
  id: z.string(),
  ownerId: idSchema,
  authorName: z.string(),
  text: z.string(),
  /** A chat message has the kind "notice" while it is pinned. */
  kind: z.enum(["chat", "notice", "beerCart"]),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export function getMessageCollection(scope: EventScope): CollectionDefinition<Message> {
  return { path: `${getEventPath(scope)}/messages`, schema: messageSchema };
}

/** A report is a copy of the message, under the same id. It does not record who reported it. */
export function getMessageReportCollection(scope: EventScope): CollectionDefinition<Message> {
  return { path: `${getEventPath(scope)}/messageReports`, schema: messageSchema };
}
