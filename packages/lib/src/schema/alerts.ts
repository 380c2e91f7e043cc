import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { eventScopeSchema } from "./eventScope";
import { idSchema } from "./primitives";

/** The screen that a tapped alert opens. Every value is a string, as Android's push data requires. */
export const alertTargetSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("outing"), outingId: idSchema }),
  z.object({ kind: z.literal("thread"), eventKind: eventScopeSchema.shape.kind, eventId: idSchema }),
  z.object({ kind: z.literal("ladder"), groupId: idSchema, ladderId: idSchema }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** The id is the user id. A player with no document has alerts on. */
const alertPreferenceSchema = z.object({ id: idSchema, ownerId: idSchema, isEnabled: z.boolean() });
export type AlertPreference = z.infer<typeof alertPreferenceSchema>;

export function getAlertPreferenceCollection(outingId: string): CollectionDefinition<AlertPreference> {
  return { path: `outings/${outingId}/alertPreferences`, schema: alertPreferenceSchema };
}

const MAX_TOKEN_LENGTH = 4096;

/** An APNs or FCM token. */
export const deviceTokenSchema = z.object({
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
  platform: z.enum(["ios", "android"]),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
