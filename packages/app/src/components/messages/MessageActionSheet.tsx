import type { ThreadMessage } from "@turncard/lib/messages/thread";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { type ReactNode, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { type MessageAction, useMessageActions } from "@/hooks/useMessageActions";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { Icon } from "@/ui/Icon";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { Spinner } from "@/ui/Spinner";
import { MessageQuote } from "./MessageQuote";

interface MessageActionSheetProps {
  scope: EventScope;
  message: ThreadMessage;
  isCaptain: boolean;
  onClose(): void;
}

export function MessageActionSheet({ scope, message, isCaptain, onClose }: MessageActionSheetProps): ReactNode {
  const actions = useMessageActions(scope, message, isCaptain);
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);
  const selectAction = useAction(async (action: MessageAction) => {
    setSelectedTitle(action.title);
    await action.run();
    onClose();
  });

  return (
    <Sheet title="Message options" onClose={onClose}>
      <MessageQuote message={message} numberOfLines={3} />
      <ErrorBanner message={selectAction.errorMessage} />
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            aria-label={action.title}
            title={action.title}
            subtitle={action.subtitle}
            titleColor={action.isDestructive ? "danger" : "text"}
            leading={<Icon name={action.icon} color={action.isDestructive ? "danger" : "brand"} />}
            trailing={selectAction.isPending && action.title === selectedTitle && <Spinner />}
            hasChevron={false}
            onPress={() => selectAction.run(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
