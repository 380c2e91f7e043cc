import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Every score you saved is safe."
        action={{ label: "Restart Turncard", onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
