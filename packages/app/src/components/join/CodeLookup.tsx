import { previewCodeCallable } from "@turncard/lib/callables/join";
import { isTransientError } from "@turncard/lib/errors/errorMessages";
import { type ReactNode, useEffect } from "react";
import { LoadFailure } from "@/components/common/LoadFailure";
import { TripJoinForm } from "@/components/trips/TripJoinForm";
import { useFunctionResult } from "@/hooks/useFunctionResult";
import { Button } from "@/ui/Button";
import { ScreenBody } from "@/ui/ScreenBody";
import { Skeleton } from "@/ui/Skeleton";
import { CodeRefusal } from "./CodeRefusal";
import { OutingJoinForm } from "./OutingJoinForm";

interface CodeLookupProps {
  code: string;
  onUnknownCode(code: string): void;
  onClear(): void;
}

/** Looks up a complete code and shows its join form, or why it cannot be joined. */
export function CodeLookup({ code, onUnknownCode, onClear }: CodeLookupProps): ReactNode {
  const lookup = useFunctionResult(previewCodeCallable, { code });
  const { value: preview, errorCode, retry } = lookup;

  useEffect(() => {
    if (errorCode === "unknownCode") onUnknownCode(code);
  }, [code, errorCode, onUnknownCode]);

  if (errorCode && !isTransientError(errorCode)) {
    return (
      <ScreenBody footer={<Button label="Enter another code" onPress={onClear} />}>
        <CodeRefusal code={code} errorCode={errorCode} />
      </ScreenBody>
    );
  }
  if (preview?.kind === "outing") return <OutingJoinForm code={code} preview={preview} onPreviewStale={retry} />;
  if (preview) return <TripJoinForm code={code} preview={preview} />;
  return <ScreenBody>{errorCode ? <LoadFailure data={lookup} /> : <Skeleton rowCount={3} />}</ScreenBody>;
}
