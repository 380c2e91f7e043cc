import type { ReactNode } from "react";

export type ManageRoutes = {
  CreateOuting: { groupId?: string } | undefined;
  FinishOuting: { outingId: string };
};

// SLOT(manage): follow renderCoreRoutes.
export function renderManageRoutes(): ReactNode {
  return null;
}
