import { addTripPlayersCallable } from "@turncard/lib/callables/trips";
import { formatHandicapIndex } from "@turncard/lib/handicap/handicapText";
import type { TripPlayer } from "@turncard/lib/schema/trip";
import { getInitials } from "@turncard/lib/text/names";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { ListSection } from "@/components/common/ListSection";
import { AddPlayersBar } from "@/components/roster/AddPlayersBar";
import { useFrozenTripPlayers } from "@/hooks/useFrozenTripPlayers";
import { useSession } from "@/hooks/useSession";
import type { TripState } from "@/hooks/useTripState";
import { IconCircle } from "@/ui/IconCircle";
import { ListRow } from "@/ui/ListRow";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";
import { TripPlayerSheet } from "./TripPlayerSheet";

interface TripPlayerListProps {
  state: TripState;
}

export function TripPlayerList({ state: { trip, isCaptain } }: TripPlayerListProps): ReactNode {
  const { userId, callFunction } = useSession();
  const frozenPlayers = useFrozenTripPlayers(trip);
  const [selectedPlayer, setSelectedPlayer] = useState<TripPlayer | null>(null);

  function renderPlayer(player: TripPlayer): ReactNode {
    const { handicapIndex, simHandicapIndex } = player;
    return (
      <ListRow
        key={player.memberId}
        leading={<IconCircle initials={getInitials(player.name)} />}
        title={player.name}
        subtitle={joinDetails(
          player.userId === userId && "You",
          player.userId === null && "Guest",
          simHandicapIndex !== null && `Sim ${formatHandicapIndex(simHandicapIndex)}`,
          handicapIndex === null && simHandicapIndex === null && "No handicap yet",
        )}
        trailing={handicapIndex !== null && <Text variant="number">{formatHandicapIndex(handicapIndex)}</Text>}
        onPress={isCaptain ? () => setSelectedPlayer(player) : undefined}
      />
    );
  }

  return (
    <ScreenBody>
      {isCaptain && (
        <AddPlayersBar
          groupId={trip.groupId}
          isSim={false}
          players={trip.players.map(({ name, entryMemberId }) => ({ name, memberId: entryMemberId }))}
          onAdd={(players) => callFunction(addTripPlayersCallable, { tripId: trip.id, players })}
        />
      )}
      <ListSection title={formatCount(trip.players.length, "player")}>{frozenPlayers.map(renderPlayer)}</ListSection>
      <Text variant="caption" color="muted" align="center">
        Handicaps freeze when the first day opens, and convert to strokes for each course.
      </Text>
      {selectedPlayer && (
        <TripPlayerSheet tripId={trip.id} player={selectedPlayer} onClose={() => setSelectedPlayer(null)} />
      )}
    </ScreenBody>
  );
}
