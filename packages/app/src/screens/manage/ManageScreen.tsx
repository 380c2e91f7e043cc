import type { ReactNode } from "react";
import { ManageBody } from "@/components/manage/ManageBody";
import { OutingTabScreen } from "@/components/outing/OutingTabScreen";

interface ManageScreenProps {
  outingId: string;
}

export function ManageScreen({ outingId }: ManageScreenProps): ReactNode {
  return (
    <OutingTabScreen outingId={outingId} title="Manage this outing">
      {(state) => <ManageBody state={state} />}
    </OutingTabScreen>
  );
}
