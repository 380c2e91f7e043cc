import { describeTripProgress } from "@turncard/lib/competitions/tripDays";
import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { CodePill } from "@/components/leaderboard/CodePill";
import { NoticeBanner } from "@/components/messages/NoticeBanner";
import { type TripState, useTripState } from "@/hooks/useTripState";
import { useRootNavigation } from "@/navigators/rootStack";

interface TripTabScreenProps {
  tripId: string;
  hasNotice?: boolean;
  children(state: TripState): ReactNode;
}

/** The frame of each of a trip's tabs: the header with its code, and the loading and error states. */
export function TripTabScreen({ tripId, hasNotice = false, children }: TripTabScreenProps): ReactNode {
  const navigation = useRootNavigation();
  const data = useTripState(tripId);
  const trip = data.value?.trip;
  return (
    <LiveScreen
      isDark
      title={trip?.name ?? "Trip"}
      subtitle={trip && describeTripProgress(trip.days)}
      trailing={trip && <CodePill code={trip.code} onPress={() => navigation.navigate("TripInvite", { tripId })} />}
      data={data}
    >
      {(state) => (
        <>
          {hasNotice && (
            <NoticeBanner
              notice={state.trip.notice}
              onPress={() => navigation.navigate("Trip", { tripId, screen: "Messages" })}
            />
          )}
          {children(state)}
        </>
      )}
    </LiveScreen>
  );
}
