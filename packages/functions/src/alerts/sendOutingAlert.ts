import type { AlertText } from "@turncard/lib/alerts/alertText";
import { getAlertPreferenceCollection } from "@turncard/lib/schema/alerts";
import type { Outing } from "@turncard/lib/schema/outing";
import { difference } from "es-toolkit";
import { openCollection, readDocuments } from "../database/documents";
import { logDroppedAlert, type PushSender } from "./pushSender";

interface OutingAlert extends AlertText {
  outing: Outing;
  authorId: string;
}

/** Pushes an alert to the outing's players who have alerts on, except its author. Never rejects. */
export async function sendOutingAlert(
  pushSender: PushSender,
  { outing, authorId, title, body }: OutingAlert,
): Promise<void> {
  try {
    const preferences = openCollection(getAlertPreferenceCollection(outing.id));
    const disabledPreferences = await readDocuments(preferences.where("isEnabled", "==", false));
    const userIds = difference(outing.participantUserIds, [authorId, ...disabledPreferences.map(({ id }) => id)]);
    if (userIds.length > 0) await pushSender.send(userIds, title, body, { kind: "outing", outingId: outing.id });
  } catch (error) {
    logDroppedAlert(error);
  }
}
