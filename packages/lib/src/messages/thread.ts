import { isSameDay } from "date-fns/isSameDay";
import { differenceBy } from "es-toolkit";
import type { Message } from "../schema/message";
import type { QueuedWrite } from "../sync/writeQueue";

/** The unread badge listens to this many of the latest messages, which bounds its reads. */
export const UNREAD_MESSAGE_LIMIT = 10;
/** One author's consecutive messages within this interval are shown under one name and time. */
const GROUPING_INTERVAL_MS = 5 * 60 * 1000;

export interface ThreadMessage extends Message {
  state: QueuedWrite["state"];
  /** The key of its write, while that is in this phone's queue. */
  writeKey?: string;
}

export interface ThreadRow {
  message: ThreadMessage;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
}

/** A notice and a beer-cart call are shown whoever wrote them. */
export function isHiddenMessage({ kind, ownerId }: Message, hiddenUserIds: readonly string[]): boolean {
  return kind === "chat" && hiddenUserIds.includes(ownerId);
}

/** Returns the thread newest first. `syncedMessages` is newest first; `queuedMessages` is in queue order. */
export function mergeQueuedMessages(
  syncedMessages: readonly Message[],
  queuedMessages: readonly ThreadMessage[],
): ThreadMessage[] {
  const writeKeyById = new Map(queuedMessages.map(({ id, writeKey }) => [id, writeKey]));
  return [
    ...differenceBy(queuedMessages, syncedMessages, ({ id }) => id).reverse(),
    ...syncedMessages.map(
      (message): ThreadMessage => ({ ...message, state: "sent", writeKey: writeKeyById.get(message.id) }),
    ),
  ];
}

function isContinuation(message: Message, previous: Message): boolean {
  return (
    message.kind === "chat" &&
    previous.kind === "chat" &&
    message.ownerId === previous.ownerId &&
    message.sentAt - previous.sentAt < GROUPING_INTERVAL_MS
  );
}

/** `messages` and the result are newest first. */
export function buildThreadRows(messages: readonly ThreadMessage[]): ThreadRow[] {
  return messages.map((message, index) => {
    const previous = messages[index + 1];
    const isFirstOfDay = !previous || !isSameDay(message.sentAt, previous.sentAt);
    return { message, isFirstOfDay, isFirstOfGroup: isFirstOfDay || !isContinuation(message, previous) };
  });
}

interface ReadState {
  userId: string;
  hiddenUserIds: readonly string[];
  /** `sentAt` of the newest message that the user has seen. */
  lastReadAt: number;
}

/** Returns "3", "9+", or undefined when nothing is unread. A beer-cart call has its own banner and is not counted. */
export function formatUnreadBadge(
  messages: readonly Message[],
  { userId, hiddenUserIds, lastReadAt }: ReadState,
): string | undefined {
  const unreadCount = messages.filter(
    (message) =>
      message.sentAt > lastReadAt &&
      message.ownerId !== userId &&
      message.kind !== "beerCart" &&
      !isHiddenMessage(message, hiddenUserIds),
  ).length;
  if (unreadCount === 0) return undefined;
  return unreadCount < UNREAD_MESSAGE_LIMIT ? String(unreadCount) : `${UNREAD_MESSAGE_LIMIT - 1}+`;
}
