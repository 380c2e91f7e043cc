import type { ReactNode } from "react";
import { Keyboard, Modal, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { create } from "zustand";
import { Button } from "./Button";
import { Card } from "./Card";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const useDialogStore = create<{ dialog: (Confirmation & { resolve(isConfirmed: boolean): void }) | null }>(() => ({
  dialog: null,
}));

/** Asks the user to confirm, and resolves to their answer. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  closeDialog(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...confirmation, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: "Discard your changes?",
    message: "What you entered here hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/** Shows the dialog of `confirmAction`. Rendered once, at the root. */
export function DialogHost(): ReactNode {
  const { dialog } = useDialogStore();
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => closeDialog(false)}
    >
      <View style={styles.scrim}>
        <Card role="alertdialog" aria-label={dialog.title} padding={3} gap={2}>
          <Stack gap={1}>
            <Text variant="heading">{dialog.title}</Text>
            <Text color="muted">{dialog.message}</Text>
          </Stack>
          <Stack gap={0.5}>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? "danger" : "primary"}
              onPress={() => closeDialog(true)}
            />
            <Button label={dialog.cancelLabel ?? "Cancel"} variant="plain" onPress={() => closeDialog(false)} />
          </Stack>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { flex: 1, justifyContent: "center", padding: theme.getSpacing(3), backgroundColor: theme.colors.scrim },
}));
