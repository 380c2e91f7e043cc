import { getJunkEventCollection, getJunkEventKey, junkEventSchema } from "@turncard/lib/schema/junkEvent";
import { idSchema, timestampSchema } from "@turncard/lib/schema/primitives";
import { getWolfPickCollection, getWolfPickKey, wolfPickSchema } from "@turncard/lib/schema/wolfPick";
import type { RecordChange } from "@turncard/lib/sync/versionedRecords";
import { computeUpdatedAt } from "@turncard/lib/sync/versioning";
import { doc } from "firebase/firestore";
import { z } from "zod";
import { defineWriteKind, type WriteKind } from "./defineWriteKind";
import { runScorerTransaction } from "./runScorerTransaction";

interface RecordWriteOptions<Value> {
  name: string;
  valueSchema: z.ZodType<Value>;
  getCollection(outingId: string): { path: string };
  getKey(value: Value): string;
}

/** Defines the write of a record that each scorer stores in a document of their own. */
function defineRecordWrite<Value extends object>({
  name,
  valueSchema,
  getCollection,
  getKey,
}: RecordWriteOptions<Value>): WriteKind<RecordChange<Value>> {
  return defineWriteKind<RecordChange<Value>>({
    name,
    payloadSchema: z.object({
      outingId: idSchema,
      entryId: idSchema,
      value: valueSchema,
      savedAt: timestampSchema,
      baseUpdatedAt: timestampSchema,
    }),
    getKeys({ outingId, value }) {
      const key = `${outingId}:${getKey(value)}`;
      return { key, batchKey: key, scopeId: outingId };
    },
    // A batch has one key, and therefore one change.
    async sendPayloads([change], { userId: ownerId, services, clock }) {
      const { firestore } = services.firebase;
      const reference = doc(firestore, getCollection(change.outingId).path, `${ownerId}_${getKey(change.value)}`);
      const updatedAt = computeUpdatedAt(change, await clock.getReading());

      await runScorerTransaction(firestore, change, async (transaction) => {
        const storedUpdatedAt = (await transaction.get(reference)).get("updatedAt") ?? 0;
        if (updatedAt >= storedUpdatedAt) transaction.set(reference, { ...change.value, ownerId, updatedAt });
      });
    },
  });
}

export const junkEventWrite = defineRecordWrite({
  name: "junkEvent",
  valueSchema: junkEventSchema,
  getCollection: getJunkEventCollection,
  getKey: getJunkEventKey,
});

export const wolfPickWrite = defineRecordWrite({
  name: "wolfPick",
  valueSchema: wolfPickSchema,
  getCollection: getWolfPickCollection,
  getKey: getWolfPickKey,
});
