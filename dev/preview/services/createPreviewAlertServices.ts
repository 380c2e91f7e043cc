import { noop } from "es-toolkit";
import { type FirebaseOptions, initializeApp } from "firebase/app";
import {
  arrayRemove,
  collection,
  connectFirestoreEmulator,
  type Firestore,
  getFirestore,
  onSnapshot,
  query,
  updateDoc,
  where,
} from "firebase/firestore";
import type { FirebaseClient } from "@/api/firebaseClient";
import type { AlertServices, PushGateway, PushPermission } from "@/services/alertServices";
import { getServicePort } from "../../backend/addresses";
import { RECORDED_PUSH_COLLECTION } from "../../functions/recordedPush";
import { showSystemAlert } from "./showSystemAlert";

/** Set this item to "denied" to preview a phone that refused notifications. */
const PERMISSION_KEY = "preview:pushPermission";
const TOKEN_KEY = "preview:pushToken";

/** The emulator's "owner" token reads the recorded pushes, which the app's security rules do not know. */
function connectAsEmulatorOwner(options: FirebaseOptions, host: string): Firestore {
  const firestore = getFirestore(initializeApp(options, "pushGateway"));
  const port = getServicePort("firestore", Number(location.port));
  connectFirestoreEmulator(firestore, host, port, { mockUserToken: "owner" });
  return firestore;
}

/** Stands in for the system's notifications: it receives what the recording sender addressed to this browser's token. */
export function createPreviewAlertServices({ firestore }: FirebaseClient, functionsUrl: string): AlertServices {
  const pushes = collection(
    connectAsEmulatorOwner(firestore.app.options, new URL(functionsUrl).hostname),
    RECORDED_PUSH_COLLECTION.path,
  );
  const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
  localStorage.setItem(TOKEN_KEY, token);

  const pushGateway: PushGateway = {
    getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ?? "undetermined") as PushPermission,
    async requestPermission() {
      localStorage.setItem(PERMISSION_KEY, "granted");
      return "granted";
    },
    // Acts as a user who allows notifications in Settings and returns to the app.
    async openSettings() {
      localStorage.setItem(PERMISSION_KEY, "granted");
      document.dispatchEvent(new Event("visibilitychange"));
    },
    register: async () => ({ token, platform: "ios" }),
    unregister: async () => {},
    onTokenChange: () => noop,
    onReceive: (listener) =>
      onSnapshot(query(pushes, where("pendingTokens", "array-contains", token)), (snapshot) => {
        for (const { doc } of snapshot.docChanges().filter(({ type }) => type === "added")) {
          const push = RECORDED_PUSH_COLLECTION.schema.parse({ ...doc.data(), id: doc.id });
          showSystemAlert(push, () => listener(push.target));
          void updateDoc(doc.ref, { pendingTokens: arrayRemove(token) });
        }
      }),
  };
  return { pushGateway };
}
