import type { BoardView } from "@turncard/lib/scoring/standings";
import { formatList } from "@turncard/lib/text/names";
import type { PublicSponsor } from "@turncard/lib/web/publicBoard";
import type { ReactNode } from "react";
import { describeLeader } from "../../board/describeLeader";
import type { OutingState } from "../../board/outingState";
import { StatusLabel } from "../layout/StatusLabel";
import { SponsorCard } from "../sponsors/SponsorCard";

interface TvSponsorSlideProps {
  state: OutingState;
  view: BoardView;
  sponsor: PublicSponsor;
}

export function TvSponsorSlide({ state, view, sponsor }: TvSponsorSlideProps): ReactNode {
  const leader = describeLeader(state.leaderboard[view], state.round.isFinished);
  return (
    <section aria-label="Top sponsor" className="flex h-full flex-col bg-paper motion-safe:animate-fade-in">
      <SponsorCard sponsor={sponsor} hasHeading className="flex-1 text-5xl" />
      <div className="flex min-h-24 shrink-0 bg-header">
        <div className="flex min-w-0 flex-1 items-center gap-6 px-12 text-heading">
          <h1 className="line-clamp-2 font-title text-[1.7rem] leading-tight wrap-anywhere">{state.board.name}</h1>
          <StatusLabel state={state} />
        </div>
        {leader && (
          <section
            aria-label="First place"
            className="flex max-w-[45%] items-center gap-8 bg-accent py-3 pr-12 pl-8 text-on-accent"
          >
            <div className="min-w-0">
              <h2 className="font-overline text-base">{leader.heading}</h2>
              <p className="line-clamp-2 font-title text-[1.7rem] leading-8 wrap-anywhere">
                {formatList(leader.names)}
              </p>
            </div>
            <p className="font-number text-6xl whitespace-nowrap">
              {leader.score}
              <span className="ml-1 text-2xl">{leader.unit}</span>
            </p>
          </section>
        )}
      </div>
    </section>
  );
}
