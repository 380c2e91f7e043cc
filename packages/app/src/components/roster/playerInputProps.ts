import { Platform } from "react-native";
import type { TextFieldProps } from "@/ui/TextField";

export const NAME_INPUT_PROPS: TextFieldProps = {
  label: "Name",
  autoCapitalize: "words",
  autoComplete: "off",
  autoCorrect: false,
  returnKeyType: "done",
};

export const HANDICAP_INPUT_PROPS: TextFieldProps = {
  label: "Handicap",
  placeholder: "Optional",
  // A plus handicap needs "+", which the decimal keypads lack.
  keyboardType: Platform.select({ ios: "numbers-and-punctuation", default: "phone-pad" }),
  autoCorrect: false,
  returnKeyType: "done",
};

export const EMAIL_INPUT_PROPS: TextFieldProps = {
  label: "Email",
  placeholder: "Optional",
  inputMode: "email",
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  returnKeyType: "done",
};
