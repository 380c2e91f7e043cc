import { deleteMessageCallable, dismissReportCallable, reportMessageCallable } from "@turncard/lib/callables/messages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { getEventPath } from "@turncard/lib/schema/eventScope";
import { readEventAsParticipant } from "../access/readEvent";
import { requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument, readDocument } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { getMessageReference, getReportReference, publishNotice, readNotice, writeNotice } from "./threadDocuments";

/** Deletes a message with its report, and clears the notice when it is that message. */
export const deleteMessage = implementCallable(deleteMessageCallable, async ({ scope, messageId }, { userId }) => {
  const wasNotice = await runTransaction(getEventPath(scope), async (transaction) => {
    const { group } = await readEventAsParticipant(scope, userId, transaction);
    const message = await findDocument(getMessageReference(scope, messageId), transaction);
    if (!message) return false;
    if (message.ownerId !== userId && !group.captainIds.includes(userId)) {
      throw new RequestError(
        "notMessageAuthor",
        `user ${userId} is not a captain or the owner of message ${messageId}`,
      );
    }
    const isNotice = (await readNotice(transaction, scope))?.id === messageId;

    transaction.delete(getMessageReference(scope, messageId));
    transaction.delete(getReportReference(scope, messageId));
    if (isNotice) writeNotice(transaction, scope, null);
    return isNotice;
  });
  if (wasNotice) await publishNotice(scope);
  return null;
});

export const reportMessage = implementCallable(reportMessageCallable, async ({ scope, messageId }, { userId }) => {
  await readEventAsParticipant(scope, userId);
  await runTransaction(getEventPath(scope), async (transaction) => {
    const message = await readDocument(getMessageReference(scope, messageId), transaction);
    transaction.set(getReportReference(scope, messageId), message);
  });
  return null;
});

export const dismissReport = implementCallable(dismissReportCallable, async ({ scope, messageId }, { userId }) => {
  const { group } = await readEventAsParticipant(scope, userId);
  requireCaptain(group, userId);
  await getReportReference(scope, messageId).delete();
  return null;
});
