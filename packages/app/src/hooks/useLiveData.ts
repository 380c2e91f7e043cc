import type { ErrorCode } from "@turncard/lib/errors/errorMessages";
import { mapValues } from "es-toolkit";
import { useEffect } from "react";
import { useStore } from "zustand";
import type { LiveSource } from "@/api/liveSource";
import { useConnectivityStore } from "@/stores/connectivityStore";
import type { SourceState } from "@/stores/LiveDataCache";
import { useSession } from "./useSession";

export interface LiveData<Value> {
  /** Undefined until loaded. Offline, it is the last value that this phone saw. */
  value: Value | undefined;
  errorCode: ErrorCode | undefined;
  isOffline: boolean;
  retry(): void;
}

/** Subscribes to `source`. A null `source`, for one that depends on data still loading, stays unloaded. */
export function useLiveData<Value>(source: LiveSource<Value> | null): LiveData<Value> {
  const { liveData } = useSession();
  const { isOnline } = useConnectivityStore();
  const state = useStore(liveData.store, (states) => (source ? states[source.key] : undefined)) as
    | SourceState<Value>
    | undefined;

  // biome-ignore lint/correctness/useExhaustiveDependencies: a source is rebuilt at each render; its key identifies it.
  useEffect(() => (source ? liveData.retainSource(source) : undefined), [liveData, source?.key]);

  return {
    value: state?.value,
    errorCode: state?.errorCode,
    isOffline: !isOnline || state?.isDisconnected === true,
    retry: () => source && liveData.retrySource(source),
  };
}

/** Merges several results into one that has a value once all of them do. */
export function combineLiveData<Values extends object>(
  parts: { [Name in keyof Values]: LiveData<Values[Name]> },
): LiveData<Values> {
  const partList: LiveData<unknown>[] = Object.values(parts);
  const isLoaded = partList.every((part) => part.value !== undefined);
  return {
    value: isLoaded ? (mapValues(parts, (part) => part.value) as Values) : undefined,
    errorCode: partList.find((part) => part.errorCode)?.errorCode,
    isOffline: partList.some((part) => part.isOffline),
    retry() {
      for (const part of partList) part.retry();
    },
  };
}

export function mapLiveData<Value, Result>(
  data: LiveData<Value>,
  transform: (value: Value) => Result,
): LiveData<Result> {
  return { ...data, value: data.value === undefined ? undefined : transform(data.value) };
}
