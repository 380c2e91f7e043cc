import { MIN_TOUCH_TARGET } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { COLORS } from "../theme";
import { WatchText } from "./WatchText";

interface WatchButtonProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  /** Replaces the primary button's look, together with `children`. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function WatchButton({
  label,
  onPress,
  isDisabled,
  style = styles.primary,
  children,
}: WatchButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
    >
      {children ?? (
        <WatchText variant="label" color="onBrand">
          {label}
        </WatchText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MIN_TOUCH_TARGET,
  },
  primary: { width: 96, backgroundColor: COLORS.brand },
  pressed: { opacity: 0.6 },
});
