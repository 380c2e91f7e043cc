import { connectAuthEmulator, signInWithCustomToken } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import type { FirebaseClient } from "@/api/firebaseClient";
import { getServicePort, PROJECT_ID } from "./addresses";

export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: "emulator" };

export function connectEmulators({ auth, firestore, functions }: FirebaseClient, host: string, appPort: number): void {
  connectAuthEmulator(auth, `http://${host}:${getServicePort("auth", appPort)}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, getServicePort("firestore", appPort));
  connectFunctionsEmulator(functions, host, getServicePort("functions", appPort));
}

/** Signs in with no code. Only the Auth emulator accepts an unsigned token. */
export async function signInAsTestUser({ auth }: FirebaseClient, userId: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}
