import { getRoleLabel } from "@turncard/lib/groups/memberText";
import type { Group, Member } from "@turncard/lib/schema/group";
import { selectGroupHandicap } from "@turncard/lib/schema/groupHandicap";
import { joinDetails } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { getMemberHandicapsSource, getMemberResultsSource } from "@/api/groupSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { MemberRoleControls } from "@/components/groups/MemberRoleControls";
import { MemberHandicap } from "@/components/handicap/MemberHandicap";
import { SimTabs } from "@/components/handicap/SimTabs";
import { useGroupState } from "@/hooks/useGroupState";
import { combineLiveData, useLiveData } from "@/hooks/useLiveData";
import type { RootScreenProps } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { ScreenBody } from "@/ui/ScreenBody";

export function MemberScreen({ route, navigation }: RootScreenProps<"Member">): ReactNode {
  const { groupId, memberId } = route.params;
  const [isSim, setIsSim] = useState(route.params.isSim ?? false);
  const data = combineLiveData({
    state: useGroupState(groupId),
    handicaps: useLiveData(getMemberHandicapsSource(groupId, memberId)),
    results: useLiveData(getMemberResultsSource(groupId, memberId)),
  });
  const loadedState = data.value?.state;
  const member = loadedState?.members.find(({ id }) => id === memberId);

  function renderCaptainControls(group: Group, { userId, name }: Member): ReactNode {
    if (userId !== null) return <MemberRoleControls group={group} userId={userId} name={name} />;
    return (
      <ListGroup>
        <ListRow
          icon="link-variant"
          title="Link to a member"
          subtitle="If they signed up under another name"
          onPress={() => navigation.navigate("LinkGuest", { groupId, guestId: memberId, guestName: name })}
        />
      </ListGroup>
    );
  }

  return (
    <LiveScreen
      title={member?.name ?? "Member"}
      subtitle={loadedState && member && joinDetails(getRoleLabel(member, loadedState.group), loadedState.group.name)}
      data={data}
    >
      {({ state, handicaps, results }) =>
        member ? (
          <ScreenBody>
            <SimTabs isSim={isSim} onChange={setIsSim} />
            <MemberHandicap
              member={member}
              handicap={selectGroupHandicap(handicaps, memberId, isSim)}
              results={results}
              isCaptain={state.isCaptain}
            >
              {state.isCaptain && renderCaptainControls(state.group, member)}
            </MemberHandicap>
          </ScreenBody>
        ) : (
          <EmptyState icon="account-off-outline" title="This golfer is no longer listed in the group" />
        )
      }
    </LiveScreen>
  );
}
