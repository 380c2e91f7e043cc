import type { Hole } from "@turncard/lib/scoring/holes";
import type { ReactNode } from "react";

interface HoleGridProps {
  holes: readonly Hole[];
  renderCell(hole: Hole, index: number): ReactNode;
  className: string;
}

/** A column for each hole, with a gap at the turn. Screen readers get a row's scores from its scorecard instead. */
export function HoleGrid({ holes, renderCell, className }: HoleGridProps): ReactNode {
  return (
    <span aria-hidden className={`flex font-number tracking-normal ${className}`}>
      {holes.map((hole, index) => (
        <span key={hole.number} className="flex min-w-0 flex-1 flex-col items-center nth-10:ml-[0.6em]">
          {renderCell(hole, index)}
        </span>
      ))}
    </span>
  );
}
