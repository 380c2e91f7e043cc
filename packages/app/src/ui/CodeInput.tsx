import type { ColorName } from "@turncard/lib/design/tokens";
import { range } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { type TextInputProps, View } from "react-native";
import MaskInput from "react-native-mask-input";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "./Row";
import { Text } from "./Text";

// Covers the boxes, so that a tap focuses it and a long press offers Paste. iOS ignores touches at opacity 0.
const HIDDEN_INPUT_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  opacity: 0.02,
  color: "transparent",
} as const;

interface CodeInputProps
  extends Pick<TextInputProps, "autoFocus" | "autoCapitalize" | "autoComplete" | "keyboardType" | "textContentType"> {
  label: string;
  length: number;
  value: string;
  /** Matches one character of the code. */
  characterPattern: RegExp;
  hasError?: boolean;
  /** Receives the unmasked text, which after a paste can be a whole link or message. */
  onChangeText(text: string): void;
}

/** One box a character, over a single text input. */
export function CodeInput({
  label,
  length,
  value,
  characterPattern,
  hasError = false,
  onChangeText,
  ...inputProps
}: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): ColorName {
    if (hasError) return "danger";
    return index < value.length || (isFocused && index === value.length) ? "brand" : "outline";
  }

  function handleText(text: string): void {
    // The caret is at the end, so a pasted code arrives appended to the one it should replace.
    const isPastedAfterValue = text.startsWith(value) && text.length - value.length >= length;
    onChangeText(isPastedAfterValue ? text.slice(value.length) : text);
  }

  return (
    <View>
      <Row aria-hidden>
        {range(length).map((index) => (
          <View key={index} style={styles.box(getBorderColor(index))}>
            {isFocused && index === value.length ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="numberLarge">{value[index]}</Text>
            )}
          </View>
        ))}
      </Row>
      <MaskInput
        aria-label={label}
        value={value}
        mask={range(length).map(() => characterPattern)}
        placeholder=""
        onChange={(event) => handleText(event.nativeEvent.text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        spellCheck={false}
        selectionColor="transparent"
        style={HIDDEN_INPUT_STYLE}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (borderColor: ColorName) => ({
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: theme.getSpacing(8),
    borderWidth: borderColor === "outline" ? 1 : 2,
    borderColor: theme.colors[borderColor],
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.surface,
  }),
  caret: { width: 2, height: theme.getSpacing(3.5), backgroundColor: theme.colors.brand },
}));
