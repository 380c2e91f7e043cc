import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { KeypadCardForm } from "@/components/scoring/KeypadCardForm";
import { ScoringUnavailable } from "@/components/scoring/ScoringUnavailable";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { findScorableFoursome } from "@/stores/outingState";
import { SimMark } from "@/ui/SimMark";
import { showToast } from "@/ui/Toast";

export function KeypadCardScreen({ route, navigation }: RootScreenProps<"KeypadCard">): ReactNode {
  const data = useOutingState(route.params.outingId);
  const foursome = data.value && findScorableFoursome(data.value, route.params.foursome);

  function handleSaved(): void {
    showToast("Scores saved");
    navigation.goBack();
  }

  return (
    <LiveScreen
      title="Type a card"
      subtitle={foursome && `Foursome ${foursome.foursome}`}
      trailing={data.value?.outing.isSim && <SimMark />}
      data={data}
    >
      {(state) =>
        foursome ? (
          <KeypadCardForm state={state} foursome={foursome} onSaved={handleSaved} />
        ) : (
          <ScoringUnavailable state={state} />
        )
      }
    </LiveScreen>
  );
}
