import type { Outing } from "@turncard/lib/schema/outing";
import { useCallback } from "react";
import { useStore } from "zustand";
import { getAlertPreferenceSource } from "@/api/messageSources";
import { alertPreferenceWrite } from "@/api/writes/messageWrites";
import { getPushStore, usePushPermissionStore } from "@/stores/pushStores";
import { useLiveData } from "./useLiveData";
import { useQueuedWrites } from "./useQueuedWrites";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

interface OutingAlerts {
  /** False when the outing sends this user no alerts: it is finished, or they are not in it. */
  isAvailable: boolean;
  isEnabled: boolean;
  /** Alerts are on, and the system's prompt has never been shown. */
  needsPrompt: boolean;
  /** Alerts are on, but the system does not allow notifications. */
  isBlocked: boolean;
  /** Queued, so it works offline and shows at once. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Shows the system's prompt, or opens Settings once the system no longer prompts. */
  requestPermission(): Promise<void>;
}

export function useOutingAlerts({ id: outingId, status, participantUserIds }: Outing): OutingAlerts {
  const session = useSession();
  const { pushGateway } = useServices();
  const { permission } = usePushPermissionStore();
  const pushStore = getPushStore(session);
  const { hasRequestedPermission, isHydrated } = useStore(pushStore);

  const isAvailable = status === "open" && participantUserIds.includes(session.userId);
  const preference = useLiveData(isAvailable ? getAlertPreferenceSource(outingId, session.userId) : null);
  const queuedWrite = useQueuedWrites(alertPreferenceWrite, outingId).find(({ state }) => state !== "rejected");
  const isEnabled = queuedWrite?.payload.isEnabled ?? preference.value?.isEnabled ?? true;

  const isLoaded = isHydrated && permission !== undefined && preference.value !== undefined;
  const lacksPermission = isLoaded && isEnabled && permission !== "granted";
  const needsPrompt = lacksPermission && permission === "undetermined" && !hasRequestedPermission;

  const requestPermission = useCallback(async () => {
    if (usePushPermissionStore.getState().permission === "denied") return pushGateway.openSettings();
    const answer = await pushGateway.requestPermission();
    usePushPermissionStore.setState({ permission: answer });
    pushStore.setState({ hasRequestedPermission: true });
  }, [pushGateway, pushStore]);

  return {
    isAvailable,
    isEnabled,
    needsPrompt,
    isBlocked: lacksPermission && !needsPrompt,
    setEnabled: (isOn) =>
      session.writeQueue.enqueueWrites([
        alertPreferenceWrite.createWrite({ outingId, isEnabled: isOn }, isOn ? "Turn alerts on" : "Turn alerts off"),
      ]),
    requestPermission,
  };
}
