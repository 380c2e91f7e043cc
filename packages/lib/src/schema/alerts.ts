import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { idSchema } from "./primitives";

/** The screen that a tapped alert opens. Every value is a string, as Android's push data requires. */
export const alertTargetSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("outing"), outingId: idSchema }),
  z.object({ kind: z.literal("ladder"), groupId: idSchema, ladderId: idSchema }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** The id is the user id. A player with no document has alerts on. */
const alertPreferenceSchema = z.object({ id: idSchema, ownerId: idSchema, isEnabled: z.boolean() });
export type AlertPreference = z.infer<typeof alertPreferenceSchema>;

export function getAlertPreferenceCollection(outingId: string): CollectionDefinition<AlertPreference> {
  return { path: `outings/${outingId}/alertPreferences`, schema: alertPreferenceSchema };
}

/** An APNs or FCM token. The stored document also has `ownerId`. */
export const deviceTokenSchema = z.object({ token: z.string(), platform: z.enum(["ios", "android"]) });
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export function getPushTokenPath(userId: string, token: string): string {
  return `users/${userId}/pushTokens/${encodeURIComponent(token)}`;
}
