import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(day)
export function BeerCartButton(_props: { state: OutingState }): ReactNode {
  return null;
}
