import { describeMemberCounts } from "@turncard/lib/groups/memberText";
import { isCaptainMember } from "@turncard/lib/schema/group";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { MemberList } from "@/components/groups/MemberList";
import { MemberRow } from "@/components/groups/MemberRow";
import { useGroupState } from "@/hooks/useGroupState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";

export function MembersScreen({ route, navigation }: RootScreenProps<"Members">): ReactNode {
  const { groupId } = route.params;
  const data = useGroupState(groupId);
  return (
    <LiveScreen
      title="Members and guests"
      subtitle={data.value && describeMemberCounts(data.value.members)}
      data={data}
    >
      {(state) => (
        <ScreenBody isScrollable={false}>
          <Text variant="caption" color="muted">
            Anyone who joins an outing with its code becomes a member. Guests play without an account.
          </Text>
          <MemberList
            members={sortBy(state.members, [
              (member) => !isCaptainMember(member, state.group),
              (member) => member.userId === null,
            ])}
            renderRow={(member) => (
              <MemberRow
                state={state}
                member={member}
                onPress={() => navigation.navigate("Member", { groupId, memberId: member.id })}
              />
            )}
          />
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
