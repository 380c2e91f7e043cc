import { useConnectivityStore } from "./connectivityStore";
import { subscribeToForeground } from "./subscribeToForeground";

/**
 * Runs `task` now and, until it succeeds, at each reconnection and each return to the foreground.
 * Returns the function that stops the retries.
 */
export function retryOnResume(task: () => Promise<unknown>, onError: (error: unknown) => void): () => void {
  const unsubscribeFromForeground = subscribeToForeground(runTask);
  const unsubscribeFromConnectivity = useConnectivityStore.subscribe(({ isOnline }) => isOnline && runTask());

  function stopRetries(): void {
    unsubscribeFromForeground();
    unsubscribeFromConnectivity();
  }

  function runTask(): void {
    task().then(stopRetries, onError);
  }

  runTask();
  return stopRetries;
}
