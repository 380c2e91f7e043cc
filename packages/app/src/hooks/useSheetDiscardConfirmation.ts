import { noop } from "es-toolkit";
import { createContext, use, useEffect } from "react";

export const SetHasUnsavedInputContext = createContext<(hasUnsavedInput: boolean) => void>(noop);

/** Makes the enclosing `FormSheet` ask before it closes while `hasUnsavedInput` is true. */
export function useSheetDiscardConfirmation(hasUnsavedInput: boolean): void {
  const setHasUnsavedInput = use(SetHasUnsavedInputContext);
  useEffect(() => setHasUnsavedInput(hasUnsavedInput), [setHasUnsavedInput, hasUnsavedInput]);
}
