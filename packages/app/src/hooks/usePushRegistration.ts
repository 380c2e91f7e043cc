import type { DeviceToken } from "@turncard/lib/schema/alerts";
import { useEffect } from "react";
import { useStore } from "zustand";
import { deletePushToken, savePushToken } from "@/api/pushTokens";
import { useConnectivityStore } from "@/stores/connectivityStore";
import { getPushStore, usePushPermissionStore } from "@/stores/pushStores";
import { subscribeToForeground } from "@/stores/subscribeToForeground";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

/** Reads the system permission at start-up and on each return to the app, since Settings can change it. */
export function useTrackPushPermission(): void {
  const { pushGateway, reportError } = useServices();
  useEffect(() => {
    function readPermission(): void {
      pushGateway.getPermission().then((permission) => usePushPermissionStore.setState({ permission }), reportError);
    }

    readPermission();
    return subscribeToForeground(readPermission);
  }, [pushGateway, reportError]);
}

/** Keeps this phone's current token saved for the account while notifications are allowed. */
export function usePushRegistration(): void {
  const { firebase, pushGateway, reportError } = useServices();
  const session = useSession();
  const pushStore = getPushStore(session);
  const isHydrated = useStore(pushStore, (state) => state.isHydrated);
  const { permission } = usePushPermissionStore();
  const { isOnline } = useConnectivityStore();
  const canRegister = isHydrated && isOnline && permission === "granted";

  useEffect(() => {
    if (!canRegister) return;

    function saveToken(deviceToken: DeviceToken): void {
      const previousToken = pushStore.getState().token;
      pushStore.setState({ token: deviceToken.token });
      savePushToken(firebase, session.userId, deviceToken).catch(reportError);
      if (previousToken !== null && previousToken !== deviceToken.token) {
        deletePushToken(firebase, session.userId, previousToken).catch(reportError);
      }
    }

    pushGateway.register().then(saveToken, reportError);
    return pushGateway.onTokenChange(saveToken);
  }, [canRegister, firebase, pushGateway, pushStore, reportError, session.userId]);
}
