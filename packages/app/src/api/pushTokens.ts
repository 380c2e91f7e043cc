import { type DeviceToken, getPushTokenPath } from "@turncard/lib/schema/alerts";
import { deleteDoc, doc, setDoc } from "firebase/firestore";
import type { FirebaseClient } from "./firebaseClient";

/** Offline, the promise stays pending until the connection returns. */
export function savePushToken({ firestore }: FirebaseClient, userId: string, deviceToken: DeviceToken): Promise<void> {
  return setDoc(doc(firestore, getPushTokenPath(userId, deviceToken.token)), { ownerId: userId, ...deviceToken });
}

/** Offline, the promise stays pending until the connection returns. */
export function deletePushToken({ firestore }: FirebaseClient, userId: string, token: string): Promise<void> {
  return deleteDoc(doc(firestore, getPushTokenPath(userId, token)));
}
