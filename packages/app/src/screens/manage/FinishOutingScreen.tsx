import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { FinishOutingForm } from "@/components/manage/FinishOutingForm";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { SimMark } from "@/ui/SimMark";

export function FinishOutingScreen({ route }: RootScreenProps<"FinishOuting">): ReactNode {
  const data = useOutingState(route.params.outingId);
  return (
    <LiveScreen
      title="Finish outing"
      subtitle={data.value?.outing.name}
      trailing={data.value?.outing.isSim && <SimMark />}
      data={data}
    >
      {(state) => <FinishOutingForm state={state} />}
    </LiveScreen>
  );
}
