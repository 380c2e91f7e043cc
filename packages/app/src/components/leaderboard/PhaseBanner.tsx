import { describeFinalResult } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";

interface PhaseBannerProps {
  state: OutingState;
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
  const result = describeFinalResult(leaderboard.net, round.holes.length, outing.ignoredHoles.length);
  return <Banner tone="accent" icon="trophy-outline" message={result} />;
}
