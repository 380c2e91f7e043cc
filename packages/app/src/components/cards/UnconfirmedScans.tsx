import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(scan)
export function UnconfirmedScans(_props: { state: OutingState }): ReactNode {
  return null;
}
