import { getRotatingSponsor, groupByTier } from "@turncard/lib/sponsors/tiers";
import type { PublicSponsor } from "@turncard/lib/web/publicBoard";

export const TV_STEP_DURATION_MS = 10_000;
export const TV_ROWS_PER_PAGE = 9;

/** The last step of each cycle is the sponsor's: ten seconds a minute. */
const STEPS_PER_CYCLE = 6;

export interface StandingsSlide {
  kind: "standings";
  pageIndex: number;
  pageCount: number;
  /** Shown beside the standings. Every tier takes turns. */
  sponsor: PublicSponsor | undefined;
}

type TvSlide = StandingsSlide | { kind: "sponsor"; sponsor: PublicSponsor };

/** Returns the slide at `stepIndex`. Pages resume after a sponsor, and sponsors who share the top tier take turns. */
export function getTvSlide(stepIndex: number, rowCount: number, sponsors: readonly PublicSponsor[]): TvSlide {
  const topSponsors = groupByTier(sponsors)[0]?.sponsors ?? [];
  const cycleIndex = Math.floor(stepIndex / STEPS_PER_CYCLE);
  const topSponsor = topSponsors[cycleIndex % topSponsors.length];
  if (topSponsor && stepIndex % STEPS_PER_CYCLE === STEPS_PER_CYCLE - 1)
    return { kind: "sponsor", sponsor: topSponsor };

  const pageCount = Math.max(Math.ceil(rowCount / TV_ROWS_PER_PAGE), 1);
  const standingsStepIndex = topSponsor ? stepIndex - cycleIndex : stepIndex;
  return {
    kind: "standings",
    pageIndex: standingsStepIndex % pageCount,
    pageCount,
    sponsor: getRotatingSponsor(sponsors, standingsStepIndex),
  };
}
