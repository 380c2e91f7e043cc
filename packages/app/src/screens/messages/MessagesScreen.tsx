import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { ReactNode } from "react";
import { LockedThread } from "@/components/messages/LockedThread";
import { MessageThread } from "@/components/messages/MessageThread";
import { OutingTabScreen } from "@/components/outing/OutingTabScreen";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";

interface MessagesScreenProps {
  outingId: string;
}

export function MessagesScreen({ outingId }: MessagesScreenProps): ReactNode {
  const navigation = useRootNavigation();
  const { userId } = useSession();
  const scope: EventScope = { kind: "outing", id: outingId };

  function renderThread({ outing, isCaptain }: OutingState): ReactNode {
    if (isCaptain || outing.participantUserIds.includes(userId))
      return <MessageThread scope={scope} isCaptain={isCaptain} />;
    const openJoinScreen = (): void => navigation.navigate("Join", { code: outing.code });
    return <LockedThread scope={scope} onJoin={outing.status === "open" ? openJoinScreen : undefined} />;
  }

  return (
    <OutingTabScreen outingId={outingId} title="Messages">
      {renderThread}
    </OutingTabScreen>
  );
}
