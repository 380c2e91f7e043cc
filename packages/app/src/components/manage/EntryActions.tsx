import { setCaptainCallable } from "@turncard/lib/callables/groups";
import { updateRosterCallable } from "@turncard/lib/callables/outings";
import type { RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import type { OutingState } from "@/stores/outingState";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { SwitchRow } from "@/ui/SwitchRow";

interface EntryActionsProps {
  state: OutingState;
  player: RosterPlayer;
  onWithdraw(): void;
}

/** The actions on a player that need a stored outing: the captain role, and withdrawing or reinstating. */
export function EntryActions({ state: { outing, group }, player, onWithdraw }: EntryActionsProps): ReactNode {
  const { callFunction, userId: ownUserId } = useSession();
  const { id: entryId, userId, isWithdrawn } = player;
  const setCaptain = useAction((captain: { userId: string; isCaptain: boolean }) =>
    callFunction(setCaptainCallable, { groupId: group.id, ...captain }),
  );
  const reinstatePlayer = useAction(() =>
    callFunction(updateRosterCallable, { outingId: outing.id, entryChanges: [{ entryId, isWithdrawn: false }] }),
  );

  return (
    <>
      <ListGroup>
        {userId !== null && userId !== ownUserId && (
          <SwitchRow
            title="Co-captain"
            subtitle={`Can run every outing of ${group.name}`}
            isOn={group.captainIds.includes(userId)}
            isDisabled={setCaptain.isPending}
            onChange={(isCaptain) => setCaptain.run({ userId, isCaptain })}
          />
        )}
        {isWithdrawn ? (
          <ListRow
            title="Reinstate"
            subtitle="Back on the leaderboard"
            disabled={reinstatePlayer.isPending}
            onPress={reinstatePlayer.run}
          />
        ) : (
          <ListRow title="Withdraw" subtitle="Leaving early? Their scores stay." onPress={onWithdraw} />
        )}
      </ListGroup>
      <ErrorBanner message={setCaptain.errorMessage ?? reinstatePlayer.errorMessage} />
    </>
  );
}
