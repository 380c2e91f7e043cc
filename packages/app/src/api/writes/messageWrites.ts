import { getAlertPreferenceCollection } from "@turncard/lib/schema/alerts";
import { eventScopeSchema } from "@turncard/lib/schema/eventScope";
import { getMessageCollection, messageTextSchema } from "@turncard/lib/schema/message";
import { idSchema, timestampSchema } from "@turncard/lib/schema/primitives";
import { USER_COLLECTION } from "@turncard/lib/schema/user";
import { getFullName } from "@turncard/lib/text/names";
import { doc, runTransaction } from "firebase/firestore";
import { z } from "zod";
import { defineWriteKind } from "./defineWriteKind";

export const chatMessageWrite = defineWriteKind({
  name: "chatMessage",
  payloadSchema: z.object({
    scope: eventScopeSchema,
    messageId: idSchema,
    text: messageTextSchema,
    queuedAt: timestampSchema,
  }),
  getKeys: ({ scope, messageId }) => ({ key: messageId, batchKey: scope.id, scopeId: scope.id }),
  async sendPayloads(payloads, { userId, services, clock }) {
    const { firestore } = services.firebase;
    for (const { scope, messageId, text } of payloads) {
      const reference = doc(firestore, getMessageCollection(scope).path, messageId);
      // The time of delivery, so that a message written offline arrives unread at the end of the thread.
      const { serverNow: sentAt } = await clock.getReading();
      await runTransaction(firestore, async (transaction) => {
        const [message, user] = await Promise.all([
          transaction.get(reference),
          transaction.get(doc(firestore, USER_COLLECTION.path, userId)),
        ]);
        if (message.exists()) return;
        // Rules require the account's current name, which can change while the message is queued.
        const authorName = getFullName({ firstName: user.get("firstName"), lastName: user.get("lastName") });
        transaction.set(reference, { ownerId: userId, authorName, text, kind: "chat", sentAt });
      });
    }
  },
});

export const alertPreferenceWrite = defineWriteKind({
  name: "alertPreference",
  payloadSchema: z.object({ outingId: idSchema, isEnabled: z.boolean() }),
  getKeys: ({ outingId }) => ({ key: outingId, batchKey: outingId, scopeId: outingId }),
  async sendPayloads([{ outingId, isEnabled }], { userId, services }) {
    const { firestore } = services.firebase;
    const reference = doc(firestore, getAlertPreferenceCollection(outingId).path, userId);
    await runTransaction(firestore, async (transaction) => {
      transaction.set(reference, { ownerId: userId, isEnabled });
    });
  },
});
