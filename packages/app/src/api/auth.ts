import { verifyCodeCallable } from "@turncard/lib/callables/auth";
import { onAuthStateChanged, signInWithCustomToken, signOut } from "firebase/auth";
import { callFunction } from "./callFunction";
import type { FirebaseClient } from "./firebaseClient";

export async function signInWithCode(client: FirebaseClient, email: string, code: string): Promise<void> {
  const { customToken } = await callFunction(client, verifyCodeCallable, { email, code });
  await signInWithCustomToken(client.auth, customToken);
}

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

export function subscribeToUserId({ auth }: FirebaseClient, onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}
