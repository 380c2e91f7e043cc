import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { getUserGroupsSource } from "@/api/groupSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { ResumableOutingSteps } from "@/components/outingForm/ResumableOutingSteps";
import { mapLiveData, useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { useSetupDraftStore } from "@/hooks/useSetupDraftStore";
import type { RootScreenProps } from "@/navigators/rootStack";

export function CreateOutingScreen({ route }: RootScreenProps<"CreateOuting">): ReactNode {
  const { userId } = useSession();
  const isHydrated = useStore(useSetupDraftStore(), (state) => state.isHydrated);
  const captainedGroups = mapLiveData(useLiveData(getUserGroupsSource(userId)), (groups) =>
    sortBy(groups, ["createdAt"]).filter((group) => group.captainIds.includes(userId)),
  );
  return (
    <LiveScreen title="New outing" data={captainedGroups}>
      {(groups) => isHydrated && <ResumableOutingSteps groups={groups} preset={route.params} />}
    </LiveScreen>
  );
}
