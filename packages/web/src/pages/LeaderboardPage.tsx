import { mdiAccountMultiplePlusOutline, mdiBullhornOutline, mdiGolfTee, mdiTrophyOutline } from "@mdi/js";
import type { BoardView } from "@turncard/lib/scoring/standings";
import { describeFinalResult } from "@turncard/lib/text/standings";
import { type ReactNode, useState } from "react";
import type { OutingState } from "../board/outingState";
import { FollowCard } from "../components/board/FollowCard";
import { LeaderCard } from "../components/board/LeaderCard";
import { OutingBoard } from "../components/board/OutingBoard";
import { OutingLayout } from "../components/layout/OutingLayout";
import { SponsorStrip } from "../components/sponsors/SponsorStrip";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";

interface LeaderboardPageProps {
  state: OutingState;
}

function renderPhaseBanner({ phase, board, leaderboard }: OutingState): ReactNode {
  if (phase === "live") return null;
  if (phase === "beforePlay") {
    return (
      <Banner
        tone="brand"
        iconPath={mdiGolfTee}
        message="Play hasn't started. Scores show up here as they're posted."
      />
    );
  }
  const result = describeFinalResult(leaderboard.net, board.holes.length, board.ignoredHoleCount);
  return <Banner tone="accent" iconPath={mdiTrophyOutline} message={result} />;
}

export function LeaderboardPage({ state }: LeaderboardPageProps): ReactNode {
  const { board, shareToken } = state;
  const [view, setView] = useState<BoardView>("net");
  return (
    <OutingLayout state={state} currentKind="board" footer={<SponsorStrip state={state} />}>
      <div className="flex items-start gap-6">
        <div className="flex min-w-0 flex-1 flex-col gap-2 md:gap-3">
          {board.notice !== null && <Banner tone="warning" iconPath={mdiBullhornOutline} message={board.notice} />}
          {board.players.length > 0 ? (
            <>
              {renderPhaseBanner(state)}
              <OutingBoard state={state} view={view} onViewChange={setView} />
            </>
          ) : (
            <EmptyState
              iconPath={mdiAccountMultiplePlusOutline}
              title="Nobody's in yet"
              message="Players show up here as they join."
            />
          )}
        </div>
        <div className="sticky top-6 hidden w-68 shrink-0 flex-col gap-3 text-sm lg:flex">
          <LeaderCard state={state} view={view} />
          <FollowCard shareToken={shareToken} className="bg-surface" />
        </div>
      </div>
    </OutingLayout>
  );
}
