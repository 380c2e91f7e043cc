import type { ReactNode } from "react";

export type SponsorRoutes = {
  Sponsors: { outingId: string };
};

// SLOT(web): follow renderCoreRoutes.
export function renderSponsorRoutes(): ReactNode {
  return null;
}
