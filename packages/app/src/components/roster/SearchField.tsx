import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "@/ui/TextField";

type SearchFieldProps = Pick<TextFieldProps, "label" | "value" | "onChangeText">;

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      placeholder={props.label}
      isLabelHidden
      icon="magnify"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
