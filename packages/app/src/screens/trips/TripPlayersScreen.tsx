import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { TripPlayerList } from "@/components/trips/TripPlayerList";
import { useTripState } from "@/hooks/useTripState";
import type { RootScreenProps } from "@/navigators/rootStack";

export function TripPlayersScreen({ route }: RootScreenProps<"TripPlayers">): ReactNode {
  const data = useTripState(route.params.tripId);
  return (
    <LiveScreen title="Players" subtitle={data.value?.trip.name} data={data}>
      {(state) => <TripPlayerList state={state} />}
    </LiveScreen>
  );
}
