import { useIsFocused } from "@react-navigation/native";
import { formatUnreadBadge, UNREAD_MESSAGE_LIMIT } from "@turncard/lib/messages/thread";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { useEffect } from "react";
import { useStore } from "zustand";
import { getMessagesSource } from "@/api/messageSources";
import { getMessageStore } from "@/stores/messageStore";
import { useHiddenPlayers } from "./useHiddenPlayers";
import { useLiveData } from "./useLiveData";
import { useSession } from "./useSession";

/** Undefined until the stored value has loaded. */
function useLastReadAt(scope: EventScope): number | undefined {
  return useStore(getMessageStore(useSession()), ({ isHydrated, lastReadAtByScopeId }) =>
    isHydrated ? (lastReadAtByScopeId[scope.id] ?? 0) : undefined,
  );
}

/** Returns the Messages tab's badge text. */
export function useUnreadBadge(scope: EventScope): string | undefined {
  const { userId } = useSession();
  const { hiddenUserIds } = useHiddenPlayers();
  const lastReadAt = useLastReadAt(scope);
  const { value: messages = [] } = useLiveData(getMessagesSource(scope, UNREAD_MESSAGE_LIMIT));
  return lastReadAt === undefined ? undefined : formatUnreadBadge(messages, { userId, hiddenUserIds, lastReadAt });
}

/** Keeps the badge clear while the calling screen is focused. */
export function useMarkThreadRead(scope: EventScope): void {
  const store = getMessageStore(useSession());
  const isFocused = useIsFocused();
  const lastReadAt = useLastReadAt(scope);
  const newestSentAt = useLiveData(getMessagesSource(scope, UNREAD_MESSAGE_LIMIT)).value?.[0]?.sentAt ?? 0;

  useEffect(() => {
    if (!isFocused || lastReadAt === undefined || newestSentAt <= lastReadAt) return;
    store.setState((state) => ({ lastReadAtByScopeId: { ...state.lastReadAtByScopeId, [scope.id]: newestSentAt } }));
  }, [store, scope.id, isFocused, lastReadAt, newestSentAt]);
}
