import { useRoute } from "@react-navigation/native";
import { formatCount } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { OfflineBanner } from "@/components/common/OfflineBanner";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useUnsentWrites } from "@/hooks/useQueuedWrites";
import { Banner } from "@/ui/Banner";

interface SyncBannerProps {
  outingId: string;
  isOffline: boolean;
}

/** Marks the outing as offline, or as having writes from this phone that the server rejected. */
export function SyncBanner({ outingId, isOffline }: SyncBannerProps): ReactNode {
  const openOuting = useOpenOuting();
  const isManageTab = useRoute().name === "Manage";
  const writes = useUnsentWrites(outingId);
  const scoreCount = writes.filter((write) => write.kind === scoreWrite.name).length;
  const rejectedCount = writes.filter((write) => write.state === "rejected").length;

  if (isOffline) {
    return (
      <OfflineBanner detail={scoreCount > 0 ? `${formatCount(scoreCount, "score")} saved on this phone` : undefined} />
    );
  }
  // The Manage tab lists the rejected writes itself.
  if (rejectedCount === 0 || isManageTab) return null;
  return (
    <Banner
      isFullWidth
      tone="danger"
      icon="cloud-alert-outline"
      message={`${formatCount(rejectedCount, "update")} from this phone didn't post`}
      onPress={() => openOuting(outingId, { screen: "Manage" })}
    />
  );
}
