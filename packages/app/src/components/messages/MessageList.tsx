import { buildThreadRows, type ThreadMessage, type ThreadRow } from "@turncard/lib/messages/thread";
import { type ReactNode, useEffect, useRef } from "react";
import { FlatList, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useSession } from "@/hooks/useSession";
import type { Thread } from "@/hooks/useThread";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";
import { MessageRow } from "./MessageRow";

/** A new message scrolls into view only for a reader who is near the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  thread: Thread;
  /** The thread's visible messages, newest first. */
  messages: readonly ThreadMessage[];
  onSelectMessage(messageId: string): void;
}

export function MessageList({ thread, messages, onSelectMessage }: MessageListProps): ReactNode {
  const { userId } = useSession();
  const listRef = useRef<FlatList<ThreadRow>>(null);

  const newestPendingId = messages.find(({ state }) => state === "pending")?.id;
  useEffect(() => {
    if (newestPendingId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestPendingId]);

  const earlierMessagesStatus = thread.messages.isOffline ? (
    <Text variant="caption" color="muted">
      Earlier messages load when you have signal.
    </Text>
  ) : (
    <Spinner color="muted" />
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label="Message list"
      data={buildThreadRows(messages)}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => (
        <MessageRow
          row={item}
          isOwn={item.message.ownerId === userId}
          onPress={() => onSelectMessage(item.message.id)}
        />
      )}
      ListFooterComponent={
        thread.hasEarlierMessages ? <View style={styles.status}>{earlierMessagesStatus}</View> : null
      }
      onEndReached={thread.loadEarlierMessages}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      initialNumToRender={16}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ status: { alignItems: "center", padding: theme.getSpacing(2) } }));
