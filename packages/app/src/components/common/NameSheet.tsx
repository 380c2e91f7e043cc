import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useAction } from "@/hooks/useAction";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { Sheet } from "@/ui/Sheet";

interface NameSheetProps {
  title: string;
  label: string;
  initialName: string;
  nameSchema: z.ZodString;
  submitLabel?: string;
  /** The sheet closes once it resolves. */
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
  /** Further fields, below the name. */
  children?: ReactNode;
}

export function NameSheet({
  title,
  label,
  initialName,
  nameSchema,
  submitLabel = "Save",
  onSubmit,
  onClose,
  children,
}: NameSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  const saveName = useAction(async (name: string) => {
    await onSubmit(name);
    onClose();
  });
  const submitForm = handleSubmit(({ name }) => saveName.run(name));

  return (
    <Sheet title={title} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={label}
        autoCapitalize="words"
        autoFocus={initialName === ""}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {children}
      <ErrorBanner message={saveName.errorMessage} />
      <Button label={submitLabel} isPending={saveName.isPending} onPress={submitForm} />
    </Sheet>
  );
}
