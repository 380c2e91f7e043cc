import type { ErrorCode } from "@turncard/lib/errors/errorMessages";
import { toRequestError } from "@/api/toRequestError";
import { useConnectivityStore } from "@/stores/connectivityStore";
import { useServices } from "./useServices";

/** Returns a function that reports an unexpected error and returns the code to show for any error. */
export function useFailureHandler(): (error: unknown) => ErrorCode {
  const { reportError } = useServices();
  return (error) => {
    const { code } = toRequestError(error);
    if (code === "unexpected" || code === "storageFailed") reportError(error);
    return code === "unreachable" && !useConnectivityStore.getState().isOnline ? "offline" : code;
  };
}
