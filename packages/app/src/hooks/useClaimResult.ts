import type { CallableDefinition, CallableRequest, CallableResponse } from "@turncard/lib/callables/defineCallable";
import { useState } from "react";
import { getClaimActivitySource } from "@/api/groupSources";
import { useFunctionResult } from "./useFunctionResult";
import { type LiveData, useLiveData } from "./useLiveData";
import { useSession } from "./useSession";

/** Like `useFunctionResult`, and calls the function again each time one of the user's claims changes. */
export function useClaimResult<Definition extends CallableDefinition>(
  definition: Definition,
  request: CallableRequest<Definition>,
): LiveData<CallableResponse<Definition>> {
  const result = useFunctionResult(definition, request);
  const updatedAt = useLiveData(getClaimActivitySource(useSession().userId)).value?.claimsUpdatedAt;
  const [previousUpdatedAt, setPreviousUpdatedAt] = useState(updatedAt);
  if (updatedAt !== previousUpdatedAt) {
    setPreviousUpdatedAt(updatedAt);
    result.retry();
  }
  return result;
}
