import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(games)
export function MatchStrokes(_props: { state: OutingState; foursome: FoursomeProgress }): ReactNode {
  return null;
}
