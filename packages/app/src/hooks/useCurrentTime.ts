import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Returns the device time, updated every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setCurrentTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return currentTime;
}
