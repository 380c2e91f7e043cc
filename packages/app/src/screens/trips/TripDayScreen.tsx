import type { Trip } from "@turncard/lib/schema/trip";
import type { ReactNode } from "react";
import { getTripSource } from "@/api/competitionSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { PenciledDayForm } from "@/components/trips/PenciledDayForm";
import { useLiveData } from "@/hooks/useLiveData";
import type { RootScreenProps } from "@/navigators/rootStack";

function getTitle({ days }: Trip, dayId: string): string {
  const dayIndex = days.findIndex((day) => day.id === dayId);
  return `Pencil in day ${(dayIndex < 0 ? days.length : dayIndex) + 1}`;
}

export function TripDayScreen({ route }: RootScreenProps<"TripDay">): ReactNode {
  const { tripId, dayId } = route.params;
  const data = useLiveData(getTripSource(tripId));
  return (
    <LiveScreen
      title={data.value ? getTitle(data.value, dayId) : "Pencil in a day"}
      subtitle={data.value?.name}
      data={data}
    >
      {(trip) => <PenciledDayForm trip={trip} dayId={dayId} />}
    </LiveScreen>
  );
}
