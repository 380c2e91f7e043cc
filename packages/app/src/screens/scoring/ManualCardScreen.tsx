import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { OutingTabScreen } from "@/components/outing/OutingTabScreen";
import { HoleHeader } from "@/components/scoring/HoleHeader";
import { HoleScoreForm } from "@/components/scoring/HoleScoreForm";
import { ScoringUnavailable } from "@/components/scoring/ScoringUnavailable";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useOutingState } from "@/hooks/useOutingState";
import { findScorableFoursome } from "@/stores/outingState";

/** What the Score tab shows. An absent field defaults to the user's foursome and its next hole. */
export interface ScoringTarget {
  foursome?: number;
  hole?: number;
}

interface ManualCardScreenProps {
  outingId: string;
  target: ScoringTarget;
  onChangeTarget(target: ScoringTarget): void;
}

export function ManualCardScreen({ outingId, target, onChangeTarget }: ManualCardScreenProps): ReactNode {
  const openOuting = useOpenOuting();
  const isFocused = useIsFocused();
  const outingState = useOutingState(outingId).value;
  const foursome = outingState && findScorableFoursome(outingState, target.foursome);
  const playOrder = foursome?.playOrder ?? [];
  const hole =
    playOrder.find(({ number }) => number === target.hole) ?? foursome?.currentHole ?? playOrder[playOrder.length - 1];

  // While the tab is visible its hole is fixed, so that another phone's save cannot advance it during input.
  // While it is hidden the hole is unset, so that it reopens on the foursome's next hole.
  const fixedHoleNumber = isFocused ? hole?.number : undefined;
  const isLoaded = hole !== undefined;
  useEffect(() => {
    if (isLoaded && target.hole !== fixedHoleNumber) onChangeTarget({ ...target, hole: fixedHoleNumber });
  }, [isLoaded, fixedHoleNumber, target, onChangeTarget]);

  function showNextHole(): void {
    const nextHole = hole && playOrder[playOrder.indexOf(hole) + 1];
    if (nextHole) onChangeTarget({ ...target, hole: nextHole.number });
    else openOuting(outingId);
  }

  return (
    <OutingTabScreen
      outingId={outingId}
      title="Score"
      renderHeader={({ outing }) =>
        foursome &&
        hole && (
          <HoleHeader
            foursome={foursome}
            hole={hole}
            outing={outing}
            onSelectHole={({ number }) => onChangeTarget({ ...target, hole: number })}
          />
        )
      }
    >
      {(state) =>
        foursome && hole ? (
          <HoleScoreForm
            state={state}
            foursome={foursome}
            hole={hole}
            onSelectFoursome={(number) => onChangeTarget({ foursome: number })}
            onSaved={showNextHole}
          />
        ) : (
          <ScoringUnavailable state={state} />
        )
      }
    </OutingTabScreen>
  );
}
