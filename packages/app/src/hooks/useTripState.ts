import type { Trip } from "@turncard/lib/schema/trip";
import { getTripSource } from "@/api/competitionSources";
import { getGroupSource } from "@/api/groupSources";
import { combineLiveData, type LiveData, mapLiveData, useLiveData } from "./useLiveData";
import { useSession } from "./useSession";

export interface TripState {
  trip: Trip;
  isCaptain: boolean;
  isPlayer: boolean;
}

export function useTripState(tripId: string): LiveData<TripState> {
  const { userId } = useSession();
  const tripData = useLiveData(getTripSource(tripId));
  const groupData = useLiveData(tripData.value ? getGroupSource(tripData.value.groupId) : null);
  return mapLiveData(combineLiveData({ trip: tripData, group: groupData }), ({ trip, group }) => ({
    trip,
    isCaptain: group.captainIds.includes(userId),
    isPlayer: trip.players.some((player) => player.userId === userId),
  }));
}
