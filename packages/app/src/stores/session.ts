import AsyncStorage from "@react-native-async-storage/async-storage";
import type { CallableDefinition, CallableRequest, CallableResponse } from "@turncard/lib/callables/defineCallable";
import { WriteQueue } from "@turncard/lib/sync/writeQueue";
import { callFunction } from "@/api/callFunction";
import { ServerClock } from "@/api/ServerClock";
import { sendWriteBatch } from "@/api/writes/sendWriteBatch";
import type { AppServices } from "@/services/appServices";
import { useConnectivityStore } from "./connectivityStore";
import { LiveDataCache } from "./LiveDataCache";
import { getUserStoragePrefix } from "./storageKeys";
import { subscribeToForeground } from "./subscribeToForeground";

/** The state of one signed-in account. Nothing in it is shared with another account on the same phone. */
export interface Session {
  userId: string;
  clock: ServerClock;
  liveData: LiveDataCache;
  writeQueue: WriteQueue;
  callFunction<Definition extends CallableDefinition>(
    definition: Definition,
    request: CallableRequest<Definition>,
  ): Promise<CallableResponse<Definition>>;
  close(): void;
}

export function openSession(userId: string, services: AppServices): Session {
  const isOnline = (): boolean => useConnectivityStore.getState().isOnline;
  const clock = new ServerClock(services.firebase);
  const liveData = new LiveDataCache(userId, services);
  const writeQueue = new WriteQueue({
    storage: AsyncStorage,
    storageKey: `${getUserStoragePrefix(userId)}writeQueue`,
    isOnline,
    sendBatch: (batch) => sendWriteBatch(batch, { userId, services, clock }),
    reportError: services.reportError,
  });

  function resumeSync(): void {
    if (!isOnline()) return;
    void clock.synchronizeOffset();
    writeQueue.startFlush();
  }

  resumeSync();
  const unsubscribeFromConnectivity = useConnectivityStore.subscribe(resumeSync);
  const unsubscribeFromForeground = subscribeToForeground(resumeSync);

  return {
    userId,
    clock,
    liveData,
    writeQueue,
    callFunction: (definition, request) => callFunction(services.firebase, definition, request),
    close() {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
      writeQueue.close();
      liveData.close();
    },
  };
}
