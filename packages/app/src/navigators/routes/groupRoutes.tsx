import type { ReactNode } from "react";

export type GroupRoutes = {
  Account: undefined;
  Group: { groupId: string };
};

// SLOT(groups): follow renderCoreRoutes.
export function renderGroupRoutes(): ReactNode {
  return null;
}
