import type { ReactNode } from "react";

// SLOT(trips)
export function HomeCompetitions(): ReactNode {
  return null;
}
