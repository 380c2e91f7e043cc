import { defineSecret, defineString } from "firebase-functions/params";
import { createRelayPushSender } from "./createRelayPushSender";
import type { PushSender } from "./pushSender";

export interface AlertServices {
  pushSender: PushSender;
}

/** A secret, because it can hold the relay's password. */
export const pushRelayUrl = defineSecret("PUSH_RELAY_URL");

const iosBundleId = defineString("IOS_BUNDLE_ID", {
  description: "The iOS app's bundle identifier, which is the topic of its push notifications",
  default: "golf.turncard.app",
});

export function createProductionAlertServices(): AlertServices {
  return { pushSender: createRelayPushSender(() => ({ url: pushRelayUrl.value(), iosBundleId: iosBundleId.value() })) };
}
