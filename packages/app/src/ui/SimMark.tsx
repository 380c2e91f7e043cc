import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./Text";

export function SimMark(): ReactNode {
  return (
    <View accessible aria-label="Simulator round" style={styles.mark}>
      <Text variant="captionStrong" color="onAccent">
        SIM
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: {
    paddingHorizontal: theme.getSpacing(0.5),
    borderRadius: theme.getSpacing(0.5),
    backgroundColor: theme.colors.accent,
  },
}));
