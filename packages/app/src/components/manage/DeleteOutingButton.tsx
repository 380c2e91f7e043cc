import { deleteOutingCallable } from "@turncard/lib/callables/outings";
import type { Outing } from "@turncard/lib/schema/outing";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { showToast } from "@/ui/Toast";

interface DeleteOutingButtonProps {
  outing: Outing;
}

export function DeleteOutingButton({ outing }: DeleteOutingButtonProps): ReactNode {
  const navigation = useRootNavigation();
  const { callFunction, writeQueue } = useSession();
  const deleteOuting = useAction(async () => {
    await callFunction(deleteOutingCallable, { outingId: outing.id });
    showToast("Outing deleted");
    if (navigation.isFocused()) navigation.pop();
    const outingWrites = writeQueue.store.getState().writes.filter((write) => write.scopeId === outing.id);
    await writeQueue.discardWrites(outingWrites.map((write) => write.key));
  }, showToast);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${outing.name}?`,
      message: "Its scores, card photos, messages and bets are deleted for every player. This can't be undone.",
      confirmLabel: "Delete for everyone",
      isDestructive: true,
    });
    if (isConfirmed) await deleteOuting.run();
  }

  return (
    <Button
      label="Delete outing"
      icon="trash-can-outline"
      variant="danger"
      isCompact
      isPending={deleteOuting.isPending}
      onPress={confirmDeletion}
    />
  );
}
