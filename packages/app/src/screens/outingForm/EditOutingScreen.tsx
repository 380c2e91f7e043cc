import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { EditOutingForm } from "@/components/outingForm/EditOutingForm";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { SimMark } from "@/ui/SimMark";

export function EditOutingScreen({ route }: RootScreenProps<"EditOuting">): ReactNode {
  const { outingId, section } = route.params;
  const data = useOutingState(outingId);
  return (
    <LiveScreen
      title={section === "details" ? "Outing details" : "Format and game"}
      trailing={data.value?.outing.isSim && <SimMark />}
      data={data}
    >
      {(state) => <EditOutingForm state={state} section={section} />}
    </LiveScreen>
  );
}
