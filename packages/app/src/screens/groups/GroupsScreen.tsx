import type { ReactNode } from "react";

// SLOT(groups)
export function GroupsScreen(): ReactNode {
  return null;
}
