import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Logo } from "@/ui/Logo";

/** Continues the splash screen while the account loads. */
export function LaunchScreen(): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.screen}>
      <StatusBar style="light" />
      <Logo size={160} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: theme.colors.header },
}));
