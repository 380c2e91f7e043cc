import type { ReactNode } from "react";

// SLOT(trips)
export function SeasonField(_props: {
  groupId: string;
  isSim: boolean;
  seasonId: string | null;
  onChange(seasonId: string | null): void;
}): ReactNode {
  return null;
}
