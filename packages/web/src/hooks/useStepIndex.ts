import { useEffect, useState } from "react";

/** Returns a counter that starts at 0 and increases every `intervalMs`. */
export function useStepIndex(intervalMs: number): number {
  const [stepIndex, setStepIndex] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setStepIndex((index) => index + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return stepIndex;
}
