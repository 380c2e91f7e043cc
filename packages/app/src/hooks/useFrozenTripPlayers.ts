import { freezeHandicap } from "@turncard/lib/competitions/tripHandicaps";
import type { Trip, TripPlayer } from "@turncard/lib/schema/trip";
import { useGroupHandicapIndexes } from "./useGroupHandicapIndexes";

/** Returns the trip's players with the indexes that a day would use if it opened now. */
export function useFrozenTripPlayers({ groupId, players }: Trip): TripPlayer[] {
  const getOutdoorIndex = useGroupHandicapIndexes(groupId, false);
  const getSimIndex = useGroupHandicapIndexes(groupId, true);
  return players.map((player) =>
    freezeHandicap(player, (memberId, isSim) => (isSim ? getSimIndex(memberId) : getOutdoorIndex(memberId))),
  );
}
