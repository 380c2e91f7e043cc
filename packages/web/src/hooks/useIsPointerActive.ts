import { debounce } from "es-toolkit";
import { useEffect, useState } from "react";

const IDLE_TIMEOUT_MS = 3000;

/** Returns whether the pointer moved within the last `IDLE_TIMEOUT_MS`. */
export function useIsPointerActive(): boolean {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    const markIdle = debounce(() => setIsActive(false), IDLE_TIMEOUT_MS);
    const markActive = (): void => {
      setIsActive(true);
      markIdle();
    };
    document.addEventListener("pointermove", markActive);
    return () => {
      document.removeEventListener("pointermove", markActive);
      markIdle.cancel();
    };
  }, []);
  return isActive;
}
