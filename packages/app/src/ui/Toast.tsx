import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { create } from "zustand";
import { Text } from "./Text";

const TOAST_DURATION_MS = 3000;

const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

/** Shows a short status message above the footer and the keyboard. */
export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ toast: { message } });
}

/** Shows the message of `showToast`. Rendered once, at the root. */
export function ToastHost(): ReactNode {
  const { toast } = useToastStore();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="status" pointerEvents="none" style={styles.toast}>
      <Text variant="detailMedium" color="background" align="center">
        {toast.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  toast: {
    position: "absolute",
    bottom: runtime.insets.bottom + Math.max(theme.getSpacing(18), runtime.insets.ime + theme.getSpacing(10)),
    alignSelf: "center",
    maxWidth: "88%",
    paddingHorizontal: theme.getSpacing(2),
    paddingVertical: theme.getSpacing(1.5),
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.text,
  },
}));
