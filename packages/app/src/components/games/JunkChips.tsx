import type { ScoreValue } from "@turncard/lib/schema/score";
import type { Hole } from "@turncard/lib/scoring/holes";
import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";

// SLOT(games)
export function JunkChips(_props: { state: OutingState; entryId: string; hole: Hole; score: ScoreValue }): ReactNode {
  return null;
}
