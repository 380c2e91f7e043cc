import type { ReactNode } from "react";

// SLOT(day)
export function MessagesScreen(_props: { outingId: string }): ReactNode {
  return null;
}
