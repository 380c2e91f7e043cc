import { type ReactNode, useState } from "react";
import { SetHasUnsavedInputContext } from "@/hooks/useSheetDiscardConfirmation";
import { Sheet } from "@/ui/Sheet";

interface FormSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A sheet whose content holds its own input state and reports it with `useSheetDiscardConfirmation`. */
export function FormSheet({ children, ...props }: FormSheetProps): ReactNode {
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  return (
    <Sheet {...props} hasUnsavedInput={hasUnsavedInput}>
      <SetHasUnsavedInputContext value={setHasUnsavedInput}>{children}</SetHasUnsavedInputContext>
    </Sheet>
  );
}
