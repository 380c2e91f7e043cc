import type { Hole } from "@turncard/lib/scoring/holes";
import { computePlayerTotals } from "@turncard/lib/scoring/playerTotals";
import { getScore, type Round, type RoundPlayer } from "@turncard/lib/scoring/round";
import { getStrokesReceived } from "@turncard/lib/scoring/strokes";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { ScoreMark } from "./ScoreMark";

const LABEL_CLASS_NAME = "w-10 py-1 pl-1.5 text-left font-sans text-xs font-normal text-muted";

interface NineTableProps {
  player: RoundPlayer;
  round: Round;
  holes: readonly Hole[];
  totalLabel: string;
}

export function NineTable({ player, round, holes, totalLabel }: NineTableProps): ReactNode {
  const totals = computePlayerTotals(player, round, holes);

  function renderRow(label: string, renderCell: (hole: Hole) => ReactNode, total: ReactNode): ReactNode {
    return (
      <tr className="border-t border-divider">
        <th scope="row" className={LABEL_CLASS_NAME}>
          {label}
        </th>
        {holes.map((hole) => (
          <td key={hole.number}>{renderCell(hole)}</td>
        ))}
        <td>{total}</td>
      </tr>
    );
  }

  function renderSumRow(label: string, field: "net" | "stablefordPoints"): ReactNode {
    return renderRow(label, (hole) => computePlayerTotals(player, round, [hole])?.[field], totals?.[field]);
  }

  function renderScore(hole: Hole): ReactNode {
    const strokesReceived = getStrokesReceived(player.playingHandicap, hole, round.holes.length);
    return <ScoreMark score={getScore(player, hole)} par={hole.par} strokesReceived={strokesReceived} />;
  }

  return (
    <div className="overflow-hidden rounded-lg border border-divider">
      <table className="w-full table-fixed text-center font-number text-sm text-muted">
        <thead className="bg-background">
          <tr>
            <th scope="col" className={LABEL_CLASS_NAME}>
              Hole
            </th>
            {holes.map(({ number }) => (
              <th key={number} scope="col">
                {number}
              </th>
            ))}
            <th scope="col" className="w-7 sm:w-9">
              {totalLabel}
            </th>
          </tr>
        </thead>
        <tbody>
          {renderRow(
            "Par",
            ({ par }) => par,
            sumBy(holes, ({ par }) => par),
          )}
          {renderRow("Score", renderScore, <span className="text-body text-text">{totals?.gross ?? EMPTY_VALUE}</span>)}
          {renderSumRow("Net", "net")}
          {round.format === "stableford" && renderSumRow("Pts", "stablefordPoints")}
        </tbody>
      </table>
    </div>
  );
}
