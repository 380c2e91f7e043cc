import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { Banner } from "@/ui/Banner";

interface OfflineBannerProps {
  detail?: string;
}

export function OfflineBanner({ detail = "showing the last update" }: OfflineBannerProps): ReactNode {
  return <Banner isFullWidth icon="cloud-off-outline" message={joinDetails("Offline", detail)} />;
}
