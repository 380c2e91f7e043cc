import type { ReactNode } from "react";

export type CardRoutes = {
  ScanCard: { outingId: string; foursome?: number };
  CardPhoto: { outingId: string; cardId: string };
};

// SLOT(scan): follow renderCoreRoutes.
export function renderCardRoutes(): ReactNode {
  return null;
}
