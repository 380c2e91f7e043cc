import { zodResolver } from "@hookform/resolvers/zod";
import type { ListedPlayer } from "@turncard/lib/roster/parsePlayerList";
import { DUPLICATE_NAME_MESSAGE, guestFormSchema } from "@turncard/lib/roster/playerForm";
import { createPlayerLookup, type PlayerIdentity } from "@turncard/lib/roster/rosterPlayer";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { FieldColumns } from "@/components/common/FieldColumns";
import { useAction } from "@/hooks/useAction";
import { useSheetDiscardConfirmation } from "@/hooks/useSheetDiscardConfirmation";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { playSuccessHaptic } from "@/ui/haptics";
import { EMAIL_INPUT_PROPS, HANDICAP_INPUT_PROPS, NAME_INPUT_PROPS } from "./playerInputProps";

interface GuestFormProps {
  players: readonly PlayerIdentity[];
  onAdd(guest: ListedPlayer): Promise<void>;
}

export function GuestForm({ players, onAdd }: GuestFormProps): ReactNode {
  const [addedName, setAddedName] = useState<string | null>(null);
  const { control, handleSubmit, reset, setError, setFocus, formState } = useForm({
    resolver: zodResolver(guestFormSchema),
    defaultValues: { name: "", handicapIndex: "", email: "" },
  });
  useSheetDiscardConfirmation(formState.isDirty);
  const addGuest = useAction(async (guest: ListedPlayer) => {
    setAddedName(null);
    if (createPlayerLookup(players)({ name: guest.name, memberId: null })) {
      return setError("name", { message: DUPLICATE_NAME_MESSAGE });
    }
    await onAdd(guest);
    playSuccessHaptic();
    setAddedName(guest.name);
    setFocus("name");
    reset();
  });
  const submitForm = handleSubmit((guest) => addGuest.run({ ...guest, foursome: null }));

  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        hint="No account needed. If they sign up later, their rounds are waiting."
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <FieldColumns>
        <FormTextField {...HANDICAP_INPUT_PROPS} control={control} name="handicapIndex" onSubmitEditing={submitForm} />
        <FormTextField {...EMAIL_INPUT_PROPS} control={control} name="email" onSubmitEditing={submitForm} />
      </FieldColumns>
      {addedName && <Banner tone="brand" icon="check" message={`${addedName} is in. Who's next?`} />}
      <ErrorBanner message={addGuest.errorMessage} />
      <Button label="Add player" isPending={addGuest.isPending} onPress={submitForm} />
    </>
  );
}
