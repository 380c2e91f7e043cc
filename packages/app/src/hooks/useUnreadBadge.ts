import type { EventScope } from "@turncard/lib/schema/eventScope";

// SLOT(day): the Messages tab's badge text.
export function useUnreadBadge(_scope: EventScope): string | undefined {
  return undefined;
}
