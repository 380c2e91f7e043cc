import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { FormTextField } from "@/ui/FormTextField";
import type { TextFieldProps } from "@/ui/TextField";

interface VenmoUsernameFieldProps<Values extends FieldValues, Output> extends Partial<TextFieldProps> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function VenmoUsernameField<Values extends FieldValues, Output>(
  props: VenmoUsernameFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      label="Venmo username"
      prefix="@"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      {...props}
    />
  );
}
