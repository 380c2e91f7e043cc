import { describeUserRank } from "@turncard/lib/competitions/competitionText";
import { describeTripProgress, isTripActive } from "@turncard/lib/competitions/tripDays";
import type { Trip } from "@turncard/lib/schema/trip";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { useSession } from "@/hooks/useSession";
import { useTripBoard } from "@/hooks/useTripBoard";
import { useRootNavigation } from "@/navigators/rootStack";
import { ListRow } from "@/ui/ListRow";

interface TripRowProps {
  trip: Trip;
}

export function TripRow({ trip }: TripRowProps): ReactNode {
  const navigation = useRootNavigation();
  const { userId } = useSession();
  // A past trip's results are read only once it is opened.
  const board = useTripBoard(isTripActive(trip.days, new Date()) ? trip : undefined).value;
  return (
    <ListRow
      icon="bag-suitcase-outline"
      title={trip.name}
      subtitle={joinDetails(describeTripProgress(trip.days), board && describeUserRank(board.leaderboard.net, userId))}
      onPress={() => navigation.navigate("Trip", { tripId: trip.id })}
    />
  );
}
