import type { Group } from "@turncard/lib/schema/group";
import type { ReactNode } from "react";

// SLOT(trips)
export function GroupCompetitions(_props: { group: Group }): ReactNode {
  return null;
}
