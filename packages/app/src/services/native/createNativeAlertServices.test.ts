import * as Notifications from "expo-notifications";
import { createNativeAlertServices } from "./createNativeAlertServices";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const { pushGateway } = createNativeAlertServices();
const TARGET = { kind: "outing", outingId: "outing" };

function buildResponse(data: unknown): unknown {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("reports the permission %j as %s", async (permission, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(permission);

  expect(await pushGateway.getPermission()).toBe(expectedPermission);
});

test("registers with the native device token", async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "apns" });

  expect(await pushGateway.register()).toEqual({ platform: "ios", token: "apns" });
});

test("removes delivered alerts even when the token cannot be invalidated", async () => {
  library.unregisterForNotificationsAsync.mockRejectedValue(new Error("SERVICE_NOT_AVAILABLE"));

  await expect(pushGateway.unregister()).rejects.toThrow("SERVICE_NOT_AVAILABLE");

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("reports a replaced token", () => {
  const listener = jest.fn();
  pushGateway.onTokenChange(listener);

  library.addPushTokenListener.mock.lastCall[0]({ type: "android", data: "fcm" });

  expect(listener.mock.calls).toEqual([[{ platform: "android", token: "fcm" }]]);
});

test("reports the alert that launched the app", () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(buildResponse({ ...TARGET, "google.ttl": 60 }));

  pushGateway.onReceive(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test("reports an alert that is tapped while the app runs", () => {
  const listener = jest.fn();
  pushGateway.onReceive(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(TARGET));

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test("ignores an alert with an unknown target", () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(buildResponse({ kind: "tournament" }));

  pushGateway.onReceive(listener);

  expect(listener).not.toHaveBeenCalled();
});
