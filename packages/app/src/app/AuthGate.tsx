import { type ReactNode, useEffect } from "react";
import { subscribeToUserId } from "@/api/auth";
import { useRecordJoinLinks } from "@/hooks/useJoinLinks";
import { useServices } from "@/hooks/useServices";
import { AuthNavigator } from "@/navigators/AuthNavigator";
import { useAuthStore } from "@/stores/authStore";
import { NavigationRoot } from "./NavigationRoot";
import { SessionProvider } from "./SessionProvider";
import { SignedInApp } from "./SignedInApp";

function recordUserId(userId: string | null): void {
  useAuthStore.setState(userId === null ? { userId } : { userId, pendingSignUp: null });
}

export function AuthGate(): ReactNode {
  const { firebase } = useServices();
  const userId = useAuthStore((state) => state.userId);
  useEffect(() => subscribeToUserId(firebase, recordUserId), [firebase]);
  useRecordJoinLinks();

  if (userId === null) {
    return (
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    );
  }
  return (
    <SessionProvider key={userId} userId={userId}>
      <SignedInApp />
    </SessionProvider>
  );
}
