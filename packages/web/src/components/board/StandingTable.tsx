import type { Hole } from "@turncard/lib/scoring/holes";
import type { Round } from "@turncard/lib/scoring/round";
import type { BoardView, Standing } from "@turncard/lib/scoring/standings";
import { BOARD_VIEW_LABELS, getColumnHeadings } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import { HoleGrid } from "./HoleGrid";
import { StandingRow } from "./StandingRow";

interface StandingTableProps {
  standings: readonly Standing[];
  round: Round;
  view: BoardView;
}

function renderHoleHeading({ number, par }: Hole): ReactNode {
  return (
    <>
      <span className="text-text">{number}</span>
      {par}
    </>
  );
}

export function StandingTable({ standings, round, view }: StandingTableProps): ReactNode {
  const { nameHeading, scoreHeading } = getColumnHeadings(round.format, view);
  return (
    <div className="@container isolate overflow-clip rounded-card bg-surface">
      <div
        aria-hidden
        className="standing-grid sticky top-0 z-1 -mb-px border-b border-divider bg-surface py-2.5 font-overline text-xs text-muted @4xl:py-1.5"
      >
        <span>Pos</span>
        <span className="flex items-center justify-between">
          {nameHeading}
          <span className="pr-1 text-right leading-4.5 @max-4xl:hidden">
            Hole
            <br />
            Par
          </span>
        </span>
        <HoleGrid holes={round.holes} renderCell={renderHoleHeading} className="text-sm leading-4.5 @max-4xl:hidden" />
        <span className="text-right">{scoreHeading}</span>
        <span className="text-right">Thru</span>
      </div>
      <ol aria-label={`${BOARD_VIEW_LABELS[view]} leaderboard`}>
        {standings.map((standing) => (
          <StandingRow key={standing.id} standing={standing} round={round} view={view} />
        ))}
      </ol>
    </div>
  );
}
