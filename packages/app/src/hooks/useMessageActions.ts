import { deleteMessageCallable, reportMessageCallable, setNoticeCallable } from "@turncard/lib/callables/messages";
import type { ThreadMessage } from "@turncard/lib/messages/thread";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { getFirstName } from "@turncard/lib/text/names";
import { compact } from "es-toolkit";
import { copyText } from "@/ui/copyText";
import { confirmAction } from "@/ui/Dialog";
import type { IconName } from "@/ui/Icon";
import { showToast } from "@/ui/Toast";
import { useHiddenPlayers } from "./useHiddenPlayers";
import { useSession } from "./useSession";

export interface MessageAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  run(): Promise<unknown>;
}

export function confirmMessageDeletion({ isSent }: { isSent: boolean }): Promise<boolean> {
  return confirmAction({
    title: "Delete this message?",
    message: isSent ? "It will be removed for everyone." : "It hasn't been sent yet.",
    confirmLabel: "Delete",
    isDestructive: true,
  });
}

/** Returns what the user can do with `message`. */
export function useMessageActions(scope: EventScope, message: ThreadMessage, isCaptain: boolean): MessageAction[] {
  const { userId, callFunction, writeQueue } = useSession();
  const { setHidden } = useHiddenPlayers();
  const request = { scope, messageId: message.id };
  const writeKeys = compact([message.writeKey]);
  const isOwn = message.ownerId === userId;

  const copyAction: MessageAction = {
    title: "Copy text",
    icon: "content-copy",
    run: async () => copyText(message.text, "Copied"),
  };
  const retryAction: MessageAction = {
    title: "Try again",
    icon: "refresh",
    run: () => writeQueue.retryWrites(writeKeys),
  };
  const pinAction: MessageAction = {
    title: "Pin as the notice",
    subtitle: scope.kind === "outing" ? "Shows on the leaderboard and its public link" : "Shows at the top of the trip",
    icon: "bullhorn-outline",
    run: () => callFunction(setNoticeCallable, request),
  };
  const unpinAction: MessageAction = {
    title: "Clear the notice",
    subtitle: "The message stays here",
    icon: "pin-off-outline",
    run: () => callFunction(setNoticeCallable, { scope, messageId: null }),
  };
  const reportAction: MessageAction = {
    title: "Report to the captains",
    subtitle: "Nobody sees who reported it",
    icon: "flag-outline",
    async run() {
      await callFunction(reportMessageCallable, request);
      showToast("Reported. A captain will take a look.");
    },
  };
  const hideAction: MessageAction = {
    title: `Hide messages from ${getFirstName(message.authorName)}`,
    subtitle: "Only for you",
    icon: "eye-off-outline",
    run: () => setHidden(message.ownerId, true),
  };
  const deleteAction: MessageAction = {
    title: "Delete message",
    icon: "trash-can-outline",
    isDestructive: true,
    async run() {
      const isSent = message.state === "sent";
      if (!(await confirmMessageDeletion({ isSent }))) return;
      if (isSent) await callFunction(deleteMessageCallable, request);
      await writeQueue.discardWrites(writeKeys);
    },
  };

  if (message.state !== "sent") return compact([message.state === "rejected" && retryAction, copyAction, deleteAction]);
  return compact([
    isCaptain && (message.kind === "notice" ? unpinAction : pinAction),
    copyAction,
    !isOwn && !isCaptain && reportAction,
    !isOwn && message.kind === "chat" && hideAction,
    (isOwn || isCaptain) && deleteAction,
  ]);
}
