import { zodResolver } from "@hookform/resolvers/zod";
import { removeTripPlayerCallable, setTripHandicapCallable } from "@turncard/lib/callables/trips";
import { formatHandicapIndex } from "@turncard/lib/handicap/handicapText";
import { guestFormSchema } from "@turncard/lib/roster/playerForm";
import type { TripPlayer } from "@turncard/lib/schema/trip";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { HANDICAP_INPUT_PROPS } from "@/components/roster/playerInputProps";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { Sheet } from "@/ui/Sheet";

const handicapFormSchema = guestFormSchema.pick({ handicapIndex: true });

interface TripPlayerSheetProps {
  tripId: string;
  player: TripPlayer;
  onClose(): void;
}

export function TripPlayerSheet({ tripId, player, onClose }: TripPlayerSheetProps): ReactNode {
  const { callFunction } = useSession();
  const playerKey = { tripId, memberId: player.memberId };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(handicapFormSchema),
    defaultValues: { handicapIndex: player.handicapIndex === null ? "" : formatHandicapIndex(player.handicapIndex) },
  });

  const saveHandicap = useAction(async (handicapIndex: number | null) => {
    await callFunction(setTripHandicapCallable, { ...playerKey, handicapIndex });
    onClose();
  });

  const removePlayer = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Take ${player.name} off the trip?`,
      message: "They stay in the group, and can join again with the trip's code.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(removeTripPlayerCallable, playerKey);
    onClose();
  });

  return (
    <Sheet title={player.name} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField
        {...HANDICAP_INPUT_PROPS}
        control={control}
        name="handicapIndex"
        label="Handicap for the trip"
        hint="Applies to the days you open from now on. Leave it blank to use their group handicap."
      />
      <ErrorBanner message={saveHandicap.errorMessage ?? removePlayer.errorMessage} />
      <Button
        label="Save"
        isPending={saveHandicap.isPending}
        onPress={handleSubmit(({ handicapIndex }) => saveHandicap.run(handicapIndex))}
      />
      <Button variant="danger" label="Remove from trip" isPending={removePlayer.isPending} onPress={removePlayer.run} />
    </Sheet>
  );
}
