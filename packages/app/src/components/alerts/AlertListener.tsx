import type { ReactNode } from "react";

// SLOT(day)
export function AlertListener(): ReactNode {
  return null;
}
