import { deleteTripCallable, renameTripCallable, tripNameSchema } from "@turncard/lib/callables/trips";
import { ERROR_MESSAGES } from "@turncard/lib/errors/errorMessages";
import { LIMITS } from "@turncard/lib/limits";
import { DEFAULT_TRIP_NAME } from "@turncard/lib/schema/trip";
import { formatCount } from "@turncard/lib/text/phrases";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { ListSection } from "@/components/common/ListSection";
import { NameSheet } from "@/components/common/NameSheet";
import { DeleteButton } from "@/components/competitions/DeleteButton";
import { useSession } from "@/hooks/useSession";
import type { TripState } from "@/hooks/useTripState";
import { useRootNavigation } from "@/navigators/rootStack";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { ScreenBody } from "@/ui/ScreenBody";
import { TripDayList } from "./TripDayList";

interface TripDaysProps {
  state: TripState;
}

/** The Days tab: the schedule, then the trip's name, players and invitation. */
export function TripDays({ state }: TripDaysProps): ReactNode {
  const { trip, isCaptain, isPlayer } = state;
  const { id: tripId, days, code } = trip;
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const [isRenaming, setIsRenaming] = useState(false);
  const isNamed = trip.name !== DEFAULT_TRIP_NAME;
  const renameTitle = isNamed ? "Rename trip" : "Name the trip";

  function renderFooter(): ReactNode {
    if (!isCaptain) {
      return !isPlayer && <Button label="Join this trip" onPress={() => navigation.navigate("Join", { code })} />;
    }
    if (days.length >= LIMITS.daysPerTrip) {
      return <Banner icon="information-outline" message={ERROR_MESSAGES.tripDayLimit} />;
    }
    return (
      <Button
        variant={days.length > 0 ? "secondary" : "primary"}
        icon="pencil-plus-outline"
        label="Pencil in a day"
        onPress={() => navigation.navigate("TripDay", { tripId, dayId: randomUUID() })}
      />
    );
  }

  return (
    <ScreenBody footer={renderFooter()}>
      {days.length > 0 ? (
        <TripDayList state={state} />
      ) : (
        <Card padding={0}>
          <EmptyState
            icon="calendar-blank-outline"
            title="No days yet"
            message={
              isCaptain
                ? "Pencil them in now. Courses and dates can wait."
                : "They'll show up here as the captain pencils them in."
            }
          />
        </Card>
      )}
      <ListSection title="The trip">
        {isCaptain && <ListRow icon="pencil-outline" title={renameTitle} onPress={() => setIsRenaming(true)} />}
        <ListRow
          icon="account-group-outline"
          title="Players"
          subtitle={`${formatCount(trip.players.length, "player")} going`}
          onPress={() => navigation.navigate("TripPlayers", { tripId })}
        />
        <ListRow
          icon="qrcode"
          title="Invite"
          subtitle="One code covers every day"
          onPress={() => navigation.navigate("TripInvite", { tripId })}
        />
      </ListSection>
      {isCaptain && days.every((day) => day.status === "penciled") && (
        <DeleteButton
          noun="trip"
          consequence="Its days, messages and code will be gone for everyone."
          onDelete={() => callFunction(deleteTripCallable, { tripId })}
        />
      )}
      {isRenaming && (
        <NameSheet
          title={renameTitle}
          label="Trip name"
          initialName={isNamed ? trip.name : ""}
          nameSchema={tripNameSchema}
          onSubmit={(name) => callFunction(renameTripCallable, { tripId, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ScreenBody>
  );
}
