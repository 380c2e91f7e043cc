import { useEffect, useState } from "react";

/** State that returns to null `durationMs` after each change. */
export function useExpiringState<Value>(durationMs: number): [Value | null, (value: Value) => void] {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => setValue(null), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);
  return [value, setValue];
}
