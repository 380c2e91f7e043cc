import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { ReactNode } from "react";

// SLOT(games)
export function SettlementView(_props: { scope: EventScope; eventName: string; isCaptain: boolean }): ReactNode {
  return null;
}
