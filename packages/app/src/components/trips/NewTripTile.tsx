import type { ReactNode } from "react";

// SLOT(trips)
export function NewTripTile(): ReactNode {
  return null;
}
