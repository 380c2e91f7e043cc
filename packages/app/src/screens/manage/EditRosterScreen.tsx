import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { OutingRosterEditor } from "@/components/manage/OutingRosterEditor";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { SimMark } from "@/ui/SimMark";

export function EditRosterScreen({ route }: RootScreenProps<"EditRoster">): ReactNode {
  const data = useOutingState(route.params.outingId);
  const subtitle = data.value && joinDetails(formatCount(data.value.entries.length, "player"), data.value.outing.name);
  return (
    <LiveScreen title="Players" subtitle={subtitle} trailing={data.value?.outing.isSim && <SimMark />} data={data}>
      {(state) => <OutingRosterEditor state={state} />}
    </LiveScreen>
  );
}
