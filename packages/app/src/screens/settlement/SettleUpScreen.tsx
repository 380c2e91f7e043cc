import { hasMoney } from "@turncard/lib/games/money";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { MoneyBoundary } from "@/components/games/MoneyBoundary";
import { SettlementPreview } from "@/components/settlement/SettlementPreview";
import { SettlementView } from "@/components/settlement/SettlementView";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { SimMark } from "@/ui/SimMark";

function renderBody(state: OutingState): ReactNode {
  const { outing, isCaptain } = state;
  if (hasMoney(outing) && outing.status === "finished" && outing.tripId === null) {
    return <SettlementView scope={{ kind: "outing", id: outing.id }} eventName={outing.name} isCaptain={isCaptain} />;
  }
  return <MoneyBoundary state={state}>{(money) => <SettlementPreview state={state} money={money} />}</MoneyBoundary>;
}

export function SettleUpScreen({ route }: RootScreenProps<"SettleUp">): ReactNode {
  const data = useOutingState(route.params.outingId);
  const outing = data.value?.outing;
  return (
    <LiveScreen
      title="Settle Up"
      subtitle={outing && joinDetails(outing.name, outing.status === "finished" ? "Final" : "Preview")}
      trailing={outing?.isSim && <SimMark />}
      data={data}
    >
      {renderBody}
    </LiveScreen>
  );
}
