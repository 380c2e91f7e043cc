import type { Scan } from "@turncard/lib/review/scans";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useScanActions } from "@/hooks/useScanActions";
import { useRootNavigation } from "@/navigators/rootStack";
import { confirmAction } from "@/ui/Dialog";
import { IconButton } from "@/ui/IconButton";
import { showToast } from "@/ui/Toast";

interface DiscardScanButtonProps {
  scan: Scan;
}

export function DiscardScanButton({ scan }: DiscardScanButtonProps): ReactNode {
  const navigation = useRootNavigation();
  const { discardScan } = useScanActions();
  const discardCard = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Discard this scan?",
      message: "The photo is deleted and none of its scores post.",
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await discardScan(scan);
  }, showToast);

  return (
    <IconButton icon="trash-can-outline" color="muted" accessibilityLabel="Discard scan" onPress={discardCard.run} />
  );
}
