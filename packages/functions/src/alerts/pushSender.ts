import type { AlertTarget } from "@turncard/lib/schema/alerts";
import { warn } from "firebase-functions/logger";

export interface PushSender {
  /** Pushes an alert to every phone of `userIds`. Rejects when delivery fails. */
  send(userIds: readonly string[], title: string, body: string, target: AlertTarget): Promise<void>;
}

/** An alert is never retried, and its failure never fails the change that caused it. */
export function logDroppedAlert(error: unknown): void {
  warn("push delivery failed; the alert is dropped", error);
}
