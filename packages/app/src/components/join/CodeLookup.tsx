import { previewCodeCallable } from "@turncard/lib/callables/join";
import { ERROR_MESSAGES, isTransientError } from "@turncard/lib/errors/errorMessages";
import { hasOmittedCharacter } from "@turncard/lib/join/joinCode";
import type { ReactNode } from "react";
import { TripJoinForm } from "@/components/trips/TripJoinForm";
import { useFunctionResult } from "@/hooks/useFunctionResult";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ScreenBody } from "@/ui/ScreenBody";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";
import { OutingJoinForm } from "./OutingJoinForm";

interface CodeLookupProps {
  code: string;
  onClear(): void;
}

/** Looks up a complete code and shows its join form, or why it cannot be joined. */
export function CodeLookup({ code, onClear }: CodeLookupProps): ReactNode {
  const { value: preview, errorCode, retry } = useFunctionResult(previewCodeCallable, { code });

  if (preview?.kind === "outing") return <OutingJoinForm code={code} preview={preview} onPreviewStale={retry} />;
  if (preview) return <TripJoinForm code={code} preview={preview} />;
  if (!errorCode) {
    return (
      <ScreenBody>
        <Skeleton rowCount={3} />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody
      footer={
        isTransientError(errorCode) ? (
          <Button label="Try again" onPress={retry} />
        ) : (
          <Button variant="secondary" label="Enter another code" onPress={onClear} />
        )
      }
    >
      <ErrorBanner message={ERROR_MESSAGES[errorCode]} />
      {errorCode === "unknownCode" && (
        <Text variant="detail" color="muted" align="center">
          {hasOmittedCharacter(code)
            ? "Codes never use 0, O, 1 or I. Take another look at that character."
            : "Check it against your captain's message."}
        </Text>
      )}
    </ScreenBody>
  );
}
