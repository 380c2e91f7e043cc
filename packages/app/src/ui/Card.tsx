import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface CardProps extends ViewProps {
  /** "header" makes a hero card. */
  background?: ColorName;
  /** In spacing steps of 8 points. */
  padding?: number;
  gap?: number;
}

export function Card({ background = "surface", padding = 2, gap = 0, style, ...props }: CardProps): ReactNode {
  return <View style={[styles.card(background, padding, gap), style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  card: (background: ColorName, padding: number, gap: number) => ({
    gap: theme.getSpacing(gap),
    padding: theme.getSpacing(padding),
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors[background],
    overflow: "hidden",
  }),
}));
