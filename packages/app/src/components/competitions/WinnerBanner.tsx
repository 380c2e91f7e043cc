import { describeWinners } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import type { RankedStanding } from "@/components/leaderboard/standingColumns";
import { Banner } from "@/ui/Banner";

interface WinnerBannerProps {
  netStandings: readonly RankedStanding[];
}

export function WinnerBanner({ netStandings }: WinnerBannerProps): ReactNode {
  const winnerNames = netStandings.filter(({ rank }) => rank === 1).map(({ name }) => name);
  return (
    winnerNames.length > 0 && <Banner tone="accent" icon="trophy-outline" message={describeWinners(winnerNames)} />
  );
}
