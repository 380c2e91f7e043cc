import { type ReactNode, useState } from "react";
import { RosterEditor } from "@/components/roster/RosterEditor";
import { useOutingRoster } from "@/hooks/useOutingRoster";
import type { OutingState } from "@/stores/outingState";
import { ScreenBody } from "@/ui/ScreenBody";
import { EntryActions } from "./EntryActions";
import { type WithdrawingPlayer, WithdrawSheet } from "./WithdrawSheet";

interface OutingRosterEditorProps {
  state: OutingState;
}

export function OutingRosterEditor({ state }: OutingRosterEditorProps): ReactNode {
  const roster = useOutingRoster(state);
  const [withdrawingPlayer, setWithdrawingPlayer] = useState<WithdrawingPlayer | null>(null);
  return (
    <ScreenBody isScrollable={false}>
      <RosterEditor
        {...roster}
        hasStarted={state.phase !== "beforePlay"}
        renderPlayerActions={(player, closeSheet) => (
          <EntryActions
            state={state}
            player={player}
            onWithdraw={() => {
              closeSheet();
              setWithdrawingPlayer({ ...player, entryId: player.id });
            }}
          />
        )}
      />
      {withdrawingPlayer && (
        <WithdrawSheet outing={state.outing} player={withdrawingPlayer} onClose={() => setWithdrawingPlayer(null)} />
      )}
    </ScreenBody>
  );
}
