import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { TextVariant } from "./theme";

/** The largest system text scale at which the leaderboard and the steppers still fit a 320-point screen. */
export const MAX_FONT_SCALE = 1.5;

/** Returns the scale at which `Text` draws. The system's goes above 3 on iOS. */
export function limitFontScale(systemFontScale: number): number {
  return Math.min(systemFontScale, MAX_FONT_SCALE);
}

type TextAlignment = "auto" | "center" | "right";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextAlignment;
}

export function Text({ variant = "body", color = "text", align = "auto", style, ...props }: TextProps): ReactNode {
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text(variant, color, align), style]} {...props} />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, textAlign: TextAlignment) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
    textAlign,
  }),
}));
