import { noop } from "es-toolkit";
import { type ReactNode, useEffect, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";

const CONFIRMATION_DURATION_MS = 700;

interface SaveHoleButtonProps {
  holeNumber: number;
  onSave(): Promise<void>;
}

/** After a save it shows a confirmation and ignores presses, so that a double tap cannot post pars for the next hole. */
export function SaveHoleButton({ holeNumber, onSave }: SaveHoleButtonProps): ReactNode {
  const [savedHoleNumber, setSavedHoleNumber] = useState<number | null>(null);
  const saveHole = useAction(async () => {
    await onSave();
    playSuccessHaptic();
    setSavedHoleNumber(holeNumber);
  });

  useEffect(() => {
    if (savedHoleNumber === null) return;
    const timer = setTimeout(() => setSavedHoleNumber(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [savedHoleNumber]);

  return (
    <>
      <ErrorBanner message={saveHole.errorMessage} />
      {savedHoleNumber === null ? (
        <Button label={`Save hole ${holeNumber}`} onPress={saveHole.run} />
      ) : (
        <Button variant="secondary" icon="check" label={`Hole ${savedHoleNumber} saved`} onPress={noop} />
      )}
    </>
  );
}
