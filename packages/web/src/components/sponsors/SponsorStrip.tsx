import { getRotatingSponsor, SPONSOR_ROTATION_INTERVAL_MS } from "@turncard/lib/sponsors/tiers";
import { getOutingPath } from "@turncard/lib/web/publicPages";
import type { ReactNode } from "react";
import type { OutingState } from "../../board/outingState";
import { useStepIndex } from "../../hooks/useStepIndex";
import { SponsorLogo } from "./SponsorLogo";

interface SponsorStripProps {
  state: OutingState;
}

/** Shows each sponsor in turn at the bottom of the viewport, and links to all of them. */
export function SponsorStrip({ state: { board, shareToken } }: SponsorStripProps): ReactNode {
  const sponsor = getRotatingSponsor(board.sponsors, useStepIndex(SPONSOR_ROTATION_INTERVAL_MS));
  if (!sponsor) return null;
  return (
    <footer className="sticky bottom-0 border-t border-divider bg-surface">
      <a href={getOutingPath("sponsors", shareToken)} className="page-column block">
        <span key={sponsor.name} className="flex h-13 items-center justify-center gap-2.5 motion-safe:animate-fade-in">
          <span className="shrink-0 font-overline text-xs text-muted">Presented by</span>
          <SponsorLogo logoUrl={sponsor.logoUrl} className="h-9 max-w-20 rounded-md p-1 sm:max-w-40" />
          <span className="line-clamp-2 font-title text-detail leading-tight wrap-anywhere sm:text-body">
            {sponsor.name}
          </span>
        </span>
      </a>
    </footer>
  );
}
