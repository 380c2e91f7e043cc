import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  /** 52 points, for steppers. */
  isLarge?: boolean;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  background,
  isLarge = false,
  iconSize = isLarge ? 28 : 22,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button(background, isLarge), isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (background: ColorName | undefined, isLarge: boolean) => ({
    width: isLarge ? theme.controlHeight : theme.touchTarget,
    height: isLarge ? theme.controlHeight : theme.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.full,
    backgroundColor: background ? theme.colors[background] : "transparent",
  }),
  disabled: { opacity: 0.35 },
}));
