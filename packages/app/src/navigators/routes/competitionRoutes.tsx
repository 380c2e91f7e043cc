import type { ReactNode } from "react";

export type CompetitionRoutes = {
  Trip: { tripId: string };
  Ladder: { groupId: string; ladderId: string };
  Season: { groupId: string; seasonId: string };
};

// SLOT(trips): follow renderCoreRoutes.
export function renderCompetitionRoutes(): ReactNode {
  return null;
}
