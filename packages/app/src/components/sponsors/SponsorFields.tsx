import type { Sponsor } from "@turncard/lib/schema/sponsor";
import type { ReactNode } from "react";

// SLOT(web)
export function SponsorFields(_props: { sponsors: Sponsor[]; onChange(sponsors: Sponsor[]): void }): ReactNode {
  return null;
}
