import { formatList, getFirstName } from "@turncard/lib/text/names";
import type { ReactNode } from "react";
import { CaptureForm } from "@/components/cards/CaptureForm";
import { LiveScreen } from "@/components/common/LiveScreen";
import { ScoringUnavailable } from "@/components/scoring/ScoringUnavailable";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { findScorableFoursome } from "@/stores/outingState";

export function ScanCardScreen({ route, navigation }: RootScreenProps<"ScanCard">): ReactNode {
  const data = useOutingState(route.params.outingId);
  const foursome = data.value && findScorableFoursome(data.value, route.params.foursome);
  const playerNames = foursome && formatList(foursome.players.map(({ name }) => getFirstName(name)));

  return (
    <LiveScreen title="Scan card" subtitle={playerNames} data={data}>
      {(state) =>
        foursome ? (
          <CaptureForm
            state={state}
            foursome={foursome}
            onSelectFoursome={(number) => navigation.setParams({ foursome: number })}
          />
        ) : (
          <ScoringUnavailable state={state} />
        )
      }
    </LiveScreen>
  );
}
