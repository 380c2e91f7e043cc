import { findPreviousDay } from "@turncard/lib/competitions/dayDraft";
import type { ReactNode } from "react";
import { getTripSource } from "@/api/competitionSources";
import { getCoursesSource } from "@/api/groupSources";
import { getOutingSource } from "@/api/outingSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { OpenDaySteps } from "@/components/trips/OpenDaySteps";
import { combineLiveData, useLiveData } from "@/hooks/useLiveData";
import { useLiveDataList } from "@/hooks/useLiveDataList";
import type { RootScreenProps } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";

export function OpenTripDayScreen({ route }: RootScreenProps<"OpenTripDay">): ReactNode {
  const { tripId, dayId } = route.params;
  const tripData = useLiveData(getTripSource(tripId));
  const days = tripData.value?.days ?? [];
  const dayIndex = days.findIndex(({ id }) => id === dayId);
  const previousOutingId = findPreviousDay(days, dayId)?.outingId;
  const data = combineLiveData({
    trip: tripData,
    savedCourses: useLiveData(tripData.value ? getCoursesSource(tripData.value.groupId) : null),
    previousOutings: useLiveDataList(previousOutingId ? [getOutingSource(previousOutingId)] : []),
  });

  return (
    <LiveScreen
      title={dayIndex < 0 ? "Open day" : `Open day ${dayIndex + 1}`}
      subtitle={tripData.value?.name}
      data={data}
    >
      {({ trip, savedCourses, previousOutings: [previousOuting] }) => {
        const day = trip.days[dayIndex];
        if (!day) return <EmptyState icon="calendar-remove-outline" title="That day was removed" />;
        return <OpenDaySteps trip={trip} day={day} savedCourses={savedCourses} previousOuting={previousOuting} />;
      }}
    </LiveScreen>
  );
}
