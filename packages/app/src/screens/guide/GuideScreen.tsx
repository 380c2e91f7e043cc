import type { ReactNode } from "react";

// SLOT(games)
export function GuideScreen(): ReactNode {
  return null;
}
