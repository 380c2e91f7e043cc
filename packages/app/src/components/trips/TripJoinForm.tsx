import type { TripPreview } from "@turncard/lib/callables/tripPreview";
import { joinTripCallable } from "@turncard/lib/callables/trips";
import { describeTripProgress } from "@turncard/lib/competitions/tripDays";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { compact, uniq } from "es-toolkit";
import { type ReactNode, useEffect, useState } from "react";
import { JoinForm } from "@/components/join/JoinForm";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { playSuccessHaptic } from "@/ui/haptics";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { SwitchRow } from "@/ui/SwitchRow";

interface TripJoinFormProps {
  code: string;
  preview: TripPreview;
}

export function TripJoinForm({ code, preview }: TripJoinFormProps): ReactNode {
  const { tripId, hasJoined, days, captainName } = preview;
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const [isTakingSpot, setIsTakingSpot] = useState(true);
  const guestMemberId = isTakingSpot ? preview.guestMemberId : null;
  const isEnteringOpenDay = guestMemberId === null && days.some((day) => day.status === "open");

  const joinTrip = useAction(async (displayName: string) => {
    await callFunction(joinTripCallable, { code, displayName, guestMemberId });
    playSuccessHaptic();
    navigation.popTo("Trip", { tripId });
  });

  useEffect(() => {
    if (hasJoined) navigation.popTo("Trip", { tripId });
  }, [hasJoined, navigation, tripId]);

  if (hasJoined) return null;
  return (
    <JoinForm
      title={preview.name}
      subtitle={joinDetails(describeTripProgress(days), captainName && `Captain ${captainName}`)}
      labels={[formatCount(preview.playerCount, "player"), ...uniq(compact(days.map((day) => day.courseName)))]}
      join={joinTrip}
    >
      <ListGroup>
        {preview.guestMemberId !== null && (
          <SwitchRow
            icon="account-check-outline"
            title="Take your saved spot"
            subtitle="Your name is already on the list. Turn this off if that's someone else."
            isOn={isTakingSpot}
            onChange={setIsTakingSpot}
          />
        )}
        <ListRow
          icon="bag-suitcase-outline"
          title="One code, every day"
          subtitle={
            isEnteringOpenDay
              ? "You'll be in the round being played, and each one after it."
              : "You'll be in each round as the captain opens it."
          }
        />
      </ListGroup>
    </JoinForm>
  );
}
