import { toPlayerCandidate } from "@turncard/lib/competitions/dayDraft";
import { addCandidates } from "@turncard/lib/roster/foursomeArrangement";
import type { TripPlayer } from "@turncard/lib/schema/trip";
import { formatList, getFirstName } from "@turncard/lib/text/names";
import { type ReactNode, useState } from "react";
import type { Roster } from "@/hooks/useOutingRoster";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";

interface SitOutPickerProps {
  tripPlayers: readonly TripPlayer[];
  /** The day's roster. A trip player who is not on it sits out. */
  roster: Roster;
}

export function SitOutPicker({ tripPlayers, roster: { players, details, onChange } }: SitOutPickerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const playingMemberIds = new Set(players.map((player) => player.memberId));
  const sittingPlayers = tripPlayers.filter((player) => !playingMemberIds.has(player.entryMemberId));

  function setSittingOut(tripPlayer: TripPlayer, isSittingOut: boolean): void {
    onChange(
      isSittingOut
        ? players.filter((player) => player.memberId !== tripPlayer.entryMemberId)
        : addCandidates(players, [toPlayerCandidate(tripPlayer, details.isSim)], details),
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="beach"
          title="Sitting out"
          subtitle={formatList(sittingPlayers.map(({ name }) => getFirstName(name))) || "Nobody. Everyone plays."}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <Sheet title="Who's sitting out?" onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {tripPlayers.map((player) => (
              <SwitchRow
                key={player.memberId}
                title={player.name}
                isOn={sittingPlayers.includes(player)}
                onChange={(isOn) => setSittingOut(player, isOn)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
