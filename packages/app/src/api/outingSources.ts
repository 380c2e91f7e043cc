import { type Entry, getEntryCollection } from "@turncard/lib/schema/entry";
import { OUTING_COLLECTION, type Outing } from "@turncard/lib/schema/outing";
import { getScoreCollection, type ScoreDocument } from "@turncard/lib/schema/score";
import { createDocumentSource, createQuerySource, type LiveSource } from "./liveSource";

const HOME_OUTING_COUNT = 40;

export function getOutingSource(outingId: string): LiveSource<Outing> {
  return createDocumentSource(OUTING_COLLECTION, outingId);
}

export function getEntriesSource(outingId: string): LiveSource<Entry[]> {
  return createQuerySource(getEntryCollection(outingId));
}

export function getScoresSource(outingId: string): LiveSource<ScoreDocument[]> {
  return createQuerySource(getScoreCollection(outingId));
}

/** The latest outings that the user plays in or created, newest date first. */
export function getUserOutingsSource(userId: string): LiveSource<Outing[]> {
  return createQuerySource(OUTING_COLLECTION, {
    filters: [["participantUserIds", "array-contains", userId]],
    order: ["date", "desc"],
    maxCount: HOME_OUTING_COUNT,
  });
}

/** A group's latest outings, newest date first. */
export function getGroupOutingsSource(groupId: string, maxCount: number): LiveSource<Outing[]> {
  return createQuerySource(OUTING_COLLECTION, {
    filters: [["groupId", "==", groupId]],
    order: ["date", "desc"],
    maxCount,
  });
}
