import type { AlertTarget, DeviceToken } from "@turncard/lib/schema/alerts";
import { chunk, forEachAsync, partition, uniq } from "es-toolkit";
import { z } from "zod";
import type { PushSender } from "./pushSender";
import { deleteMatchingTokens, queryAllPushTokens } from "./pushTokenDocuments";
import { readDeviceTokens } from "./readDeviceTokens";

const RELAY_TIMEOUT_MS = 5000;
/** FCM's limit for one multicast message. */
const MAX_TOKENS_PER_NOTIFICATION = 500;
/**
 * The errors of APNs, then of FCM, for a token that will never be valid again. "BadDeviceToken" is not one: APNs also
 * returns it for every token when the relay is set to the wrong environment.
 */
const INVALID_TOKEN_ERRORS = ["Unregistered", "ExpiredToken", "Requested entity was not found.", "NotRegistered"];

const deliveryFailureSchema = z.object({ token: z.string(), error: z.string() });
type DeliveryFailure = z.infer<typeof deliveryFailureSchema>;

const relayResponseSchema = z.object({ logs: z.array(deliveryFailureSchema).default([]) });

interface RelaySettings {
  /** The relay's push endpoint. A user name and password in it are sent as Basic authentication. */
  url: string;
  iosBundleId: string;
}

function getPlatformFields(platform: DeviceToken["platform"], target: AlertTarget, iosBundleId: string): object {
  // On Android a `topic` would broadcast the alert. On iOS expo-notifications reads data from the `body` key only.
  return platform === "ios"
    ? { platform: 1, topic: iosBundleId, sound: "default", data: { body: target } }
    : { platform: 2, priority: "high", data: target };
}

async function postNotifications(url: string, notifications: readonly object[]): Promise<DeliveryFailure[]> {
  const { origin, pathname, search, username, password } = new URL(url);
  const headers = new Headers({ "Content-Type": "application/json" });
  if (username) {
    const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`));
    headers.set("Authorization", `Basic ${credentials.toString("base64")}`);
  }
  const response = await fetch(origin + pathname + search, {
    method: "POST",
    headers,
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`push relay responded with status ${response.status}: ${await response.text()}`);
  return relayResponseSchema.parse(await response.json()).logs;
}

/** Deletes the tokens that are no longer valid, and rejects when any other delivery failed. */
async function handleFailures(failures: readonly DeliveryFailure[]): Promise<void> {
  const [tokenFailures, otherFailures] = partition(failures, ({ error }) => INVALID_TOKEN_ERRORS.includes(error));
  await forEachAsync(tokenFailures, ({ token }) => deleteMatchingTokens(queryAllPushTokens(), token));
  if (otherFailures.length > 0) {
    const errors = uniq(otherFailures.map(({ error }) => error));
    throw new Error(`push relay reported failureCount ${otherFailures.length}: ${errors.join("; ")}`);
  }
}

/**
 * Sends through a self-hosted relay that accepts gorush's request format. `getSettings` runs at each send, because
 * function parameters have no value while the module loads.
 */
export function createRelayPushSender(getSettings: () => RelaySettings): PushSender {
  return {
    async send(userIds, title, body, target) {
      const { url, iosBundleId } = getSettings();
      const deviceTokens = await readDeviceTokens(userIds);
      const notifications = (["ios", "android"] as const).flatMap((platform) => {
        const platformTokens = deviceTokens.filter((device) => device.platform === platform).map(({ token }) => token);
        return chunk(platformTokens, MAX_TOKENS_PER_NOTIFICATION).map((tokens) => ({
          tokens,
          title,
          message: body,
          ...getPlatformFields(platform, target, iosBundleId),
        }));
      });
      if (notifications.length > 0) await handleFailures(await postNotifications(url, notifications));
    },
  };
}
