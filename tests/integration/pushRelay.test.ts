import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { createRelayPushSender } from "@turncard/functions/alerts/createRelayPushSender";
import { readDeviceTokens } from "@turncard/functions/alerts/readDeviceTokens";
import { savePushTokenCallable } from "@turncard/lib/callables/alerts";
import type { DeviceToken } from "@turncard/lib/schema/alerts";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { LOOPBACK_HOST } from "../../dev/backend/addresses";
import { createAccount } from "../../dev/fixtures/accounts";
import { callAs } from "../../dev/fixtures/server";

interface Relay {
  requests: { method?: string; path?: string; authorization?: string; body: unknown }[];
  sendAlert(userIds: string[]): Promise<void>;
}

interface RelayOptions {
  statusCode?: number;
  credentials?: string;
  /** The failed deliveries that the relay reports. */
  errorByToken?: Record<string, string>;
}

/** Starts a local HTTP server, and a production sender that is addressed to it. */
async function startRelay({
  statusCode = 200,
  credentials = "",
  errorByToken = {},
}: RelayOptions = {}): Promise<Relay> {
  const requests: Relay["requests"] = [];
  const logs = Object.entries(errorByToken).map(([token, error]) => ({ type: "failed-push", token, error }));
  const server = createServer(async (request, response) => {
    const { method, url: path, headers } = request;
    requests.push({ method, path, authorization: headers.authorization, body: await json(request) });
    response.writeHead(statusCode).end(JSON.stringify({ success: "ok", logs }));
  }).listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  onTestFinished(() => void server.close());

  const url = `http://${credentials}${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/api/push`;
  const sender = createRelayPushSender(() => ({ url, iosBundleId: "golf.turncard.app" }));
  return {
    requests,
    sendAlert: (userIds) => sender.send(userIds, "Birdie", "Hole 4", { kind: "outing", outingId: "outing" }),
  };
}

async function createUserWithPhone(deviceToken: DeviceToken): Promise<string> {
  const user = await createAccount("Sam Whitlock");
  await callAs(user, savePushTokenCallable, deviceToken);
  return user.id;
}

test("posts an iOS notification with the bundle id as its topic", async () => {
  const { requests, sendAlert } = await startRelay();

  await sendAlert([await createUserWithPhone({ token: "apns", platform: "ios" })]);

  const expectedNotification = {
    tokens: ["apns"],
    platform: 1,
    topic: "golf.turncard.app",
    sound: "default",
    title: "Birdie",
    message: "Hole 4",
    data: { body: { kind: "outing", outingId: "outing" } },
  };
  expect(requests).toEqual([{ method: "POST", path: "/api/push", body: { notifications: [expectedNotification] } }]);
});

test("posts an Android notification with no topic", async () => {
  const { requests, sendAlert } = await startRelay();

  await sendAlert([await createUserWithPhone({ token: "fcm:1", platform: "android" })]);

  const expectedNotification = {
    tokens: ["fcm:1"],
    platform: 2,
    priority: "high",
    title: "Birdie",
    message: "Hole 4",
    data: { kind: "outing", outingId: "outing" },
  };
  expect(requests[0]?.body).toEqual({ notifications: [expectedNotification] });
});

test("reaches the last of 288 recipients", async () => {
  const { requests, sendAlert } = await startRelay();
  const lastUserId = await createUserWithPhone({ token: "last", platform: "ios" });

  await sendAlert([...range(287).map((index) => `no-phone-${index}`), lastUserId]);

  expect(requests).toMatchObject([{ body: { notifications: [{ tokens: ["last"] }] } }]);
});

test("sends the URL's credentials as Basic authentication", async () => {
  const { requests, sendAlert } = await startRelay({ credentials: "turncard:p%40ss@" });

  await sendAlert([await createUserWithPhone({ token: "apns", platform: "ios" })]);

  expect(requests[0]?.authorization).toBe(`Basic ${btoa("turncard:p@ss")}`);
});

test("makes no request when no recipient has a token", async () => {
  const { requests, sendAlert } = await startRelay();

  await sendAlert(["no-phone"]);

  expect(requests).toEqual([]);
});

test("rejects when the relay responds with an error", async () => {
  const { sendAlert } = await startRelay({ statusCode: 503 });

  const delivery = sendAlert([await createUserWithPhone({ token: "apns", platform: "ios" })]);

  await expect(delivery).rejects.toThrow("push relay responded with status 503");
});

test.each([
  ["ios", "Unregistered"],
  ["android", "Requested entity was not found."],
] as const)("deletes only the %s token that fails with %j", async (platform, error) => {
  const { sendAlert } = await startRelay({ errorByToken: { uninstalled: error } });
  const userIds = [
    await createUserWithPhone({ token: "uninstalled", platform }),
    await createUserWithPhone({ token: "installed", platform }),
  ];

  await sendAlert(userIds);

  expect(await readDeviceTokens(userIds)).toMatchObject([{ token: "installed" }]);
});

test("rejects and keeps the token when its failure can be the relay's", async () => {
  const { sendAlert } = await startRelay({ errorByToken: { apns: "BadDeviceToken" } });
  const userIds = [await createUserWithPhone({ token: "apns", platform: "ios" })];

  await expect(sendAlert(userIds)).rejects.toThrow("push relay reported failureCount 1: BadDeviceToken");

  expect(await readDeviceTokens(userIds)).toMatchObject([{ token: "apns" }]);
});
