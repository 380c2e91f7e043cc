import { useEffect, useState } from "react";
import { subscribeToForeground } from "@/stores/subscribeToForeground";

/** Returns the device time, updated every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setCurrentTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribeFromForeground = subscribeToForeground(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribeFromForeground();
    };
  }, [intervalMs]);
  return currentTime;
}
