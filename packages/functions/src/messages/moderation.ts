import { deleteMessageCallable, dismissReportCallable, reportMessageCallable } from "@turncard/lib/callables/messages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { AlertTarget } from "@turncard/lib/schema/alerts";
import { getEventPath } from "@turncard/lib/schema/eventScope";
import { joinDetails } from "@turncard/lib/text/phrases";
import { readEventAsParticipant } from "../access/readEvent";
import { requireCaptain } from "../access/roles";
import { logDroppedAlert } from "../alerts/pushSender";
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

/** Alerts the captains once for each open report. The alert names no reporter and keeps the text off lock screens. */
export const reportMessage = implementCallable(reportMessageCallable, async ({ scope, messageId }, context) => {
  const { event, group } = await readEventAsParticipant(scope, context.userId);
  const newReport = await runTransaction(getEventPath(scope), async (transaction) => {
    if (await findDocument(getReportReference(scope, messageId), transaction)) return null;
    const message = await readDocument(getMessageReference(scope, messageId), transaction);
    transaction.create(getReportReference(scope, messageId), message);
    return message;
  });
  if (!newReport) return null;

  const body = joinDetails(event.name, `Review what ${newReport.authorName} wrote.`);
  const target: AlertTarget = { kind: "thread", eventKind: scope.kind, eventId: scope.id };
  await context.services.pushSender
    .send(group.captainIds, "A message was reported", body, target)
    .catch(logDroppedAlert);
  return null;
});

export const dismissReport = implementCallable(dismissReportCallable, async ({ scope, messageId }, { userId }) => {
  const { group } = await readEventAsParticipant(scope, userId);
  requireCaptain(group, userId);
  await getReportReference(scope, messageId).delete();
  return null;
});
