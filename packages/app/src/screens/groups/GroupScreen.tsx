import { groupNameSchema, renameGroupCallable } from "@turncard/lib/callables/groups";
import { describeCaptains, describeMemberCounts } from "@turncard/lib/groups/memberText";
import type { Outing } from "@turncard/lib/schema/outing";
import { partition } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { getGroupOutingsSource } from "@/api/outingSources";
import { ClaimRequestsBanner } from "@/components/claims/ClaimRequestsBanner";
import { LiveScreen } from "@/components/common/LiveScreen";
import { NameSheet } from "@/components/common/NameSheet";
import { GroupCompetitions } from "@/components/competitions/GroupCompetitions";
import { GroupStats } from "@/components/groups/GroupStats";
import { LeaveGroupButton } from "@/components/groups/LeaveGroupButton";
import { SavedCourses } from "@/components/groups/SavedCourses";
import { OutingListSection } from "@/components/outing/OutingListSection";
import { type GroupState, useGroupState } from "@/hooks/useGroupState";
import { combineLiveData, useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import type { RootScreenProps } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { ScreenBody } from "@/ui/ScreenBody";

const LISTED_OUTING_COUNT = 6;

export function GroupScreen({ route, navigation }: RootScreenProps<"Group">): ReactNode {
  const { groupId } = route.params;
  const { callFunction } = useSession();
  const [isRenaming, setIsRenaming] = useState(false);
  const groupState = useGroupState(groupId);
  const latestOutings = useLiveData(getGroupOutingsSource(groupId, LISTED_OUTING_COUNT));

  function renderBody({ state, outings }: { state: GroupState; outings: Outing[] }): ReactNode {
    const { group, members, isCaptain } = state;
    const [openOutings, finishedOutings] = partition(outings, (outing) => outing.status === "open");
    return (
      <ScreenBody
        footer={
          isCaptain && (
            <Button icon="plus" label="New outing" onPress={() => navigation.navigate("CreateOuting", { groupId })} />
          )
        }
      >
        <Card background="header">
          <GroupStats groupId={groupId} />
        </Card>
        {isCaptain && <ClaimRequestsBanner group={group} />}
        <ListGroup>
          <ListRow
            icon="scale-balance"
            title="Group Handicap"
            subtitle={isCaptain ? "Everyone's number and seeds" : "Everyone's number, outdoor and Sim"}
            onPress={() => navigation.navigate("GroupHandicap", { groupId })}
          />
          <ListRow
            icon="account-group-outline"
            title="Members and guests"
            subtitle={describeMemberCounts(members)}
            onPress={() => navigation.navigate("Members", { groupId })}
          />
          {isCaptain && (
            <ListRow
              icon="account-check-outline"
              title="Claims"
              subtitle="Who took over a guest's rounds"
              onPress={() => navigation.navigate("GroupClaims", { groupId })}
            />
          )}
        </ListGroup>
        <OutingListSection title="Open outings" outings={openOutings} />
        <GroupCompetitions group={group} />
        <OutingListSection title="Past outings" outings={finishedOutings} />
        {outings.length === LISTED_OUTING_COUNT && (
          <Button
            variant="plain"
            isCompact
            label="See all outings"
            onPress={() => navigation.navigate("GroupOutings", { groupId })}
          />
        )}
        <SavedCourses state={state} />
        <LeaveGroupButton state={state} />
        {isRenaming && (
          <NameSheet
            title="Rename group"
            label="Group name"
            nameSchema={groupNameSchema}
            submitLabel="Save name"
            initialName={group.name}
            onSubmit={(name) => callFunction(renameGroupCallable, { groupId, name })}
            onClose={() => setIsRenaming(false)}
          />
        )}
      </ScreenBody>
    );
  }

  return (
    <LiveScreen
      title={groupState.value?.group.name ?? "Group"}
      subtitle={groupState.value && describeCaptains(groupState.value.members, groupState.value.group)}
      trailing={
        groupState.value?.isCaptain && (
          <IconButton
            icon="pencil-outline"
            color="muted"
            accessibilityLabel="Rename group"
            onPress={() => setIsRenaming(true)}
          />
        )
      }
      data={combineLiveData({ state: groupState, outings: latestOutings })}
    >
      {renderBody}
    </LiveScreen>
  );
}
