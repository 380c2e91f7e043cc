import { deviceTokenSchema } from "@turncard/lib/schema/alerts";
import { idSchema } from "@turncard/lib/schema/primitives";
import type { CollectionReference, Query } from "firebase-admin/firestore";
import { z } from "zod";
import { openCollection, openCollectionGroup } from "../database/documents";

/** A phone that receives the alerts of `ownerId`. No client can read it. */
const pushTokenSchema = deviceTokenSchema.extend({ id: z.string(), ownerId: idSchema });
type PushToken = z.infer<typeof pushTokenSchema>;

export function openUserPushTokens(userId: string): CollectionReference<PushToken> {
  return openCollection({ path: `users/${userId}/pushTokens`, schema: pushTokenSchema });
}

export function queryAllPushTokens(): Query<PushToken> {
  return openCollectionGroup("pushTokens", pushTokenSchema);
}

/** Deletes each document of `pushTokens` that holds `token`. */
export async function deleteMatchingTokens(pushTokens: Query<PushToken>, token: string): Promise<void> {
  const { docs } = await pushTokens.where("token", "==", token).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
