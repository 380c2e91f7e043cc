import type { ReactNode } from "react";

// SLOT(games)
export function GamesScreen(_props: { outingId: string }): ReactNode {
  return null;
}
