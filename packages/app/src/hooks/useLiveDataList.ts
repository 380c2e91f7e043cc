import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import type { LiveSource } from "@/api/liveSource";
import { useConnectivityStore } from "@/stores/connectivityStore";
import type { SourceState } from "@/stores/LiveDataCache";
import type { LiveData } from "./useLiveData";
import { useSession } from "./useSession";

/** Subscribes to any number of sources. The value is parallel to `sources`, and is set once all of them have loaded. */
export function useLiveDataList<Value>(sources: readonly LiveSource<Value>[]): LiveData<Value[]> {
  const { liveData } = useSession();
  const { isOnline } = useConnectivityStore();
  const states = useStore(
    liveData.store,
    useShallow((stateByKey) => sources.map(({ key }) => stateByKey[key] as SourceState<Value> | undefined)),
  );
  const joinedKeys = sources.map(({ key }) => key).join();

  // biome-ignore lint/correctness/useExhaustiveDependencies: sources are rebuilt at each render; their keys identify them.
  useEffect(() => {
    const releases = sources.map((source) => liveData.retainSource(source));
    return () => {
      for (const releaseSource of releases) releaseSource();
    };
  }, [liveData, joinedKeys]);

  const value = useMemo(() => {
    const values = states.map((state) => state?.value);
    return values.includes(undefined) ? undefined : (values as Value[]);
  }, [states]);

  return {
    value,
    errorCode: states.find((state) => state?.errorCode)?.errorCode,
    isOffline: !isOnline || states.some((state) => state?.isDisconnected),
    retry() {
      for (const source of sources) liveData.retrySource(source);
    },
  };
}
