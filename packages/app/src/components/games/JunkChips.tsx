import { isJunkOfferedOnHole, JUNK_EVENT_LABELS } from "@turncard/lib/games/junk";
import type { ScoreValue } from "@turncard/lib/schema/score";
import type { Hole } from "@turncard/lib/scoring/holes";
import type { ReactNode } from "react";
import { useMoneyState } from "@/hooks/useMoneyState";
import type { OutingState } from "@/stores/outingState";
import { JunkChip } from "./JunkChip";

interface JunkChipsProps {
  state: OutingState;
  entryId: string;
  hole: Hole;
  /** The score on the stepper, which may not be saved yet. */
  score: ScoreValue;
}

/** A chip for each junk bet that one player can have on `hole`. */
export function JunkChips({ state, entryId, hole, score }: JunkChipsProps): ReactNode {
  const money = useMoneyState(state).value;
  const player = state.round.players.find((candidate) => candidate.entryId === entryId);
  if (!money || !player?.isInMoney) return null;
  return state.outing.junk
    .filter(({ type }) => isJunkOfferedOnHole(type, hole))
    .map(({ type }) => (
      <JunkChip
        key={type}
        outingId={state.outing.id}
        money={money}
        label={JUNK_EVENT_LABELS[type]}
        type={type}
        player={player}
        hole={hole}
        score={score}
      />
    ));
}
