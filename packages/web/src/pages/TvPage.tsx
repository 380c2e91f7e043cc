import type { ReactNode } from "react";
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

export function TvPage({ state }: TvPageProps): ReactNode {
  useWakeLock();
  const view = new URLSearchParams(location.search).get("view") === "gross" ? "gross" : "net";
  const slide = getTvSlide(useStepIndex(TV_STEP_DURATION_MS), state.leaderboard[view].length, state.board.sponsors);
  return (
    <main data-tv className="h-dvh overflow-hidden bg-header text-on-header">
      {slide.kind === "sponsor" ? (
        <TvSponsorSlide state={state} view={view} sponsor={slide.sponsor} />
      ) : (
        <TvStandingsSlide state={state} view={view} slide={slide} />
      )}
      <TvControls shareToken={state.shareToken} view={view} />
    </main>
  );
}
