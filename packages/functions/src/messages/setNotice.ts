import { setNoticeCallable } from "@turncard/lib/callables/messages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { getEventPath } from "@turncard/lib/schema/eventScope";
import { readEventAsParticipant } from "../access/readEvent";
import { requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { readDocument } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { getMessageReference, publishNotice, readNotice, writeNotice } from "./threadDocuments";

export const setNotice = implementCallable(setNoticeCallable, async ({ scope, messageId }, { userId }) => {
  await runTransaction(getEventPath(scope), async (transaction) => {
    const { group } = await readEventAsParticipant(scope, userId, transaction);
    requireCaptain(group, userId);
    const previousNotice = await readNotice(transaction, scope);
    if (previousNotice?.id === messageId) return;
    const message = messageId === null ? null : await readDocument(getMessageReference(scope, messageId), transaction);
    if (message?.kind === "beerCart") {
      throw new RequestError("invalidRequest", `message ${messageId} has kind "beerCart" and cannot be pinned`);
    }

    if (previousNotice)
      transaction.set(getMessageReference(scope, previousNotice.id), { ...previousNotice, kind: "chat" });
    if (message) transaction.update(getMessageReference(scope, message.id), { kind: "notice" });
    writeNotice(transaction, scope, message && { ...message, kind: "notice" });
  });
  await publishNotice(scope);
  return null;
});
