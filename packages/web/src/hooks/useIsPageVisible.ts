import { useSyncExternalStore } from "react";

function subscribeToVisibility(onChange: () => void): () => void {
  document.addEventListener("visibilitychange", onChange);
  return () => document.removeEventListener("visibilitychange", onChange);
}

export function useIsPageVisible(): boolean {
  return useSyncExternalStore(subscribeToVisibility, () => !document.hidden);
}
