import { mdiArrowDown, mdiArrowUp, mdiChevronDown, mdiChevronUp } from "@mdi/js";
import type { Round } from "@turncard/lib/scoring/round";
import { findCardPlayer } from "@turncard/lib/scoring/scorecardRows";
import type { Standing } from "@turncard/lib/scoring/standings";
import { describeFoursomeAndStrokes, EMPTY_VALUE, formatThru } from "@turncard/lib/text/scores";
import { describeStanding } from "@turncard/lib/text/standings";
import { uniqBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { Icon } from "../../ui/Icon";
import { Scorecard } from "./Scorecard";
import { StandingScore } from "./StandingScore";

export const STANDING_GRID_CLASS_NAME =
  "grid grid-cols-[3.25rem_minmax(0,1fr)_2.75rem_2.5rem] items-center gap-x-1 px-3 sm:grid-cols-[4.5rem_minmax(0,1fr)_4rem_4rem_2.25rem] sm:px-5";

interface StandingRowProps {
  standing: Standing;
  round: Round;
}

function renderMovement(movement: number): ReactNode {
  if (movement === 0) return null;
  return (
    <span className={`flex items-center text-xs ${movement > 0 ? "text-brand" : "text-muted"}`}>
      <Icon path={movement > 0 ? mdiArrowUp : mdiArrowDown} className="text-[0.8em]" />
      {Math.abs(movement)}
    </span>
  );
}

/** A best-ball team has a card for each player; a scramble team has one card. */
function renderScorecards({ entryIds }: Standing, round: Round): ReactNode {
  const players = uniqBy(
    entryIds.flatMap((entryId) => findCardPlayer(round, entryId) ?? []),
    ({ entryId }) => entryId,
  );
  return (
    <div className="flex flex-col gap-5 px-1 pt-3 pb-4 sm:px-5">
      {players.map((player) => (
        <Scorecard key={player.entryId} player={player} round={round} hasName={players.length > 1} />
      ))}
    </div>
  );
}

export function StandingRow({ standing, round }: StandingRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <li className="border-t border-divider">
      <button
        type="button"
        aria-label={describeStanding(standing)}
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
        className={`${STANDING_GRID_CLASS_NAME} relative w-full py-2 text-left hover:bg-brand-tint/50 aria-expanded:bg-brand-tint sm:py-2.5`}
      >
        {standing.rank === 1 && <span className="absolute inset-y-0 left-0 w-1 bg-accent" />}
        <span className="flex flex-wrap items-center gap-x-0.5 font-number">
          <span className="min-w-6 sm:min-w-8">{standing.position ?? EMPTY_VALUE}</span>
          {renderMovement(standing.movement)}
        </span>
        <span>
          <span className="line-clamp-2 leading-tight font-semibold wrap-anywhere">{standing.name}</span>
          <span className="block truncate text-caption text-muted">{describeFoursomeAndStrokes(standing)}</span>
        </span>
        <StandingScore standing={standing} className="text-2xl" />
        <span className="text-right font-number text-muted">{formatThru(standing)}</span>
        <Icon
          path={isExpanded ? mdiChevronUp : mdiChevronDown}
          className="hidden justify-self-end text-muted sm:block"
        />
      </button>
      {isExpanded && renderScorecards(standing, round)}
    </li>
  );
}
