import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { Hole } from "@turncard/lib/scoring/holes";
import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(games)
export function WolfPickCard(_props: { state: OutingState; foursome: FoursomeProgress; hole: Hole }): ReactNode {
  return null;
}
