import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";

const DOT_SIZE = 5;

interface StrokeDotsProps {
  /** Negative for strokes that a plus handicap gives back, which are drawn hollow. */
  strokesReceived: number;
}

export function StrokeDots({ strokesReceived }: StrokeDotsProps): ReactNode {
  return (
    <Row gap={0.25} style={styles.row}>
      {range(Math.abs(strokesReceived)).map((dotIndex) => (
        <View key={dotIndex} style={styles.dot(strokesReceived > 0)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { height: DOT_SIZE },
  dot: (isFilled: boolean) => ({
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1,
    borderColor: theme.colors.brand,
    borderRadius: theme.radius.full,
    backgroundColor: isFilled ? theme.colors.brand : "transparent",
  }),
}));
