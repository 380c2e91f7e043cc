import { parseJoinLink } from "@turncard/lib/join/joinCode";
import { addEventListener, getInitialURL } from "expo-linking";
import { useEffect } from "react";
import { useRootNavigation } from "@/navigators/rootStack";
import { useAuthStore } from "@/stores/authStore";

function recordJoinLink(url: string | null): void {
  const pendingJoinCode = url && parseJoinLink(url);
  if (pendingJoinCode) useAuthStore.setState({ pendingJoinCode });
}

/** Stores the code of each join link that opens the app, signed in or not. */
export function useRecordJoinLinks(): void {
  useEffect(() => {
    void getInitialURL().then(recordJoinLink);
    const subscription = addEventListener("url", ({ url }) => recordJoinLink(url));
    return () => subscription.remove();
  }, []);
}

/** Opens Join for a stored code, which resumes a link that was opened before sign-up. */
export function useOpenPendingJoinCode(): void {
  const navigation = useRootNavigation();
  const code = useAuthStore((state) => state.pendingJoinCode);
  useEffect(() => {
    if (code === null) return;
    useAuthStore.setState({ pendingJoinCode: null });
    navigation.navigate("Join", { code });
  }, [code, navigation]);
}
