import { isHiddenMessage } from "@turncard/lib/messages/thread";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { partition } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { LoadBoundary } from "@/components/common/LoadBoundary";
import { useHiddenPlayers } from "@/hooks/useHiddenPlayers";
import { useThread } from "@/hooks/useThread";
import { useMarkThreadRead } from "@/hooks/useUnreadBadge";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";
import { HiddenMessagesBanner } from "./HiddenMessagesBanner";
import { LockedThread } from "./LockedThread";
import { MessageActionSheet } from "./MessageActionSheet";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { ReportedMessagesBanner } from "./ReportedMessagesBanner";

interface MessageThreadProps {
  scope: EventScope;
  isCaptain: boolean;
}

/** The body of an outing's or a trip's Messages tab. */
export function MessageThread({ scope, isCaptain }: MessageThreadProps): ReactNode {
  const thread = useThread(scope);
  const { hiddenUserIds } = useHiddenPlayers();
  const [selectedMessageId, setSelectedMessageId] = useState<string | null>(null);
  useMarkThreadRead(scope);

  const [hiddenMessages, messages] = partition(thread.messages.value ?? [], (message) =>
    isHiddenMessage(message, hiddenUserIds),
  );
  const selectedMessage = messages.find(({ id }) => id === selectedMessageId);

  function selectMessage(messageId: string): void {
    Keyboard.dismiss();
    setSelectedMessageId(messageId);
  }

  function renderMessages(): ReactNode {
    if (messages.length > 0 || thread.hasEarlierMessages) {
      return <MessageList thread={thread} messages={messages} onSelectMessage={selectMessage} />;
    }
    const captainHint = isCaptain ? " Tap a message to pin it as the notice." : "";
    return (
      <ScreenBody>
        <EmptyState
          icon="message-outline"
          title="No messages yet"
          message={`Say hello to everyone in this ${scope.kind}.${captainHint}`}
        />
      </ScreenBody>
    );
  }

  if (thread.messages.errorCode === "notMember") return <LockedThread scope={scope} />;
  return (
    <>
      {isCaptain && <ReportedMessagesBanner scope={scope} />}
      {hiddenMessages.length > 0 && <HiddenMessagesBanner hiddenMessages={hiddenMessages} />}
      <LoadBoundary data={thread.messages}>{renderMessages}</LoadBoundary>
      <MessageComposer scope={scope} />
      {selectedMessage && (
        <MessageActionSheet
          scope={scope}
          message={selectedMessage}
          isCaptain={isCaptain}
          onClose={() => setSelectedMessageId(null)}
        />
      )}
    </>
  );
}
