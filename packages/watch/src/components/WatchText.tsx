import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { COLORS, TYPOGRAPHY } from "../theme";

interface WatchTextProps extends TextProps {
  variant: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function WatchText({ variant, color = "text", style, ...props }: WatchTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={1.1}
      style={[TYPOGRAPHY[variant], { color: COLORS[color], textAlign: "center" }, style]}
      {...props}
    />
  );
}
