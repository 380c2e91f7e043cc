import type { Outing } from "@turncard/lib/schema/outing";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { DismissibleBanner } from "@/components/messages/DismissibleBanner";
import { useAction } from "@/hooks/useAction";
import { useOutingAlerts } from "@/hooks/useOutingAlerts";
import { useSession } from "@/hooks/useSession";
import { getPushStore } from "@/stores/pushStores";
import { showToast } from "@/ui/Toast";

interface BlockedAlertsBannerProps {
  outing: Outing;
}

/** Shown while alerts are on and the system denies notifications. */
export function BlockedAlertsBanner({ outing }: BlockedAlertsBannerProps): ReactNode {
  const { isBlocked, requestPermission } = useOutingAlerts(outing);
  const allowAlerts = useAction(requestPermission, showToast);
  const pushStore = getPushStore(useSession());
  const { dismissedOutingId } = useStore(pushStore);

  if (!isBlocked || dismissedOutingId === outing.id) return null;
  return (
    <DismissibleBanner
      tone="neutral"
      icon="bell-alert-outline"
      title="Alerts are blocked"
      detail="Notifications are turned off"
      action={{ label: "Allow", onPress: allowAlerts.run }}
      onDismiss={() => pushStore.setState({ dismissedOutingId: outing.id })}
    />
  );
}
