import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const INSET = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={INSET}
            onPress={() => onChange(option.value)}
            style={styles.segment(isSelected)}
          >
            <Text variant="detailStrong" color={isSelected ? "text" : "muted"} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: "row",
    padding: INSET,
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.divider,
  },
  segment: (isSelected: boolean) => ({
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: theme.touchTarget - 2 * INSET,
    paddingHorizontal: theme.getSpacing(0.5),
    borderRadius: theme.radius.medium - INSET,
    backgroundColor: isSelected ? theme.colors.surface : "transparent",
  }),
}));
