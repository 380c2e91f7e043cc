import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { getUserGroupsSource } from "@/api/groupSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { CreateOutingSteps } from "@/components/outingForm/CreateOutingSteps";
import { mapLiveData, useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import type { RootScreenProps } from "@/navigators/rootStack";

export function CreateOutingScreen({ route }: RootScreenProps<"CreateOuting">): ReactNode {
  const { userId } = useSession();
  const captainedGroups = mapLiveData(useLiveData(getUserGroupsSource(userId)), (groups) =>
    sortBy(groups, ["createdAt"]).filter((group) => group.captainIds.includes(userId)),
  );
  return (
    <LiveScreen title="New outing" data={captainedGroups}>
      {(groups) => (
        <CreateOutingSteps
          groups={groups}
          initialGroupId={route.params?.groupId ?? groups[0]?.id ?? null}
          initialSeason={route.params?.season}
        />
      )}
    </LiveScreen>
  );
}
