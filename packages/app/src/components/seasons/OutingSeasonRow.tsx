import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(trips)
export function OutingSeasonRow(_props: { state: OutingState }): ReactNode {
  return null;
}
