import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirmAction } from "@/ui/Dialog";

/** Asks before Back leaves a form that has unsaved input. Leaving with `replace` or `popTo`, after a save, does not ask. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const isBack = action.type === "GO_BACK" || action.type === "POP";
    const canLeave =
      !isBack ||
      (await confirmAction({
        title: "Discard your changes?",
        message: "What you entered here hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });
}
