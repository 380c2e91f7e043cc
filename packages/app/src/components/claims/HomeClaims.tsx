import type { ReactNode } from "react";

// SLOT(groups)
export function HomeClaims(): ReactNode {
  return null;
}
