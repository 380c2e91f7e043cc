import { mdiChevronDown, mdiChevronUp } from "@mdi/js";
import type { Round } from "@turncard/lib/scoring/round";
import type { BoardView, Standing } from "@turncard/lib/scoring/standings";
import { formatList } from "@turncard/lib/text/names";
import { describeFoursomeAndStrokes, EMPTY_VALUE, formatThru } from "@turncard/lib/text/scores";
import { describeStanding } from "@turncard/lib/text/standings";
import { type ReactNode, useState } from "react";
import { getCountedStrokes, listCardPlayers } from "../../board/holeScores";
import { Icon } from "../../ui/Icon";
import { HoleGrid } from "./HoleGrid";
import { HoleScore } from "./HoleScore";
import { Movement } from "./Movement";
import { Scorecard } from "./Scorecard";
import { StandingScore } from "./StandingScore";

interface StandingRowProps {
  standing: Standing;
  round: Round;
  view: BoardView;
}

/** A team's row has only first names, so its cards give the full ones. */
function renderScorecards(standing: Standing, round: Round): ReactNode {
  const names = round.players.filter(({ entryId }) => standing.entryIds.includes(entryId)).map(({ name }) => name);
  return (
    <div className="flex flex-col gap-5 px-1 pt-3 pb-4 sm:px-5">
      {listCardPlayers(standing, round).map((player) => (
        <Scorecard
          key={player.entryId}
          title={round.format === "scramble" ? formatList(names) : player.name}
          player={player}
          round={round}
        />
      ))}
    </div>
  );
}

export function StandingRow({ standing, round, view }: StandingRowProps): ReactNode {
  const countedStrokes = getCountedStrokes(standing, round, view);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <li className="border-t border-divider">
      <button
        type="button"
        aria-label={describeStanding(standing)}
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
        className="standing-grid relative w-full py-2 text-left hover:bg-brand-tint/50 aria-expanded:bg-brand-tint"
      >
        {standing.rank === 1 && <span className="absolute inset-y-0 left-0 w-1 bg-accent" />}
        <span className="flex flex-wrap items-center gap-x-0.5 font-number">
          <span className="min-w-6 sm:min-w-7">{standing.position ?? EMPTY_VALUE}</span>
          <Movement movement={standing.movement} />
        </span>
        <span>
          <span className="line-clamp-2 leading-tight font-semibold wrap-anywhere">{standing.name}</span>
          <span className="block truncate text-caption text-muted">{describeFoursomeAndStrokes(standing)}</span>
        </span>
        <HoleGrid
          holes={round.holes}
          renderCell={({ par }, index) => <HoleScore strokes={countedStrokes[index] ?? null} par={par} />}
          className="text-sm @max-4xl:hidden"
        />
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
