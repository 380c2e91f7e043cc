import type { ReactNode } from "react";

// SLOT(watch)
export function WatchBridge(): ReactNode {
  return null;
}
