import type { ReactNode } from "react";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { EmptyState } from "@/ui/EmptyState";

interface ScanClosedProps {
  outingId: string;
  isPosted: boolean;
}

/** Shown when a card has been confirmed or discarded, usually from another phone. */
export function ScanClosed({ outingId, isPosted }: ScanClosedProps): ReactNode {
  const openOuting = useOpenOuting();
  return (
    <EmptyState
      icon={isPosted ? "check" : "trash-can-outline"}
      title={isPosted ? "This card is posted" : "This scan was discarded"}
      action={{ label: "See the leaderboard", onPress: () => openOuting(outingId) }}
    />
  );
}
