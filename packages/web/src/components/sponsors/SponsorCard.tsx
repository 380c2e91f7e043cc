import type { PublicSponsor } from "@turncard/lib/web/publicBoard";
import type { ReactNode } from "react";
import { SponsorLogo } from "./SponsorLogo";

interface SponsorCardProps {
  sponsor: PublicSponsor;
  hasHeading?: boolean;
  /** The card is sized in `em`, so a font size here scales it. */
  className?: string;
}

/** The logo above the name or, with no logo, the name set as a wordmark. */
export function SponsorCard({ sponsor, hasHeading = false, className = "" }: SponsorCardProps): ReactNode {
  return (
    <div
      className={`flex flex-col items-center justify-center gap-[0.5em] overflow-hidden rounded-card bg-paper p-[1em] text-center text-ink ${className}`}
    >
      {hasHeading && <p className="font-overline text-[0.8em] text-ink/70">Presented by</p>}
      <SponsorLogo logoUrl={sponsor.logoUrl} className="peer h-[5.5em] min-h-0 w-full max-w-[20em]" />
      <p className="line-clamp-3 shrink-0 font-title text-[1.7em] leading-tight text-balance wrap-anywhere peer-[img]:line-clamp-2 peer-[img]:text-[1.15em]">
        {sponsor.name}
      </p>
    </div>
  );
}
