import { hasTeams } from "@turncard/lib/games/teams";
import { changePlayer } from "@turncard/lib/roster/foursomeArrangement";
import type { PlayerHandicap, RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import { getTeamLetter, listFoursomeTeams } from "@turncard/lib/roster/rosterTeams";
import { formatStrokesReceived } from "@turncard/lib/text/scores";
import { type ReactNode, useState } from "react";
import { FormSheet } from "@/components/common/FormSheet";
import { useAction } from "@/hooks/useAction";
import type { Roster } from "@/hooks/useOutingRoster";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SwitchRow } from "@/ui/SwitchRow";
import { MoveOptions } from "./MoveOptions";
import { PlayerForm } from "./PlayerForm";
import { TeeOrderList } from "./TeeOrderList";

const NO_TEAM = 0;

interface PlayerSheetProps {
  roster: Roster;
  player: RosterPlayer;
  handicap: PlayerHandicap;
  /** Further actions, shown above Remove. */
  children: ReactNode;
  onClose(): void;
}

export function PlayerSheet({ roster, player, handicap, children, onClose }: PlayerSheetProps): ReactNode {
  const { players, details, onChange } = roster;
  const [page, setPage] = useState<"menu" | "edit" | "move" | "teeOrder">("menu");
  const otherPlayers = players.filter(({ id }) => id !== player.id);
  const foursomeIds = players.filter(({ foursome }) => foursome === player.foursome).map(({ id }) => id);
  const updatePlayer = useAction(async (changes: Partial<RosterPlayer>) =>
    onChange(changePlayer(players, player.id, changes)),
  );
  const saveAndClose = useAction(async (changedPlayers: RosterPlayer[]) => {
    await onChange(changedPlayers);
    onClose();
  });

  async function removePlayer(): Promise<void> {
    const isDraft = player.storedPlayingHandicap === null;
    const isConfirmed =
      isDraft ||
      (await confirmAction({
        title: `Remove ${player.name}?`,
        message: "Their scores leave the leaderboard and the bets for good. To keep them, withdraw the player instead.",
        confirmLabel: "Remove",
        isDestructive: true,
      }));
    if (isConfirmed) await saveAndClose.run(otherPlayers);
  }

  const teamOptions = [
    ...listFoursomeTeams(player.foursome).map((team) => ({ value: team, label: `Team ${getTeamLetter(team)}` })),
    { value: NO_TEAM, label: "No team" },
  ];

  return (
    <FormSheet title={player.name} onClose={onClose}>
      <ErrorBanner message={saveAndClose.errorMessage ?? updatePlayer.errorMessage} />
      {page === "menu" && (
        <>
          {hasTeams(details) && (
            <SegmentedControl
              options={teamOptions}
              value={player.team ?? NO_TEAM}
              onChange={(team) => updatePlayer.run({ team: team === NO_TEAM ? null : team })}
            />
          )}
          <ListGroup>
            <ListRow
              title="Name, handicap and strokes"
              subtitle={formatStrokesReceived(handicap.playingHandicap)}
              onPress={() => setPage("edit")}
            />
            <ListRow title="Move or swap" subtitle={`Foursome ${player.foursome}`} onPress={() => setPage("move")} />
            {foursomeIds.length > 1 && details.format !== "scramble" && (
              <ListRow
                title="Tee order"
                subtitle={`${foursomeIds.indexOf(player.id) + 1} of ${foursomeIds.length}`}
                onPress={() => setPage("teeOrder")}
              />
            )}
            {(details.game !== null || details.junk.length > 0 || !player.isInMoney) && (
              <SwitchRow
                title="In the money"
                subtitle={player.isInMoney ? "Plays the money game and junk" : "On the leaderboard only"}
                isOn={player.isInMoney}
                isDisabled={updatePlayer.isPending}
                onChange={(isInMoney) => updatePlayer.run({ isInMoney })}
              />
            )}
          </ListGroup>
          {children}
          <Button
            label="Remove from outing"
            variant="danger"
            isPending={saveAndClose.isPending}
            onPress={removePlayer}
          />
        </>
      )}
      {page === "edit" && (
        <PlayerForm
          player={player}
          otherPlayers={otherPlayers}
          handicapIndex={handicap.handicapIndex}
          isPending={saveAndClose.isPending}
          onSave={(fields) => saveAndClose.run(changePlayer(players, player.id, fields))}
        />
      )}
      {page === "move" && <MoveOptions roster={{ ...roster, onChange: saveAndClose.run }} player={player} />}
      {page === "teeOrder" && <TeeOrderList roster={roster} foursome={player.foursome} />}
    </FormSheet>
  );
}
