import type { AlertServices } from "@turncard/functions/alerts/alertServices";
import type { PushSender } from "@turncard/functions/alerts/pushSender";
import { readDeviceTokens } from "@turncard/functions/alerts/readDeviceTokens";
import { openCollection } from "@turncard/functions/database/documents";
import { RECORDED_PUSH_COLLECTION } from "./recordedPush";

const recordingPushSender: PushSender = {
  async send(userIds, title, body, target) {
    const sentAt = Date.now();
    const pendingTokens = (await readDeviceTokens(userIds)).map(({ token }) => token);
    const reference = openCollection(RECORDED_PUSH_COLLECTION).doc();
    await reference.set({ id: reference.id, userIds: [...userIds], pendingTokens, title, body, target, sentAt });
  },
};

export function createDevelopmentAlertServices(): AlertServices {
  return { pushSender: recordingPushSender };
}
