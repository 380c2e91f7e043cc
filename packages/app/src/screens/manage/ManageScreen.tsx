import type { ReactNode } from "react";

// SLOT(manage)
export function ManageScreen(_props: { outingId: string }): ReactNode {
  return null;
}
