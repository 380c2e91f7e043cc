import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ClaimSummary } from "../callables/claims";
import { formatCount } from "../text/phrases";

/** Returns "December 2026" for "2026-12". */
export function formatMonth(month: string): string {
  return format(parseISO(month), "MMMM yyyy");
}

/** `summary` is undefined while it loads and when the phone is offline. */
export function describeClaimSummary(summary: ClaimSummary | undefined): string {
  if (summary?.claimableRoundCount) {
    return `${formatCount(summary.claimableRoundCount, "round is", "rounds are")} saved under your name`;
  }
  if (summary?.pendingRoundCount) {
    return `${formatCount(summary.pendingRoundCount, "round is", "rounds are")} waiting for a captain`;
  }
  return "Played as a guest before?";
}
