import { alertTargetSchema, type DeviceToken, deviceTokenSchema } from "@turncard/lib/schema/alerts";
import { openSettings } from "expo-linking";
import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  type DevicePushToken,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
} from "expo-notifications";
import type { AlertServices, PushGateway, PushPermission } from "@/services/alertServices";

/** Equal to the plugin's `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = "alerts";

function toDeviceToken({ type, data }: DevicePushToken): DeviceToken {
  return deviceTokenSchema.parse({ platform: type, token: data });
}

/** `status` is not used, because Android 13 and later report "denied" before the first prompt. */
function toPushPermission({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

const nativePushGateway: PushGateway = {
  getPermission: async () => toPushPermission(await getPermissionsAsync()),
  requestPermission: async () => toPushPermission(await requestPermissionsAsync()),
  openSettings,
  async register() {
    await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: "Outing alerts",
      importance: AndroidImportance.HIGH,
    });
    return toDeviceToken(await getDevicePushTokenAsync());
  },
  async unregister() {
    clearLastNotificationResponse();
    await Promise.all([dismissAllNotificationsAsync(), unregisterForNotificationsAsync()]);
  },
  onTokenChange(listener) {
    const subscription = addPushTokenListener((token) => listener(toDeviceToken(token)));
    return () => subscription.remove();
  },
  onReceive(listener) {
    function handleResponse(response: NotificationResponse | null): void {
      if (!response) return;
      // The library keeps the last response, which would open again for the next subscriber.
      clearLastNotificationResponse();
      const target = alertTargetSchema.safeParse(response.notification.request.content.data).data;
      if (target) listener(target);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },
};

export function createNativeAlertServices(): AlertServices {
  // Without a handler the library discards an alert that arrives while the app is open. Android shows no banner for a
  // silent one.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { pushGateway: nativePushGateway };
}
