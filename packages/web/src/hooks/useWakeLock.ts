import { useEffect } from "react";
import { useIsPageVisible } from "./useIsPageVisible";

/** Keeps the display on. A browser releases the lock when the tab is hidden, so it is requested again on return. */
export function useWakeLock(): void {
  const isPageVisible = useIsPageVisible();
  useEffect(() => {
    if (!isPageVisible) return;
    // Some TV browsers lack the API and a battery saver refuses the lock. The page works without it.
    const lock = navigator.wakeLock?.request().catch(() => null);
    return () => void lock?.then((sentinel) => sentinel?.release());
  }, [isPageVisible]);
}
