import { mergeQueuedMessages, type ThreadMessage, UNREAD_MESSAGE_LIMIT } from "@turncard/lib/messages/thread";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { Message } from "@turncard/lib/schema/message";
import { getFullName } from "@turncard/lib/text/names";
import { useState } from "react";
import { getMessagesSource } from "@/api/messageSources";
import { chatMessageWrite } from "@/api/writes/messageWrites";
import { useCurrentUser } from "./useCurrentUser";
import { type LiveData, useLiveData } from "./useLiveData";
import { useQueuedWrites } from "./useQueuedWrites";

export const FIRST_PAGE_SIZE = 40;

export interface Thread {
  /** Newest first, including this phone's unsent messages. */
  messages: LiveData<ThreadMessage[]>;
  /** True when the thread can hold messages older than those in `messages`. */
  hasEarlierMessages: boolean;
  loadEarlierMessages(): void;
}

interface Page {
  size: number;
  /** Shown until the listener for `size` has a value. */
  previousMessages?: Message[];
}

/** Subscribes to a thread. Each page doubles one listener's limit, so a deletion also reaches earlier messages. */
export function useThread(scope: EventScope): Thread {
  const user = useCurrentUser();
  const [page, setPage] = useState<Page>({ size: FIRST_PAGE_SIZE });
  const data = useLiveData(getMessagesSource(scope, page.size));
  // The unread badge has already loaded these, so the thread opens at once, also offline.
  const latestMessages = useLiveData(getMessagesSource(scope, UNREAD_MESSAGE_LIMIT)).value;
  const queuedMessages = useQueuedWrites(chatMessageWrite, scope.id).map(
    ({ key, state, payload }): ThreadMessage => ({
      id: payload.messageId,
      ownerId: user.id,
      authorName: getFullName(user),
      text: payload.text,
      kind: "chat",
      sentAt: payload.queuedAt,
      state,
      writeKey: key,
    }),
  );

  const syncedMessages = data.value ?? page.previousMessages ?? latestMessages;
  const loadedLimit = data.value ? page.size : UNREAD_MESSAGE_LIMIT;
  const hasValue = syncedMessages !== undefined || queuedMessages.length > 0;
  return {
    messages: { ...data, value: hasValue ? mergeQueuedMessages(syncedMessages ?? [], queuedMessages) : undefined },
    hasEarlierMessages: syncedMessages === undefined || syncedMessages.length >= loadedLimit,
    loadEarlierMessages() {
      if (data.value?.length === page.size) setPage({ size: page.size * 2, previousMessages: data.value });
    },
  };
}
