import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks `message` on iOS, which ignores `aria-live`. */
export function announceOnVoiceOver(message: string): void {
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
}

/** Announces each new `message`. */
export function useVoiceOverAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceOnVoiceOver(message);
  }, [message]);
}
