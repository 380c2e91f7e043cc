import type { PublicSponsor } from "@turncard/lib/web/publicBoard";
import type { ReactNode } from "react";
import { SponsorLogo } from "./SponsorLogo";

const MAX_LARGE_NAME_LENGTH = 36;

interface SponsorCardProps {
  sponsor: PublicSponsor;
  hasHeading?: boolean;
  /** The card is sized in `em`, so a font size here scales it. */
  className?: string;
}

/** The logo above the name or, with no logo, the name set as a wordmark. */
export function SponsorCard({ sponsor, hasHeading = false, className = "" }: SponsorCardProps): ReactNode {
  const nameClassName =
    sponsor.name.length > MAX_LARGE_NAME_LENGTH
      ? "text-[1.3em] peer-[img]:text-[0.95em]"
      : "text-[1.7em] peer-[img]:text-[1.15em]";
  return (
    <div
      className={`flex flex-col items-center justify-center gap-[0.5em] overflow-hidden rounded-card bg-paper p-[1em] text-center text-ink ${className}`}
    >
      {hasHeading && <p className="font-overline text-[0.8em] text-ink/70">Presented by</p>}
      <SponsorLogo logoUrl={sponsor.logoUrl} className="peer h-[5.5em] min-h-0 w-full max-w-[20em]" />
      <p className={`shrink-0 font-title leading-tight text-balance wrap-anywhere ${nameClassName}`}>{sponsor.name}</p>
    </div>
  );
}
