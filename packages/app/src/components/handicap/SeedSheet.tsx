import { zodResolver } from "@hookform/resolvers/zod";
import { seedFormSchema, seedHandicapCallable } from "@turncard/lib/callables/handicaps";
import { ROUND_COUNT_TO_REPLACE_SEED } from "@turncard/lib/handicap/handicapIndex";
import { formatHandicapIndex } from "@turncard/lib/handicap/handicapText";
import type { Member } from "@turncard/lib/schema/group";
import type { GroupHandicap } from "@turncard/lib/schema/groupHandicap";
import { getFirstName } from "@turncard/lib/text/names";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { HANDICAP_INPUT_PROPS } from "@/components/roster/playerInputProps";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { playSuccessHaptic } from "@/ui/haptics";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

interface SeedSheetProps {
  member: Member;
  handicap: GroupHandicap;
  onClose(): void;
}

export function SeedSheet({ member, handicap, onClose }: SeedSheetProps): ReactNode {
  const { isSim } = handicap;
  const { callFunction } = useSession();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(seedFormSchema),
    defaultValues: { seedIndex: handicap.seedIndex === null ? "" : formatHandicapIndex(handicap.seedIndex) },
  });
  const saveSeed = useAction(async (seedIndex: number | null) => {
    await callFunction(seedHandicapCallable, { groupId: member.groupId, memberId: member.id, isSim, seedIndex });
    playSuccessHaptic();
    onClose();
  });
  const submitForm = handleSubmit(({ seedIndex }) => saveSeed.run(seedIndex));

  return (
    <Sheet title={`Seed ${member.name}`} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <Text variant="detail" color="muted">
        {getFirstName(member.name)} plays off this number until they have {ROUND_COUNT_TO_REPLACE_SEED}{" "}
        {isSim ? "Sim" : "outdoor"} rounds with the group.
      </Text>
      <FormTextField
        {...HANDICAP_INPUT_PROPS}
        control={control}
        name="seedIndex"
        label="Starting handicap"
        hint="Like 12.4, or +2 for a plus handicap. Leave it empty for no seed."
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={saveSeed.errorMessage} />
      <Button label="Save seed" isPending={saveSeed.isPending} onPress={submitForm} />
    </Sheet>
  );
}
