import { type AlertPreference, getAlertPreferenceCollection } from "@turncard/lib/schema/alerts";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { getMessageCollection, getMessageReportCollection, type Message } from "@turncard/lib/schema/message";
import { createOptionalDocumentSource, createQuerySource, type LiveSource } from "./liveSource";

/** The latest messages, newest first. */
export function getMessagesSource(scope: EventScope, maxCount: number): LiveSource<Message[]> {
  return createQuerySource(getMessageCollection(scope), { order: ["sentAt", "desc"], maxCount });
}

/** Readable by captains only. */
export function getReportedMessagesSource(scope: EventScope): LiveSource<Message[]> {
  return createQuerySource(getMessageReportCollection(scope), { order: ["sentAt", "asc"] });
}

export function getAlertPreferenceSource(outingId: string, userId: string): LiveSource<AlertPreference | null> {
  return createOptionalDocumentSource(getAlertPreferenceCollection(outingId), userId);
}
