import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { InviteCard } from "@/components/join/InviteCard";
import { ReplaceCodeButton } from "@/components/join/ReplaceCodeButton";
import { useTripState } from "@/hooks/useTripState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { Banner } from "@/ui/Banner";
import { ScreenBody } from "@/ui/ScreenBody";

export function TripInviteScreen({ route }: RootScreenProps<"TripInvite">): ReactNode {
  const data = useTripState(route.params.tripId);
  return (
    <LiveScreen title="Invite to the trip" subtitle={data.value?.trip.name} data={data}>
      {({ trip, isCaptain }) => (
        <ScreenBody>
          <InviteCard eventName={trip.name} code={trip.code} />
          <Banner
            tone="brand"
            icon="bag-suitcase-outline"
            message="This code covers every day, even for someone who arrives late."
          />
          {isCaptain && <ReplaceCodeButton scope={{ kind: "trip", id: trip.id }} />}
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
