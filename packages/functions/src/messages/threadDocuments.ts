import { type EventScope, getEventPath } from "@turncard/lib/schema/eventScope";
import {
  getMessageCollection,
  getMessageReportCollection,
  type Message,
  messageSchema,
} from "@turncard/lib/schema/message";
import { type DocumentReference, getFirestore, type Transaction } from "firebase-admin/firestore";
import { refreshBoard } from "../board/refreshBoard";
import { openCollection } from "../database/documents";

export function getMessageReference(scope: EventScope, messageId: string): DocumentReference<Message> {
  return openCollection(getMessageCollection(scope)).doc(messageId);
}

export function getReportReference(scope: EventScope, messageId: string): DocumentReference<Message> {
  return openCollection(getMessageReportCollection(scope)).doc(messageId);
}

export async function readNotice(transaction: Transaction, scope: EventScope): Promise<Message | null> {
  const event = await transaction.get(getFirestore().doc(getEventPath(scope)));
  return messageSchema.nullable().parse(event.get("notice"));
}

export function writeNotice(transaction: Transaction, scope: EventScope, notice: Message | null): void {
  transaction.update(getFirestore().doc(getEventPath(scope)), { notice });
}

/** An outing's public pages show its notice. A trip has no public page. */
export async function publishNotice(scope: EventScope): Promise<void> {
  if (scope.kind === "outing") await refreshBoard(scope.id);
}
