import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(web)
export function PublicLinks(_props: { state: OutingState }): ReactNode {
  return null;
}
