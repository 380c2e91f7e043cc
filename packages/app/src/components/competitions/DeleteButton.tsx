import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/hooks/useAction";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { showToast } from "@/ui/Toast";

interface DeleteButtonProps {
  noun: "trip" | "season" | "ladder";
  /** One sentence on what is lost. */
  consequence: string;
  onDelete(): Promise<unknown>;
}

/** Asks, deletes, and returns to the root tabs. */
export function DeleteButton({ noun, consequence, onDelete }: DeleteButtonProps): ReactNode {
  const navigation = useRootNavigation();
  const deleteCompetition = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete this ${noun}?`,
      message: consequence,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete();
    navigation.popTo("Root");
  }, showToast);

  return (
    <Button
      variant="danger"
      label={`Delete ${noun}`}
      isPending={deleteCompetition.isPending}
      onPress={deleteCompetition.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ button: { marginTop: theme.getSpacing(1) } }));
