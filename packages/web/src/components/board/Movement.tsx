import { mdiArrowDown, mdiArrowUp } from "@mdi/js";
import type { ReactNode } from "react";
import { Icon } from "../../ui/Icon";

interface MovementProps {
  /** Ranks gained (positive) or lost. Zero renders nothing. */
  movement: number;
}

export function Movement({ movement }: MovementProps): ReactNode {
  if (movement === 0) return null;
  return (
    <span className={`flex items-center text-[0.7em] ${movement > 0 ? "text-brand" : "text-muted"}`}>
      <Icon path={movement > 0 ? mdiArrowUp : mdiArrowDown} className="text-[0.8em]" />
      {Math.abs(movement)}
    </span>
  );
}
