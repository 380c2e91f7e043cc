import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const COLORS_BY_VARIANT = {
  primary: { background: "brand", foreground: "onBrand" },
  secondary: { background: "brandTint", foreground: "brand" },
  plain: { background: null, foreground: "brand" },
  danger: { background: "dangerTint", foreground: "danger" },
  /** The action on a hero card. */
  accent: { background: "accent", foreground: "onAccent" },
  plainOnHeader: { background: null, foreground: "onHeader" },
} as const;

const DISABLED_COLORS = { background: "divider", foreground: "muted" } as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { background, foreground } = isDisabled ? DISABLED_COLORS : COLORS_BY_VARIANT[variant];
  const hasBackground = COLORS_BY_VARIANT[variant].background !== null;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button(hasBackground ? background : null, isCompact), style]}
    >
      {isPending ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />
      )}
      <Text
        variant={isCompact ? "detailStrong" : "bodyStrong"}
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (background: ColorName | null, isCompact: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.getSpacing(1),
    minHeight: isCompact ? theme.touchTarget : theme.controlHeight,
    paddingHorizontal: theme.getSpacing(isCompact ? 1.5 : 2),
    borderRadius: theme.radius.medium,
    backgroundColor: background ? theme.colors[background] : "transparent",
  }),
  label: { flexShrink: 1 },
}));
