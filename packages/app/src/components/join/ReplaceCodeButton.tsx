import { replaceJoinCodeCallable } from "@turncard/lib/callables/join";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { showToast } from "@/ui/Toast";

interface ReplaceCodeButtonProps {
  scope: EventScope;
}

/** Lets a captain replace an outing's or a trip's join code. */
export function ReplaceCodeButton({ scope }: ReplaceCodeButtonProps): ReactNode {
  const { callFunction } = useSession();
  const replaceCode = useAction(async () => {
    await callFunction(replaceJoinCodeCallable, { scope });
    showToast("The new code is ready to share");
  }, showToast);

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Replace the join code?",
      message:
        "The old code, link and QR code stop working. Everyone who has joined stays in, until you remove them from the group.",
      confirmLabel: "Replace code",
      isDestructive: true,
    });
    if (isConfirmed) await replaceCode.run();
  }

  return (
    <Button
      label="Get a new code"
      icon="refresh"
      variant="plain"
      isCompact
      isPending={replaceCode.isPending}
      onPress={confirmReplacement}
    />
  );
}
