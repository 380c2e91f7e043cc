import { ERROR_MESSAGES, type ErrorCode } from "@turncard/lib/errors/errorMessages";
import { useRef, useState } from "react";
import { useFailureHandler } from "./useFailureHandler";

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored. */
  run(...taskArguments: Arguments): Promise<void>;
  isPending: boolean;
  errorCode: ErrorCode | null;
  /** The user's text for `errorCode`. */
  errorMessage: string | null;
  clearError(): void;
}

/**
 * Tracks an asynchronous task that the user starts, such as a save. Put what follows success inside `task`.
 * `onError` suits a control with no room for an error banner: pass `showToast`.
 */
export function useAction<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
  onError?: (errorMessage: string) => void,
): Action<Arguments> {
  const handleFailure = useFailureHandler();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  async function runTask(...taskArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await task(...taskArguments);
    } catch (error) {
      const code = handleFailure(error);
      setErrorCode(code);
      onError?.(ERROR_MESSAGES[code]);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: runTask,
    isPending,
    errorCode,
    errorMessage: errorCode && ERROR_MESSAGES[errorCode],
    clearError: () => setErrorCode(null),
  };
}
