import type { Round } from "@turncard/lib/scoring/round";
import type { BoardView, Standing } from "@turncard/lib/scoring/standings";
import { BOARD_VIEW_LABELS, getColumnHeadings } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import { STANDING_GRID_CLASS_NAME, StandingRow } from "./StandingRow";

interface StandingTableProps {
  standings: readonly Standing[];
  round: Round;
  view: BoardView;
}

export function StandingTable({ standings, round, view }: StandingTableProps): ReactNode {
  const { nameHeading, scoreHeading } = getColumnHeadings(round.format, view);
  return (
    <div className="overflow-hidden rounded-card bg-surface">
      <div aria-hidden className={`${STANDING_GRID_CLASS_NAME} py-2.5 font-overline text-xs text-muted`}>
        <span>Pos</span>
        <span>{nameHeading}</span>
        <span className="text-right">{scoreHeading}</span>
        <span className="text-right">Thru</span>
      </div>
      <ol aria-label={`${BOARD_VIEW_LABELS[view]} leaderboard`}>
        {standings.map((standing) => (
          <StandingRow key={standing.id} standing={standing} round={round} />
        ))}
      </ol>
    </div>
  );
}
