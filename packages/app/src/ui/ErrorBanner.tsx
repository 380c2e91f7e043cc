import type { ReactNode } from "react";
import { Banner } from "./Banner";
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement";

interface ErrorBannerProps {
  message: string | null | undefined;
}

/** Renders nothing without a `message`. */
export function ErrorBanner({ message }: ErrorBannerProps): ReactNode {
  useVoiceOverAnnouncement(message);
  return message ? <Banner tone="danger" icon="alert-circle-outline" message={message} /> : null;
}
