import type { AlertTarget, DeviceToken } from "@turncard/lib/schema/alerts";

/** "undetermined" means that the system can still show its prompt. */
export type PushPermission = "undetermined" | "granted" | "denied";

/** The phone's push notifications. The system displays each alert, also while the app is open. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<PushPermission>;
  /** Opens the system settings where a denied permission can be granted. */
  openSettings(): Promise<void>;
  register(): Promise<DeviceToken>;
  /** Invalidates the token that `register` returned, and removes the alerts that were delivered to it. */
  unregister(): Promise<void>;
  /** Reports each token that the system issues. Returns the unsubscribe function. */
  onTokenChange(listener: (deviceToken: DeviceToken) => void): () => void;
  /** Reports each alert that the user taps, including one that launched the app. Returns the unsubscribe function. */
  onReceive(listener: (target: AlertTarget) => void): () => void;
}

export interface AlertServices {
  pushGateway: PushGateway;
}
