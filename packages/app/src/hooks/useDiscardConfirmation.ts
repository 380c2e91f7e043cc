import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirmDiscard } from "@/ui/Dialog";

/** The Back button and Android's back key dispatch "GO_BACK"; the iOS swipe dispatches "POP". */
export function isBackAction({ type }: NavigationAction): boolean {
  return type === "GO_BACK" || type === "POP";
}

/** Asks before Back leaves a form that has unsaved input. Leaving with `replace` or `popTo`, after a save, does not ask. */
export function useDiscardConfirmation(hasUnsavedInput: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    if (isBackAction(action)) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(action);
  });
}
