import { ERROR_MESSAGES, type ErrorCode } from "@turncard/lib/errors/errorMessages";
import { hasOmittedCharacter } from "@turncard/lib/join/joinCode";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { EmptyState } from "@/ui/EmptyState";

interface CodeRefusalProps {
  code: string;
  errorCode: ErrorCode;
}

/** Explains why the server refused a join code. */
export function CodeRefusal({ code, errorCode }: CodeRefusalProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(ERROR_MESSAGES[errorCode]);
  }, [errorCode]);

  if (errorCode !== "unknownCode") {
    return <EmptyState icon="lock-outline" title="Can't join with this code" message={ERROR_MESSAGES[errorCode]} />;
  }
  return (
    <EmptyState
      icon="flag-off-outline"
      title={ERROR_MESSAGES.unknownCode}
      message={
        hasOmittedCharacter(code)
          ? "Codes never use a zero, a one, or the letters O and I. Take another look."
          : "Check it against your captain's latest message. They may have replaced it."
      }
    />
  );
}
