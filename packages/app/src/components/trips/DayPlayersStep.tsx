import { openTripDayCallable } from "@turncard/lib/callables/trips";
import { outingFormSchema } from "@turncard/lib/outings/outingForm";
import { toNewPlayer } from "@turncard/lib/roster/rosterPlayer";
import type { Trip } from "@turncard/lib/schema/trip";
import type { ReactNode } from "react";
import { OutingSummaryCard } from "@/components/outingForm/OutingSummaryCard";
import { RosterEditor } from "@/components/roster/RosterEditor";
import { useAction } from "@/hooks/useAction";
import type { DayDraft } from "@/hooks/useDayDraft";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { ScreenBody } from "@/ui/ScreenBody";
import { SitOutPicker } from "./SitOutPicker";

interface DayPlayersStepProps {
  trip: Trip;
  dayId: string;
  /** Its form is valid, because the earlier steps checked it. */
  draft: DayDraft;
}

export function DayPlayersStep({
  trip,
  dayId,
  draft: { form, tripPlayers, players, setPlayers },
}: DayPlayersStepProps): ReactNode {
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const details = outingFormSchema.parse(form.getValues());
  const roster = { groupId: trip.groupId, details, players, onChange: setPlayers };

  const openDay = useAction(async () => {
    const request = { tripId: trip.id, dayId, details, players: players.map(toNewPlayer) };
    const { outingId } = await callFunction(openTripDayCallable, request);
    playSuccessHaptic();
    navigation.replace("Outing", { outingId });
  });

  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <>
          <ErrorBanner message={openDay.errorMessage} />
          <Button label="Open day" isPending={openDay.isPending} onPress={openDay.run} />
        </>
      }
    >
      <RosterEditor
        {...roster}
        header={
          <>
            <OutingSummaryCard details={details} playerCount={players.length} />
            <SitOutPicker tripPlayers={tripPlayers} roster={roster} />
          </>
        }
      />
    </ScreenBody>
  );
}
