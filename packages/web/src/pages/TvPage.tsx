import type { BoardView } from "@turncard/lib/scoring/standings";
import { type ReactNode, useState } from "react";
import type { OutingState } from "../board/outingState";
import { getTvSlide, TV_STEP_DURATION_MS } from "../board/tvRotation";
import { TvControls } from "../components/tv/TvControls";
import { TvSponsorSlide } from "../components/tv/TvSponsorSlide";
import { TvStandingsSlide } from "../components/tv/TvStandingsSlide";
import { useStepIndex } from "../hooks/useStepIndex";
import { useWakeLock } from "../hooks/useWakeLock";

interface TvPageProps {
  state: OutingState;
}

function readUrlView(): BoardView {
  return new URLSearchParams(location.search).get("view") === "gross" ? "gross" : "net";
}

export function TvPage({ state }: TvPageProps): ReactNode {
  useWakeLock();
  const [view, setView] = useState(readUrlView);
  const slide = getTvSlide(useStepIndex(TV_STEP_DURATION_MS), state.leaderboard[view].length, state.board.sponsors);

  /** A navigation would end full screen. The address keeps the view across a reload. */
  function changeView(nextView: BoardView): void {
    history.replaceState(null, "", `${location.pathname}?view=${nextView}`);
    setView(nextView);
  }

  return (
    <main data-tv className="flex h-dvh items-center overflow-hidden bg-header text-on-header">
      {/* A portrait screen is letterboxed at 4:3. */}
      <div className="size-full max-h-[60rem]">
        {slide.kind === "sponsor" ? (
          <TvSponsorSlide state={state} view={view} sponsor={slide.sponsor} />
        ) : (
          <TvStandingsSlide state={state} view={view} slide={slide} />
        )}
      </div>
      <TvControls view={view} onViewChange={changeView} />
    </main>
  );
}
