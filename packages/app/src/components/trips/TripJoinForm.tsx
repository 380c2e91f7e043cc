import type { TripPreview } from "@turncard/lib/callables/tripPreview";
import type { ReactNode } from "react";

// SLOT(trips)
export function TripJoinForm(_props: { code: string; preview: TripPreview }): ReactNode {
  return null;
}
