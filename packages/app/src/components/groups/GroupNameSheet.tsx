import { zodResolver } from "@hookform/resolvers/zod";
import { groupDetailsSchema } from "@turncard/lib/callables/groups";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useAction } from "@/hooks/useAction";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { playSuccessHaptic } from "@/ui/haptics";
import { Sheet } from "@/ui/Sheet";

interface GroupNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
}

export function GroupNameSheet({
  title,
  submitLabel,
  initialName = "",
  onSubmit,
  onClose,
}: GroupNameSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(groupDetailsSchema),
    defaultValues: { name: initialName },
  });
  const saveName = useAction(async (name: string) => {
    await onSubmit(name);
    playSuccessHaptic();
    onClose();
  });
  const submitForm = handleSubmit(({ name }) => saveName.run(name));

  return (
    <Sheet title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Group name"
        placeholder="Saturday Regulars"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={saveName.errorMessage} />
      <Button label={submitLabel} isPending={saveName.isPending} onPress={submitForm} />
    </Sheet>
  );
}
