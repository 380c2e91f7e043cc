import { removeGroupUserCallable } from "@turncard/lib/callables/groups";
import { getRolesAfterDeparture } from "@turncard/lib/groups/departure";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import type { GroupState } from "@/hooks/useGroupState";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { confirmAction } from "@/ui/Dialog";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/Toast";

const CONSEQUENCE =
  "Your rounds stay with the group and come out of your personal handicap. Join again and you can claim them back.";

interface LeaveGroupButtonProps {
  state: GroupState;
}

function describeDeparture({ group, members }: GroupState, userId: string): string {
  const successorId = getRolesAfterDeparture(group, userId).captainIds.find((id) => !group.captainIds.includes(id));
  const successor = members.find((member) => member.userId === successorId);
  if (successor) return `${successor.name} will take over as captain. ${CONSEQUENCE}`;
  if (group.userIds.length > 1) return CONSEQUENCE;
  return "You're its only member, so no one will be able to invite you back. Its rounds come out of your personal handicap.";
}

export function LeaveGroupButton({ state }: LeaveGroupButtonProps): ReactNode {
  const { group } = state;
  const navigation = useRootNavigation();
  const { userId, callFunction } = useSession();
  const leaveGroup = useAction(async () => {
    await callFunction(removeGroupUserCallable, { groupId: group.id, userId });
    showToast(`You left ${group.name}`);
  }, showToast);

  async function confirmDeparture(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Leave ${group.name}?`,
      message: describeDeparture(state, userId),
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Access ends before the request returns, so the group's screens close first.
    navigation.popToTop();
    await leaveGroup.run();
  }

  return (
    <ListGroup>
      <ListRow title="Leave group" titleColor="danger" hasChevron={false} onPress={confirmDeparture} />
    </ListGroup>
  );
}
