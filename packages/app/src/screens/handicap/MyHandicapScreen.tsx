import type { ReactNode } from "react";

// SLOT(groups)
export function MyHandicapScreen(): ReactNode {
  return null;
}
