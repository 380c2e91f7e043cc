import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { FieldColumns } from "@/components/common/FieldColumns";
import { FormTextField } from "@/ui/FormTextField";

const NAME_INPUT_PROPS = {
  autoCapitalize: "words",
  autoCorrect: false,
  returnKeyType: "next",
  submitBehavior: "submit",
} as const;

interface PersonNameFieldsProps {
  /** The field that the keyboard's Next key moves to after the last name. */
  nextFieldName: string;
}

/** The `firstName` and `lastName` fields of the enclosing `FormProvider`. */
export function PersonNameFields({ nextFieldName }: PersonNameFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext();
  return (
    <FieldColumns>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="firstName"
        label="First name"
        autoComplete="given-name"
        onSubmitEditing={() => setFocus("lastName")}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="lastName"
        label="Last name"
        autoComplete="family-name"
        onSubmitEditing={() => setFocus(nextFieldName)}
      />
    </FieldColumns>
  );
}
