import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { findStanding, type Standing } from "@turncard/lib/scoring/standings";
import { sortBy, uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { StandingScore } from "./StandingScore";

interface FoursomeCardProps {
  progress: FoursomeProgress;
  /** The whole field's. */
  standings: readonly Standing[];
  isFinished: boolean;
}

export function FoursomeCard({ progress, standings, isFinished }: FoursomeCardProps): ReactNode {
  const { foursome, players, playOrder, completedHoles, currentHole } = progress;
  const thru = completedHoles.length;
  const activeHoleNumber = isFinished ? undefined : currentHole?.number;

  function getSegmentClassName(holeNumber: number): string {
    if (completedHoles.includes(holeNumber)) return "bg-brand";
    return holeNumber === activeHoleNumber ? "bg-accent" : "bg-divider";
  }

  return (
    <section aria-label={`Foursome ${foursome}`} className="rounded-card bg-surface p-4">
      <div className="flex items-baseline gap-2">
        <h2 className="flex-1 font-semibold">Foursome {foursome}</h2>
        {activeHoleNumber !== undefined && (
          <span className="text-caption text-muted">
            {thru === 0 ? "Starts on" : "On"} hole {activeHoleNumber}
          </span>
        )}
        {thru > 0 && <span className="font-number">{currentHole ? `Thru ${thru}` : "Finished"}</span>}
      </div>
      <div role="img" aria-label={`${thru} of ${playOrder.length} holes completed`} className="my-3 flex gap-0.75">
        {sortBy(playOrder, ["number"]).map(({ number }) => (
          <span key={number} className={`h-1.5 flex-1 rounded-full nth-10:ml-1.5 ${getSegmentClassName(number)}`} />
        ))}
      </div>
      <ul className="flex flex-col gap-1">
        {uniq(players.flatMap(({ entryId }) => findStanding(standings, entryId) ?? [])).map((standing) => (
          <li key={standing.id} className="flex items-baseline gap-2">
            <span className="w-8 shrink-0 font-number text-sm text-muted empty:hidden">{standing.position}</span>
            <span className="flex-1 truncate text-detail">{standing.name}</span>
            <StandingScore standing={standing} />
          </li>
        ))}
      </ul>
    </section>
  );
}
