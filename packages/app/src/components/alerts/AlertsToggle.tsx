import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(day)
export function AlertsToggle(_props: { state: OutingState }): ReactNode {
  return null;
}
