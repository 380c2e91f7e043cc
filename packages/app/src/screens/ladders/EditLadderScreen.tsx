import { listRungCandidates } from "@turncard/lib/competitions/rungCandidates";
import type { ReactNode } from "react";
import { getLadderSource } from "@/api/competitionSources";
import { getGroupHandicapsSource, getMembersSource } from "@/api/groupSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { LadderForm } from "@/components/ladders/LadderForm";
import { combineLiveData, useLiveData } from "@/hooks/useLiveData";
import { useLiveDataList } from "@/hooks/useLiveDataList";
import type { RootScreenProps } from "@/navigators/rootStack";

export function EditLadderScreen({ route }: RootScreenProps<"EditLadder">): ReactNode {
  const { groupId, ladderId } = route.params;
  const data = combineLiveData({
    ladders: useLiveDataList(ladderId ? [getLadderSource({ groupId, ladderId })] : []),
    members: useLiveData(getMembersSource(groupId)),
    handicaps: useLiveData(getGroupHandicapsSource(groupId)),
  });
  return (
    <LiveScreen title={ladderId ? "Edit ladder" : "New ladder"} data={data}>
      {({ ladders: [ladder = null], members, handicaps }) => (
        <LadderForm
          groupId={groupId}
          ladder={ladder}
          candidates={listRungCandidates(ladder?.rungs ?? [], members, handicaps)}
        />
      )}
    </LiveScreen>
  );
}
