import { idSchema } from "@turncard/lib/schema/primitives";
import { getSettingsCollection, SETTINGS_DOCUMENT_ID, settingValuesSchema } from "@turncard/lib/schema/userSettings";
import { doc, runTransaction } from "firebase/firestore";
import { z } from "zod";
import { defineWriteKind } from "./defineWriteKind";

export const settingsWrite = defineWriteKind({
  name: "settings",
  payloadSchema: z.object({ userId: idSchema, values: settingValuesSchema }),
  getKeys: ({ userId, values }) => ({ key: Object.keys(values).join(), batchKey: userId, scopeId: userId }),
  async sendPayloads(payloads, { userId, services }) {
    const { firestore } = services.firebase;
    const reference = doc(firestore, getSettingsCollection(userId).path, SETTINGS_DOCUMENT_ID);
    const fields = Object.assign({ ownerId: userId }, ...payloads.map(({ values }) => values));
    // A transaction fails when the connection drops, whereas `setDoc` would wait in the SDK's own memory queue.
    await runTransaction(firestore, async (transaction) => {
      transaction.set(reference, fields, { merge: true });
    });
  },
});
