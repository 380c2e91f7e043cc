import { delay } from "es-toolkit";
import { deletePushToken } from "@/api/pushTokens";
import { getPushStore } from "@/stores/pushStores";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

const REMOVAL_TIMEOUT_MS = 4000;

/**
 * Returns a function that stops this phone's alerts, to call before sign-out. It deletes the stored token and
 * invalidates it on the device; either is sufficient. It never rejects, so sign-out also works offline.
 */
export function useRemovePushToken(): () => Promise<void> {
  const { firebase, pushGateway } = useServices();
  const session = useSession();
  return async () => {
    const { token } = getPushStore(session).getState();
    if (token === null) return;
    const removal = Promise.allSettled([deletePushToken(firebase, session.userId, token), pushGateway.unregister()]);
    await Promise.race([removal, delay(REMOVAL_TIMEOUT_MS)]);
  };
}
