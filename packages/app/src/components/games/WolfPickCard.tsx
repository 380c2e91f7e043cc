import { canPlayGame } from "@turncard/lib/games/teams";
import { getWolfCandidates } from "@turncard/lib/games/wolf";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { Hole } from "@turncard/lib/scoring/holes";
import type { ReactNode } from "react";
import { useMoneyState } from "@/hooks/useMoneyState";
import type { OutingState } from "@/stores/outingState";
import { WolfPicker } from "./WolfPicker";

interface WolfPickCardProps {
  state: OutingState;
  foursome: FoursomeProgress;
  hole: Hole;
}

/** Renders nothing unless `foursome` is playing wolf. */
export function WolfPickCard({ state, foursome, hole }: WolfPickCardProps): ReactNode {
  const money = useMoneyState(state).value;
  if (!money || state.outing.game?.type !== "wolf" || !canPlayGame("wolf", getWolfCandidates(foursome))) return null;
  return (
    <WolfPicker
      key={`${foursome.foursome}:${hole.number}`}
      outingId={state.outing.id}
      money={money}
      foursome={foursome}
      hole={hole}
    />
  );
}
