import type { FirebaseClient } from "@/api/firebaseClient";
import type { CardServices } from "./cardServices";

/** The services that queued writes use. None of them needs React Native, so Node scripts can send writes too. */
export interface WriteServices extends CardServices {
  firebase: FirebaseClient;
  reportError(error: unknown): void;
}
