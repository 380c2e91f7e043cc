import type { Format, GameType, JunkType } from "@turncard/lib/schema/gameConfig";
import type { ReactNode } from "react";

export type GameRoutes = {
  SettleUp: { outingId: string };
  GuidePage: { topic: Format | GameType | JunkType };
  AddJunk: { outingId: string; foursome: number; holes: number[] };
};

// SLOT(games): follow renderCoreRoutes.
export function renderGameRoutes(): ReactNode {
  return null;
}
