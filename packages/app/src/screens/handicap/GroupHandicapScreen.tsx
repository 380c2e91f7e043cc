import { isSeedApplicable } from "@turncard/lib/handicap/handicapIndex";
import type { Member } from "@turncard/lib/schema/group";
import { createEmptyGroupHandicap, type GroupHandicap } from "@turncard/lib/schema/groupHandicap";
import { keyBy, sortBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { getGroupHandicapsSource } from "@/api/groupSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { MemberList } from "@/components/groups/MemberList";
import { GroupHandicapRow } from "@/components/handicap/GroupHandicapRow";
import { SeedSheet } from "@/components/handicap/SeedSheet";
import { SimTabs } from "@/components/handicap/SimTabs";
import { type GroupState, useGroupState } from "@/hooks/useGroupState";
import { combineLiveData, useLiveData } from "@/hooks/useLiveData";
import type { RootScreenProps } from "@/navigators/rootStack";
import { ScreenBody } from "@/ui/ScreenBody";
import { SimMark } from "@/ui/SimMark";
import { Text } from "@/ui/Text";

export function GroupHandicapScreen({ route }: RootScreenProps<"GroupHandicap">): ReactNode {
  const { groupId } = route.params;
  const [isSim, setIsSim] = useState(false);
  const [seededMember, setSeededMember] = useState<Member | null>(null);
  const data = combineLiveData({
    state: useGroupState(groupId),
    handicaps: useLiveData(getGroupHandicapsSource(groupId)),
  });

  function renderBody({ state, handicaps }: { state: GroupState; handicaps: GroupHandicap[] }): ReactNode {
    const handicapByMemberId = keyBy(
      handicaps.filter((handicap) => handicap.isSim === isSim),
      ({ memberId }) => memberId,
    );
    const getHandicap = ({ id }: Member): GroupHandicap =>
      handicapByMemberId[id] ?? createEmptyGroupHandicap(id, isSim);
    return (
      <ScreenBody isScrollable={false}>
        <SimTabs isSim={isSim} onChange={setIsSim} />
        <Text variant="caption" color="muted">
          Built only from this group's {isSim ? "simulator" : "outdoor"} rounds, and used for strokes in its outings.
          Not an official handicap.
        </Text>
        <MemberList
          members={sortBy(state.members, [(member) => getHandicap(member).index ?? Number.MAX_VALUE])}
          renderRow={(member) => (
            <GroupHandicapRow
              member={member}
              handicap={getHandicap(member)}
              isOwn={member.id === state.ownMember?.id}
              canSeed={state.isCaptain && isSeedApplicable(getHandicap(member).roundCount)}
              onSeed={() => setSeededMember(member)}
            />
          )}
        />
        {seededMember && (
          <SeedSheet member={seededMember} handicap={getHandicap(seededMember)} onClose={() => setSeededMember(null)} />
        )}
      </ScreenBody>
    );
  }

  return (
    <LiveScreen
      title="Group Handicap"
      subtitle={data.value?.state.group.name}
      trailing={isSim && <SimMark />}
      data={data}
    >
      {renderBody}
    </LiveScreen>
  );
}
