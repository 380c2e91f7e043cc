import { computeSeasonTotals } from "@turncard/lib/competitions/seasonStandings";
import { findDocument } from "../database/documents";
import { readMemberIndex } from "../groups/readMemberIndex";
import { getSeasonReference, readSeasonResults, runSeasonTransaction } from "./seasonDocuments";

/** Rebuilds the totals that the season stores, so that a phone shows its standings from one document. Idempotent. */
export function refreshSeason(groupId: string, seasonId: string): Promise<void> {
  return runSeasonTransaction(groupId, async (transaction) => {
    const reference = getSeasonReference({ groupId, seasonId });
    const season = await findDocument(reference, transaction);
    if (!season) return;
    const results = await readSeasonResults(transaction, season);
    transaction.update(reference, computeSeasonTotals(results, await readMemberIndex(groupId, transaction)));
  });
}
