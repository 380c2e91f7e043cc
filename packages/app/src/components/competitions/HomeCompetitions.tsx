import { isTripActive } from "@turncard/lib/competitions/tripDays";
import type { ReactNode } from "react";
import { getActiveLaddersSource, getActiveSeasonsSource, getUserTripsSource } from "@/api/competitionSources";
import { getUserGroupsSource } from "@/api/groupSources";
import { mapLiveData, useLiveData } from "@/hooks/useLiveData";
import { useLiveDataList } from "@/hooks/useLiveDataList";
import { useSession } from "@/hooks/useSession";
import { CompetitionSections } from "./CompetitionSections";

/** The user's active trips, and the active ladders and seasons of their groups. */
export function HomeCompetitions(): ReactNode {
  const { userId } = useSession();
  const groupIds = useLiveData(getUserGroupsSource(userId)).value?.map((group) => group.id) ?? [];
  const trips = useLiveData(getUserTripsSource(userId));
  const ladderLists = useLiveDataList(groupIds.map(getActiveLaddersSource));
  const seasonLists = useLiveDataList(groupIds.map(getActiveSeasonsSource));
  return (
    <CompetitionSections
      trips={mapLiveData(trips, (list) => list.filter((trip) => isTripActive(trip.days, new Date())))}
      ladders={mapLiveData(ladderLists, (lists) => lists.flat())}
      seasons={mapLiveData(seasonLists, (lists) => lists.flat())}
    />
  );
}
