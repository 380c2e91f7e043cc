import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface FoursomesToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function FoursomesToggle({ isOn, onChange }: FoursomesToggleProps): ReactNode {
  const color = isOn ? "onBrand" : "text";
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.toggle(isOn)}>
      <Icon name="account-group-outline" size={18} color={color} />
      <Text variant="detailStrong" color={color} maxFontSizeMultiplier={1.1}>
        Foursomes
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  toggle: (isOn: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(0.5),
    minHeight: theme.touchTarget,
    paddingHorizontal: theme.getSpacing(1.25),
    borderRadius: theme.radius.medium,
    backgroundColor: isOn ? theme.colors.brand : theme.colors.surface,
  }),
}));
