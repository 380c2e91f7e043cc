import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(scan)
export function CardPhotoStrip(_props: { state: OutingState; entryId: string }): ReactNode {
  return null;
}
