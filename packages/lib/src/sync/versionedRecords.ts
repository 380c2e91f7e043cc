import { isNewerVersion, type Version } from "./versioning";
import type { QueuedWrite } from "./writeQueue";

/** The payload of a queued junk event or wolf pick. */
export interface RecordChange<Value> {
  outingId: string;
  /** A player of the foursome, whose entry explains a denied write. */
  entryId: string;
  value: Value;
  savedAt: number;
  baseUpdatedAt: number;
}

/** Returns the newest of `documents` for each key, in any document order. */
export function resolveVersions<Document extends Version>(
  documents: readonly Document[],
  getKey: (document: Document) => string,
): Map<string, Document> {
  const newestByKey = new Map<string, Document>();
  for (const document of documents) {
    const key = getKey(document);
    if (isNewerVersion(document, newestByKey.get(key))) newestByKey.set(key, document);
  }
  return newestByKey;
}

/** Overlays this device's queued changes on `syncedByKey`, by the same rule as `applyQueuedScores`. */
export function applyQueuedChanges<Value>(
  syncedByKey: ReadonlyMap<string, NoInfer<Value> & Version>,
  writes: readonly Pick<QueuedWrite<RecordChange<Value>>, "payload" | "state">[],
  getKey: (value: Value) => string,
): Value[] {
  const valueByKey = new Map<string, Value>(syncedByKey);
  for (const { payload: change, state } of writes) {
    const key = getKey(change.value);
    const isDelivered = state === "sent" && (syncedByKey.get(key)?.updatedAt ?? 0) > change.baseUpdatedAt;
    if (state !== "rejected" && !isDelivered) valueByKey.set(key, change.value);
  }
  return [...valueByKey.values()];
}
