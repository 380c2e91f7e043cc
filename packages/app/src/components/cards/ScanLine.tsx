import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

const SWEEP_DURATION_MS = 1400;
const OVERLAY_STYLE = { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" } as const;

/** A line that moves up and down its parent while a card is read. */
export function ScanLine(): ReactNode {
  const offsetPercent = useSharedValue(4);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${offsetPercent.get()}%` }] }));
  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(96, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [offsetPercent]);

  return (
    <Animated.View style={[OVERLAY_STYLE, animatedStyle]}>
      <View style={styles.line} />
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { height: 3, backgroundColor: theme.colors.accent, boxShadow: `0 0 16px 4px ${theme.colors.accent}` },
}));
