import { moveTripDayCallable } from "@turncard/lib/callables/trips";
import type { TripDay } from "@turncard/lib/schema/trip";
import { type ReactNode, useState } from "react";
import { ReorderButtons } from "@/components/common/ReorderButtons";
import { useAction } from "@/hooks/useAction";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useSession } from "@/hooks/useSession";
import type { TripState } from "@/hooks/useTripState";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { ListGroup } from "@/ui/ListGroup";
import { showToast } from "@/ui/Toast";
import { TripDayRow } from "./TripDayRow";

interface TripDayListProps {
  state: TripState;
}

export function TripDayList({ state: { trip, isCaptain } }: TripDayListProps): ReactNode {
  const { id: tripId, days } = trip;
  const navigation = useRootNavigation();
  const openOuting = useOpenOuting();
  const { callFunction } = useSession();
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const canReorder = isCaptain && days.length > 1;
  const isReordering = canReorder && isReorderRequested;
  const nextDay = days.find((day) => day.status === "penciled");
  const moveDay = useAction(
    (dayId: string, targetIndex: number) => callFunction(moveTripDayCallable, { tripId, dayId, targetIndex }),
    showToast,
  );

  function getPressHandler({ id: dayId, outingId }: TripDay): (() => void) | undefined {
    if (outingId !== null) return () => openOuting(outingId);
    return isCaptain ? () => navigation.navigate("TripDay", { tripId, dayId }) : undefined;
  }

  function renderControls(day: TripDay, index: number): ReactNode {
    if (isReordering) {
      return (
        <ReorderButtons
          label={`day ${index + 1}`}
          index={index}
          itemCount={days.length}
          onMove={(targetIndex) => moveDay.run(day.id, targetIndex)}
        />
      );
    }
    if (!isCaptain || day.status !== "penciled") return null;
    return (
      <Button
        isCompact
        variant={day === nextDay ? "primary" : "secondary"}
        label="Open day"
        accessibilityLabel={`Open day ${index + 1}`}
        onPress={() => navigation.navigate("OpenTripDay", { tripId, dayId: day.id })}
      />
    );
  }

  return (
    <ListGroup>
      {days.map((day, index) => (
        <TripDayRow
          key={day.id}
          day={day}
          dayNumber={index + 1}
          controls={renderControls(day, index)}
          onPress={getPressHandler(day)}
        />
      ))}
      {canReorder && (
        <Button
          isCompact
          variant="plain"
          icon={isReordering ? "check" : "swap-vertical"}
          label={isReordering ? "Done" : "Reorder days"}
          isPending={moveDay.isPending}
          onPress={() => setIsReorderRequested(!isReordering)}
        />
      )}
    </ListGroup>
  );
}
