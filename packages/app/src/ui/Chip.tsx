import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { isNarrowLayout } from "./theme";

const HIT_SLOP = 4;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

/** A toggle. */
export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? "onBrand" : "muted";
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.chip(isSelected), isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="detailStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  chip: (isSelected: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.getSpacing(0.5),
    maxWidth: "100%",
    minWidth: theme.touchTarget,
    minHeight: theme.touchTarget - 2 * HIT_SLOP,
    paddingHorizontal: theme.getSpacing(isNarrowLayout(runtime.screen.width, runtime.fontScale) ? 1 : 1.5),
    borderRadius: theme.radius.full,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.brand : theme.colors.divider,
    backgroundColor: isSelected ? theme.colors.brand : theme.colors.background,
  }),
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
}));
