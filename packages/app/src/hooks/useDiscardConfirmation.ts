import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirmDiscard } from "@/ui/Dialog";

/** Asks before Back leaves a form that has unsaved input. Leaving with `replace` or `popTo`, after a save, does not ask. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const isBack = action.type === "GO_BACK" || action.type === "POP";
    if (!isBack || (await confirmDiscard())) navigation.dispatch(action);
  });
}
