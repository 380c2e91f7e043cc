import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(day)
export function OutingBanners(_props: { state: OutingState }): ReactNode {
  return null;
}
