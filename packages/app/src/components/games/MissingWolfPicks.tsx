import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(games)
export function MissingWolfPicks(_props: { state: OutingState }): ReactNode {
  return null;
}
