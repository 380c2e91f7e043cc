import { reopenOutingCallable } from "@turncard/lib/callables/outings";
import { formatCount } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useUnsentWrites } from "@/hooks/useQueuedWrites";
import { useSendMessage } from "@/hooks/useSendMessage";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { showToast } from "@/ui/Toast";

interface ManageFooterProps {
  state: OutingState;
}

/** Finish or Reopen for a captain. Once the outing is finished, a player can ask for it to be reopened. */
export function ManageFooter({ state: { outing, isCaptain, phase } }: ManageFooterProps): ReactNode {
  const outingId = outing.id;
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const sendMessage = useSendMessage({ kind: "outing", id: outingId });
  const lateWriteCount = useUnsentWrites(outingId).filter((write) => write.rejectionCode === "outingFinished").length;
  const [hasAsked, setHasAsked] = useState(false);

  const reopenOuting = useAction(() => callFunction(reopenOutingCallable, { outingId }));
  const askToReopen = useAction(async () => {
    const reason =
      lateWriteCount > 0
        ? `${formatCount(lateWriteCount, "update")} from my phone didn't post.`
        : "I have a score to correct.";
    await sendMessage(`Captain, could you reopen the outing? ${reason}`);
    setHasAsked(true);
  }, showToast);

  async function confirmReopen(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Reopen this outing?",
      message:
        "Scores can be changed again. Money, handicaps and standings are worked out afresh when you finish, and payments already recorded stay.",
      confirmLabel: "Reopen",
    });
    if (isConfirmed) await reopenOuting.run();
  }

  if (!isCaptain) {
    return (
      <Button
        label={hasAsked ? "Asked in Messages" : "Ask the captain to reopen"}
        icon={hasAsked ? "check" : "message-outline"}
        variant={lateWriteCount > 0 ? "primary" : "secondary"}
        isDisabled={hasAsked}
        onPress={askToReopen.run}
      />
    );
  }
  if (phase === "final") {
    return (
      <>
        <ErrorBanner message={reopenOuting.errorMessage} />
        <Button
          label="Reopen outing"
          icon="lock-open-variant-outline"
          variant="secondary"
          isPending={reopenOuting.isPending}
          onPress={confirmReopen}
        />
      </>
    );
  }
  return (
    <Button
      label="Finish outing"
      icon="flag-checkered"
      variant={phase === "live" ? "primary" : "secondary"}
      onPress={() => navigation.navigate("FinishOuting", { outingId })}
    />
  );
}
