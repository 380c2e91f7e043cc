import type { GameConfig } from "@turncard/lib/schema/gameConfig";
import type { ReactNode } from "react";

// SLOT(games)
export function GameSetupFields(_props: { value: GameConfig; onChange(value: GameConfig): void }): ReactNode {
  return null;
}
