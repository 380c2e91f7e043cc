import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, use, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { IsInSheetContext } from "./Sheet";
import { Stack } from "./Stack";
import { MAX_FONT_SCALE, Text } from "./Text";
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Fixed text before the value, such as "$". */
  prefix?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const MAX_INPUT_HEIGHT = 200;

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  prefix,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  // The sheet moves above the keyboard only for its own input component.
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const { fontFamily, fontSize } = theme.typography.body;
  const focusColor = isFocused ? "brand" : "outline";
  const note = errorMessage ?? hint;
  useVoiceOverAnnouncement(errorMessage);

  return (
    <Stack gap={0.5}>
      {!isLabelHidden && (
        <Text variant="detailStrong" aria-hidden>
          {label}
        </Text>
      )}
      <Row style={styles.field(errorMessage ? "danger" : focusColor, trailing !== undefined)}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.muted}
          cursorColor={theme.colors.brand}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            maxHeight: MAX_INPUT_HEIGHT,
            paddingVertical: theme.getSpacing(1.5),
            fontFamily,
            fontSize,
            color: theme.colors.text,
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      {note ? (
        <Text
          variant="caption"
          color={errorMessage ? "danger" : "muted"}
          role={errorMessage ? "alert" : undefined}
          aria-live={errorMessage ? "polite" : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: (borderColor: "brand" | "outline" | "danger", hasTrailing: boolean) => ({
    minHeight: theme.getSpacing(6),
    paddingLeft: theme.getSpacing(1.5),
    paddingRight: hasTrailing ? 0 : theme.getSpacing(1.5),
    borderWidth: 1,
    borderColor: theme.colors[borderColor],
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.surface,
  }),
}));
