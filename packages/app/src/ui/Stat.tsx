import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
  /** On a hero card: light text, aligned to the start. */
  isOnHeader?: boolean;
}

export function Stat({
  label,
  value,
  isOnHeader = false,
  color = isOnHeader ? "onHeader" : "text",
}: StatProps): ReactNode {
  const align = isOnHeader ? "auto" : "center";
  return (
    <View accessible aria-label={`${label} ${value}`}>
      <Text variant="numberLarge" color={color} align={align}>
        {value}
      </Text>
      <Text variant="caption" color={isOnHeader ? "onHeaderMuted" : "muted"} align={align}>
        {label}
      </Text>
    </View>
  );
}
