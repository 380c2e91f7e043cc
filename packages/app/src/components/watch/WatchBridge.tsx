import type { ReactNode } from "react";
import { useWatchSync } from "@/hooks/useWatchSync";

/** A component of its own, so that each score renders it again and not the navigator that hosts it. */
export function WatchBridge(): ReactNode {
  useWatchSync();
  return null;
}
