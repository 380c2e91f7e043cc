import { randomUUID } from "node:crypto";
import { readDeviceTokens } from "@turncard/functions/alerts/readDeviceTokens";
import { deletePushTokenCallable, savePushTokenCallable } from "@turncard/lib/callables/alerts";
import type { DeviceToken } from "@turncard/lib/schema/alerts";
import type { User } from "@turncard/lib/schema/user";
import { getFirestore } from "firebase-admin/firestore";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { callAs } from "../../dev/fixtures/server";

let maya: User;
let sam: User;
let deviceToken: DeviceToken;

beforeEach(async () => {
  maya = await createAccount("Maya Ortiz");
  sam = await createAccount("Sam Whitlock");
  deviceToken = { token: `fcm:${randomUUID()}`, platform: "android" };
});

describe("savePushToken", () => {
  test("keeps the token when the request is repeated", async () => {
    await callAs(sam, savePushTokenCallable, deviceToken);

    await callAs(sam, savePushTokenCallable, deviceToken);

    expect(await readDeviceTokens([sam.id])).toMatchObject([deviceToken]);
  });

  test("takes the token from the phone's previous account", async () => {
    await callAs(maya, savePushTokenCallable, deviceToken);

    await callAs(sam, savePushTokenCallable, deviceToken);

    expect(await readDeviceTokens([maya.id])).toEqual([]);
  });

  test("keeps the account's other phones", async () => {
    await callAs(sam, savePushTokenCallable, deviceToken);

    await callAs(sam, savePushTokenCallable, { token: randomUUID(), platform: "ios" });

    expect(await readDeviceTokens([sam.id])).toHaveLength(2);
  });

  test.each([0, 4097])("refuses a token of %i characters", async (length) => {
    const request = callAs(sam, savePushTokenCallable, { token: "a".repeat(length), platform: "ios" });

    await expect(request).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a deleted account", async () => {
    const request = callAs({ id: "deleted" }, savePushTokenCallable, deviceToken);

    await expect(request).rejects.toMatchObject({ code: "signedOut" });
  });
});

describe("deletePushToken", () => {
  test("deletes the caller's token", async () => {
    await callAs(sam, savePushTokenCallable, deviceToken);

    await callAs(sam, deletePushTokenCallable, deviceToken);

    expect(await readDeviceTokens([sam.id])).toEqual([]);
  });

  test("leaves another account's token", async () => {
    await callAs(sam, savePushTokenCallable, deviceToken);

    await callAs(maya, deletePushTokenCallable, deviceToken);

    expect(await readDeviceTokens([sam.id])).toMatchObject([deviceToken]);
  });
});

describe("a token that version 1.0.0 stored", () => {
  beforeEach(async () => {
    const reference = getFirestore().doc(`users/${maya.id}/pushTokens/${encodeURIComponent(deviceToken.token)}`);
    await reference.set({ ownerId: maya.id, ...deviceToken });
  });

  test("still receives alerts", async () => {
    expect(await readDeviceTokens([maya.id])).toMatchObject([deviceToken]);
  });

  test("is taken by the phone's next account", async () => {
    await callAs(sam, savePushTokenCallable, deviceToken);

    expect(await readDeviceTokens([maya.id])).toEqual([]);
  });
});
