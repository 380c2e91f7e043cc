import { mdiHandshakeOutline } from "@mdi/js";
import { groupByTier, type SponsorTier } from "@turncard/lib/sponsors/tiers";
import type { ReactNode } from "react";
import type { OutingState } from "../board/outingState";
import { OutingLayout } from "../components/layout/OutingLayout";
import { SponsorCard } from "../components/sponsors/SponsorCard";
import { EmptyState } from "../ui/EmptyState";

const ITEM_CLASS_NAME_BY_TIER: Record<SponsorTier, string> = {
  1: "w-full text-xl md:w-2/3 md:text-2xl",
  2: "w-full text-base sm:w-1/2 md:w-1/3",
  3: "w-1/2 text-xs sm:w-1/3 md:w-2/9",
};

interface SponsorsPageProps {
  state: OutingState;
}

export function SponsorsPage({ state }: SponsorsPageProps): ReactNode {
  const tierGroups = groupByTier(state.board.sponsors);
  return (
    <OutingLayout state={state} currentKind="sponsors">
      {tierGroups.length === 0 ? (
        <EmptyState
          iconPath={mdiHandshakeOutline}
          title="No sponsors yet"
          message="Sponsors show up here when a captain adds them."
        />
      ) : (
        <h2 className="mt-4 text-center font-title text-heading md:text-3xl">Thank you to our sponsors</h2>
      )}
      {tierGroups.map(({ tier, heading, sponsors }) => (
        <section key={tier} aria-label={heading} className="mx-auto my-6 max-w-6xl">
          <h3 className="mb-1.5 text-center font-overline text-xs text-muted">{heading}</h3>
          <ul className="-mx-1.5 flex flex-wrap justify-center">
            {sponsors.map((sponsor, index) => (
              // biome-ignore lint/suspicious/noArrayIndexKey: a public sponsor has no id, and names can repeat
              <li key={index} className={`p-1.5 ${ITEM_CLASS_NAME_BY_TIER[tier]}`}>
                <SponsorCard sponsor={sponsor} className="h-full min-h-[9em]" />
              </li>
            ))}
          </ul>
        </section>
      ))}
    </OutingLayout>
  );
}
