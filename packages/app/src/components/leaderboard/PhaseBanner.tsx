import { formatList } from "@turncard/lib/text/names";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";

const MAX_NAMED_WINNERS = 2;

interface PhaseBannerProps {
  state: OutingState;
}

function describeWinners(names: readonly string[]): string {
  if (names.length === 0) return "Finished with no scores";
  if (names.length === 1) return `Net winner: ${names[0]}`;
  return names.length > MAX_NAMED_WINNERS
    ? `A ${names.length}-way tie for first on net`
    : `Net winners: ${formatList(names)}`;
}

/** Points to the strokes before play, and names the winner after it. */
export function PhaseBanner({ state: { outing, phase, leaderboard, round } }: PhaseBannerProps): ReactNode {
  const navigation = useRootNavigation();
  if (phase === "live") return null;
  if (phase === "beforePlay") {
    return (
      <Banner
        tone="brand"
        icon="golf-tee"
        message="No scores yet. See who gets strokes."
        onPress={() => navigation.navigate("StrokesPreview", { outingId: outing.id })}
      />
    );
  }
  const winnerNames = leaderboard.net.filter((standing) => standing.rank === 1).map((standing) => standing.name);
  const countedHoleCount = round.holes.length - outing.ignoredHoles.length;
  const shortenedNote = outing.ignoredHoles.length > 0 && `${formatCount(countedHoleCount, "hole")} counted`;
  return (
    <Banner tone="accent" icon="trophy-outline" message={joinDetails(describeWinners(winnerNames), shortenedNote)} />
  );
}
