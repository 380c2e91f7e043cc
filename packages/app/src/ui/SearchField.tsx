import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "./TextField";

type SearchFieldProps = Pick<TextFieldProps, "label" | "value" | "onChangeText" | "autoFocus" | "placeholder">;

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      placeholder={props.label}
      {...props}
      isLabelHidden
      icon="magnify"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
