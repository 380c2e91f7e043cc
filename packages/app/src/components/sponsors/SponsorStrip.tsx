import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(web)
export function SponsorStrip(_props: { state: OutingState }): ReactNode {
  return null;
}
