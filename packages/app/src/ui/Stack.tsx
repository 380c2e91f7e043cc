import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface StackProps extends ViewProps {
  /** In spacing steps of 8 points. */
  gap?: number;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

/** A vertical layout. */
export function Stack({ gap = 0, isFlexible = false, style, ...props }: StackProps): ReactNode {
  return <View style={[styles.stack(gap), isFlexible && styles.flexible, style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  stack: (gap: number) => ({ gap: theme.getSpacing(gap) }),
  flexible: { flex: 1 },
}));
