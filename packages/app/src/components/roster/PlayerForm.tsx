import { zodResolver } from "@hookform/resolvers/zod";
import { formatHandicapIndex, formatPlayingHandicap } from "@turncard/lib/handicap/handicapText";
import { DUPLICATE_NAME_MESSAGE, type PlayerFormOutput, playerFormSchema } from "@turncard/lib/roster/playerForm";
import { createPlayerLookup, type RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FieldColumns } from "@/components/common/FieldColumns";
import { useSheetDiscardConfirmation } from "@/hooks/useSheetDiscardConfirmation";
import { Button } from "@/ui/Button";
import { FormTextField } from "@/ui/FormTextField";
import { Text } from "@/ui/Text";
import { EMAIL_INPUT_PROPS, HANDICAP_INPUT_PROPS, NAME_INPUT_PROPS } from "./playerInputProps";

interface PlayerFormProps {
  player: RosterPlayer;
  otherPlayers: readonly RosterPlayer[];
  /** The index in effect, which for a draft can be the group's. */
  handicapIndex: number | null;
  isPending: boolean;
  onSave(fields: PlayerFormOutput): void;
}

export function PlayerForm({ player, otherPlayers, handicapIndex, isPending, onSave }: PlayerFormProps): ReactNode {
  const { name, email, playingHandicapOverride } = player;
  const isStoredGuest = player.userId === null && player.storedPlayingHandicap !== null;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(playerFormSchema),
    defaultValues: {
      name,
      email: email ?? "",
      handicapIndex: handicapIndex === null ? "" : formatHandicapIndex(handicapIndex),
      playingHandicapOverride: playingHandicapOverride === null ? "" : formatPlayingHandicap(playingHandicapOverride),
    },
  });
  useSheetDiscardConfirmation(formState.isDirty);

  function saveFields(fields: PlayerFormOutput): void {
    const isDuplicate = fields.name !== name && createPlayerLookup(otherPlayers)({ name: fields.name, memberId: null });
    if (isDuplicate) setError("name", { message: DUPLICATE_NAME_MESSAGE });
    else onSave(fields);
  }

  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        hint={isStoredGuest ? "Renames this guest in the whole group. For a substitute, add a new player." : undefined}
      />
      <FieldColumns>
        <FormTextField {...HANDICAP_INPUT_PROPS} control={control} name="handicapIndex" />
        <FormTextField
          {...HANDICAP_INPUT_PROPS}
          control={control}
          name="playingHandicapOverride"
          label="Strokes"
          placeholder="Automatic"
        />
      </FieldColumns>
      <Text variant="caption" color="muted">
        Strokes follow the handicap until the player's first score. Type a number to set them yourself at any time.
      </Text>
      {player.userId === null && (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          hint="Lets them claim this round without your approval. It's never shown."
        />
      )}
      <Button label="Save player" isPending={isPending} onPress={handleSubmit(saveFields)} />
    </>
  );
}
