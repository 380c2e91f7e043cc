import type { CallableDefinition, CallableRequest, CallableResponse } from "@turncard/lib/callables/defineCallable";
import { useEffect, useState } from "react";
import { useConnectivityStore } from "@/stores/connectivityStore";
import type { SourceState } from "@/stores/LiveDataCache";
import { useFailureHandler } from "./useFailureHandler";
import type { LiveData } from "./useLiveData";
import { useSession } from "./useSession";

/** Calls a read-only function on mount, when `request` changes, on reconnection and on `retry`. */
export function useFunctionResult<Definition extends CallableDefinition>(
  definition: Definition,
  request: CallableRequest<Definition>,
): LiveData<CallableResponse<Definition>> {
  const { callFunction } = useSession();
  const handleFailure = useFailureHandler();
  const { isOnline } = useConnectivityStore();
  const requestKey = JSON.stringify(request);
  const [attemptCount, setAttemptCount] = useState(0);
  const [stateByRequestKey, setStateByRequestKey] = useState<Record<string, SourceState<CallableResponse<Definition>>>>(
    {},
  );

  function updateState(change: SourceState<CallableResponse<Definition>>): void {
    setStateByRequestKey((states) => ({ [requestKey]: { ...states[requestKey], ...change } }));
  }

  // biome-ignore lint/correctness/useExhaustiveDependencies: `requestKey` identifies `request`; `attemptCount` repeats the call.
  useEffect(() => {
    updateState({ errorCode: isOnline ? undefined : "offline" });
    if (!isOnline) return;
    let isCurrent = true;
    callFunction(definition, request).then(
      (value) => isCurrent && updateState({ value }),
      (error) => isCurrent && updateState({ errorCode: handleFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey, attemptCount, isOnline]);

  const { value, errorCode } = stateByRequestKey[requestKey] ?? {};
  return { value, errorCode, isOffline: !isOnline, retry: () => setAttemptCount((count) => count + 1) };
}
