import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(games)
export function GameStatusCard(_props: { state: OutingState }): ReactNode {
  return null;
}
