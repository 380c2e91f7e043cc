import { mdiBullhornOutline, mdiGolfTee } from "@mdi/js";
import { isShotgunStart } from "@turncard/lib/roster/foursomeArrangement";
import type { BoardView } from "@turncard/lib/scoring/standings";
import { joinDetails } from "@turncard/lib/text/phrases";
import { BOARD_VIEW_LABELS } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import type { OutingState } from "../../board/outingState";
import { type StandingsSlide, TV_ROWS_PER_PAGE } from "../../board/tvRotation";
import { Icon } from "../../ui/Icon";
import { FollowCard } from "../board/FollowCard";
import { LeaderCard } from "../board/LeaderCard";
import { StatusLabel } from "../layout/StatusLabel";
import { SponsorCard } from "../sponsors/SponsorCard";
import { TvHoleScores } from "./TvHoleScores";
import { TvStandingRow } from "./TvStandingRow";

const MAX_LARGE_TITLE_LENGTH = 34;
/** A field with up to this many rows fills the screen with each row's holes. */
const SMALL_FIELD_ROW_COUNT = 4;

interface TvStandingsSlideProps {
  state: OutingState;
  view: BoardView;
  slide: StandingsSlide;
}

export function TvStandingsSlide({ state, view, slide }: TvStandingsSlideProps): ReactNode {
  const { board, round, leaderboard, foursomes, shareToken } = state;
  const { pageIndex, pageCount, sponsor } = slide;
  const standings = leaderboard[view].slice(pageIndex * TV_ROWS_PER_PAGE, (pageIndex + 1) * TV_ROWS_PER_PAGE);
  const isSmallField = leaderboard[view].length <= SMALL_FIELD_ROW_COUNT;
  const rowCount = isSmallField ? SMALL_FIELD_ROW_COUNT : TV_ROWS_PER_PAGE;
  const hasLeader = leaderboard[view].some(({ rank }) => rank === 1);
  const startHoleByFoursome = new Map(foursomes.map(({ foursome, players }) => [foursome, players[0].startHole]));
  const isShotgun = isShotgunStart(foursomes.map(({ players }) => players[0]));
  const titleClassName = board.name.length > MAX_LARGE_TITLE_LENGTH ? "text-[1.7rem]" : "text-[2.75rem]";
  return (
    <div className="grid h-full grid-cols-[minmax(0,1fr)_20.5rem] grid-rows-1 gap-9 px-12 py-8">
      <div className="flex flex-col">
        <h1 className={`shrink-0 truncate font-title leading-14 ${titleClassName}`}>{board.name}</h1>
        <div className="mb-4 flex items-center gap-5 text-heading text-on-header-muted">
          <StatusLabel state={state} />
          <span className="flex-1 truncate">
            {joinDetails(
              `${BOARD_VIEW_LABELS[view]}${board.format === "stableford" ? " points" : ""}`,
              board.courseName,
            )}
          </span>
          {pageCount > 1 && (
            <span>
              Page {pageIndex + 1} of {pageCount}
            </span>
          )}
        </div>
        {standings.length === 0 ? (
          <p className="m-auto text-4xl text-on-header-muted">Players show up here as they join.</p>
        ) : (
          <ol
            key={pageIndex}
            aria-label={`${BOARD_VIEW_LABELS[view]} leaderboard`}
            className="grid min-h-0 flex-1 motion-safe:animate-fade-in"
            style={{ gridTemplateRows: `repeat(${rowCount}, minmax(0, 1fr))` }}
          >
            {standings.map((standing) => (
              <TvStandingRow
                key={standing.id}
                standing={standing}
                startHole={isShotgun ? startHoleByFoursome.get(standing.foursome) : undefined}
              >
                {isSmallField && <TvHoleScores standing={standing} round={round} view={view} />}
              </TvStandingRow>
            ))}
          </ol>
        )}
        {board.notice !== null && (
          <p className="mt-3 flex items-center gap-3 px-5 text-heading leading-tight text-accent">
            <Icon path={mdiBullhornOutline} />
            <span className="line-clamp-2 wrap-anywhere">{board.notice}</span>
          </p>
        )}
      </div>
      <div className="flex flex-col gap-4 text-base">
        {hasLeader ? (
          <LeaderCard state={state} view={view} />
        ) : (
          <div className="flex flex-1 flex-col items-center justify-center gap-4 rounded-card bg-accent p-6 text-center text-on-accent">
            <Icon path={mdiGolfTee} className="text-6xl" />
            <p className="font-title text-4xl">
              {board.isFinished ? "Finished with no scores" : "Waiting for the first score"}
            </p>
          </div>
        )}
        <FollowCard shareToken={shareToken} className={`bg-on-header/7 ${sponsor ? "" : "flex-col text-heading"}`} />
        {sponsor && <SponsorCard key={sponsor.name} sponsor={sponsor} hasHeading className="h-42 shrink-0" />}
      </div>
    </div>
  );
}
