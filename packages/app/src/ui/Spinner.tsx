import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

interface SpinnerProps {
  color?: ColorName;
}

export function Spinner({ color = "brand" }: SpinnerProps): ReactNode {
  const { theme } = useUnistyles();
  return <ActivityIndicator color={theme.colors[color]} aria-label="Working" />;
}
