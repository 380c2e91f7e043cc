import { deletePushTokenCallable, savePushTokenCallable } from "@turncard/lib/callables/alerts";
import type { DeviceToken } from "@turncard/lib/schema/alerts";
import { noop } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useConnectivityStore } from "@/stores/connectivityStore";
import { getPushStore, usePushPermissionStore } from "@/stores/pushStores";
import { retryOnResume } from "@/stores/retryOnResume";
import type { Session } from "@/stores/session";
import { subscribeToForeground } from "@/stores/subscribeToForeground";
import { useFailureHandler } from "./useFailureHandler";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

/** Deletes the token that this phone last saved for the account. */
export async function deletePushToken(session: Session): Promise<void> {
  const { token } = getPushStore(session).getState();
  if (token !== null) await session.callFunction(deletePushTokenCallable, { token });
}

async function savePushToken(session: Session, deviceToken: DeviceToken): Promise<void> {
  const pushStore = getPushStore(session);
  await session.callFunction(savePushTokenCallable, deviceToken);
  if (pushStore.getState().token !== deviceToken.token) await deletePushToken(session);
  pushStore.setState({ token: deviceToken.token });
}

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
  const { pushGateway } = useServices();
  const session = useSession();
  const handleFailure = useEffectEvent(useFailureHandler());
  const isHydrated = useStore(getPushStore(session), (state) => state.isHydrated);
  const { permission } = usePushPermissionStore();
  const { isOnline } = useConnectivityStore();
  const canRegister = isHydrated && isOnline && permission === "granted";

  useEffect(() => {
    if (!canRegister) return;
    return retryOnResume(async () => savePushToken(session, await pushGateway.register()), handleFailure);
  }, [canRegister, pushGateway, session]);

  useEffect(() => {
    if (!canRegister) return;
    return pushGateway.onTokenChange((deviceToken) => {
      const isSaved = deviceToken.token === getPushStore(session).getState().token;
      if (!isSaved) savePushToken(session, deviceToken).catch(handleFailure);
    });
  }, [canRegister, pushGateway, session]);
}

/**
 * Invalidates this phone's token while no account is signed in, however the last session ended. iOS needs no
 * connection for that; Android fails without one.
 */
export function usePushUnregistration(): void {
  const { pushGateway } = useServices();
  useEffect(() => retryOnResume(pushGateway.unregister, noop), [pushGateway]);
}
