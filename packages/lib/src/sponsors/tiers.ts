/** In rank order: 1 is the top tier. */
export const SPONSOR_TIERS = [1, 2, 3] as const;
export type SponsorTier = (typeof SPONSOR_TIERS)[number];

export const SPONSOR_TIER_LABELS: Record<SponsorTier, string> = { 1: "Title", 2: "Major", 3: "Supporting" };

/** How long a "Presented by" strip shows each sponsor. */
export const SPONSOR_ROTATION_INTERVAL_MS = 8000;

interface Tiered {
  tier: SponsorTier;
}

interface TierGroup<Item> {
  tier: SponsorTier;
  /** "Title sponsor" or "Major sponsors". */
  heading: string;
  sponsors: Item[];
}

/** Returns the non-empty tiers, top tier first. Sponsors keep their order within a tier. */
export function groupByTier<Item extends Tiered>(sponsors: readonly Item[]): TierGroup<Item>[] {
  return SPONSOR_TIERS.flatMap((tier) => {
    const tierSponsors = sponsors.filter((sponsor) => sponsor.tier === tier);
    const heading = `${SPONSOR_TIER_LABELS[tier]} ${tierSponsors.length === 1 ? "sponsor" : "sponsors"}`;
    return tierSponsors.length > 0 ? { tier, heading, sponsors: tierSponsors } : [];
  });
}

/** Returns the sponsor at `stepIndex` of an endless rotation that starts with the top tier. */
export function getRotatingSponsor<Item extends Tiered>(
  sponsors: readonly Item[],
  stepIndex: number,
): Item | undefined {
  return groupByTier(sponsors).flatMap((group) => group.sponsors)[stepIndex % sponsors.length];
}
