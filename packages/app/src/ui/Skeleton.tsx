import { range } from "es-toolkit";
import { type ReactNode, useEffect } from "react";
import { type DimensionValue, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { ListGroup } from "./ListGroup";
import { Row } from "./Row";
import { Stack } from "./Stack";

interface SkeletonProps {
  rowCount?: number;
}

/** Pulsing placeholder rows, shown while a list loads. */
export function Skeleton({ rowCount = 6 }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <ListGroup>
        {range(rowCount).map((rowIndex) => (
          <Row key={rowIndex} gap={2} style={styles.row}>
            <View style={styles.block(36, 36)} />
            <Stack gap={1} isFlexible>
              <View style={styles.block(rowIndex % 2 === 0 ? "70%" : "55%", 14)} />
              <View style={styles.block("40%", 10)} />
            </Stack>
          </Row>
        ))}
      </ListGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { padding: theme.getSpacing(2) },
  block: (width: DimensionValue, height: number) => ({
    width,
    height,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.divider,
  }),
}));
