import { alertTargetSchema } from "@turncard/lib/schema/alerts";
import { z } from "zod";

const recordedPushSchema = z.object({
  id: z.string(),
  userIds: z.array(z.string()),
  /** The device tokens that have not received it yet. A preview phone removes its own. */
  pendingTokens: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  target: alertTargetSchema,
  sentAt: z.number(),
});
export type RecordedPush = z.infer<typeof recordedPushSchema>;

/** In the Firestore emulator, because the functions, the tests and the preview are separate processes. */
export const RECORDED_PUSH_COLLECTION = { path: "recordedPushes", schema: recordedPushSchema };
