import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="numberSmall" color="muted">
        {percent}%
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { flex: 1, borderRadius: theme.radius.full, backgroundColor: theme.colors.divider },
  fill: { height: theme.getSpacing(1), borderRadius: theme.radius.full, backgroundColor: theme.colors.brand },
}));
