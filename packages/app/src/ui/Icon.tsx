import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ColorName } from "@turncard/lib/design/tokens";
import { memo, type ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 22, color = "text" }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  return <MaterialCommunityIcons name={name} size={size} color={theme.colors[color]} aria-hidden />;
});
