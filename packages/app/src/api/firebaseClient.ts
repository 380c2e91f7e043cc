import { type FirebaseOptions, initializeApp } from "firebase/app";
import { type Auth, initializeAuth, type Persistence } from "firebase/auth";
import { disableNetwork, enableNetwork, type Firestore, getFirestore } from "firebase/firestore";
import { type Functions, getFunctions } from "firebase/functions";

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app), functions: getFunctions(app) };
}

/** On a phone Firestore gets no connectivity events, and would wait out its backoff of up to a minute. */
export function setNetworkEnabled({ firestore }: FirebaseClient, isEnabled: boolean): Promise<void> {
  return isEnabled ? enableNetwork(firestore) : disableNetwork(firestore);
}
