import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { ReactNode } from "react";

// SLOT(day)
export function MessageThread(_props: { scope: EventScope; isCaptain: boolean }): ReactNode {
  return null;
}
