import { getNine } from "@turncard/lib/scoring/holes";
import { computePlayerTotals } from "@turncard/lib/scoring/playerTotals";
import type { Round, RoundPlayer } from "@turncard/lib/scoring/round";
import { joinDetails } from "@turncard/lib/text/phrases";
import { formatToPar } from "@turncard/lib/text/scores";
import { groupBy } from "es-toolkit";
import type { ReactNode } from "react";
import { NineTable } from "./NineTable";

interface ScorecardProps {
  title: string;
  player: RoundPlayer;
  round: Round;
}

function describeTotals(player: RoundPlayer, round: Round): string {
  const totals = computePlayerTotals(player, round);
  if (!totals) return "No scores yet";
  return joinDetails(
    `Gross ${totals.gross} (${formatToPar(totals.grossToPar)})`,
    `Net ${totals.net} (${formatToPar(totals.netToPar)})`,
  );
}

export function Scorecard({ title, player, round }: ScorecardProps): ReactNode {
  const holesByTotalLabel = groupBy(round.holes, ({ number }) => (getNine(number) === "front" ? "Out" : "In"));
  return (
    <section aria-label={`Scorecard of ${title}`}>
      <p className="mb-2 flex flex-wrap justify-between gap-x-4 px-2 text-detail sm:px-0">
        <span className="font-semibold wrap-anywhere">{title}</span>
        <span className="text-muted">{describeTotals(player, round)}</span>
      </p>
      <div className="grid gap-3 md:auto-cols-fr md:grid-flow-col">
        {Object.entries(holesByTotalLabel).map(([totalLabel, holes]) => (
          <NineTable key={totalLabel} player={player} round={round} holes={holes} totalLabel={totalLabel} />
        ))}
      </div>
    </section>
  );
}
