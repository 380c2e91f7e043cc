import { removeGroupUserCallable, setCaptainCallable } from "@turncard/lib/callables/groups";
import type { Group } from "@turncard/lib/schema/group";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { confirmAction } from "@/ui/Dialog";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Spinner } from "@/ui/Spinner";
import { SwitchRow } from "@/ui/SwitchRow";
import { showToast } from "@/ui/Toast";

const STEP_DOWN_CONFIRMATION = {
  title: "Step down as captain?",
  message: "Only another captain can make you one again.",
  confirmLabel: "Step down",
  isDestructive: true,
};

interface MemberRoleControlsProps {
  group: Group;
  userId: string;
  name: string;
}

/** A captain's controls for a member who has an account. */
export function MemberRoleControls({ group, userId, name }: MemberRoleControlsProps): ReactNode {
  const session = useSession();
  const isOwn = userId === session.userId;

  const setCaptain = useAction(async (isCaptain: boolean) => {
    if (isOwn && !(await confirmAction(STEP_DOWN_CONFIRMATION))) return;
    await session.callFunction(setCaptainCallable, { groupId: group.id, userId, isCaptain });
  }, showToast);

  const removeUser = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: `They lose access to ${group.name}, and no code lets them back in until you add them as a player with their email. Their rounds and handicap stay here as a guest's.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await session.callFunction(removeGroupUserCallable, { groupId: group.id, userId });
  }, showToast);

  return (
    <ListGroup>
      <SwitchRow
        title="Captain"
        subtitle="Runs outings, seeds handicaps, approves claims"
        isOn={group.captainIds.includes(userId)}
        isDisabled={setCaptain.isPending}
        onChange={setCaptain.run}
      />
      {!isOwn && (
        <ListRow
          title="Remove from group"
          titleColor="danger"
          hasChevron={false}
          trailing={removeUser.isPending && <Spinner />}
          onPress={removeUser.run}
        />
      )}
    </ListGroup>
  );
}
