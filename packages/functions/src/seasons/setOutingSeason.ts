import { setOutingSeasonCallable } from "@turncard/lib/callables/seasons";
import { computeSeasonTotals, type SeasonTotals } from "@turncard/lib/competitions/seasonStandings";
import { compact, uniq, without } from "es-toolkit";
import { implementCallable } from "../callables/implementCallable";
import { readDocument } from "../database/documents";
import { readMemberIndex } from "../groups/readMemberIndex";
import { getOutingReference, readOuting, readOutingAsCaptain } from "../outings/outingDocuments";
import { requireAttachableSeason } from "./requireAttachableSeason";
import { getSeasonReference, readCountedResults, readSeasonOutingIds, runSeasonTransaction } from "./seasonDocuments";

/** Rebuilds both seasons in the same transaction. After it, nothing records which season the outing left. */
export const setOutingSeason = implementCallable(
  setOutingSeasonCallable,
  async ({ outingId, seasonId }, { userId }) => {
    const { groupId } = await readOuting(outingId);
    return runSeasonTransaction(groupId, async (transaction) => {
      const outing = await readOutingAsCaptain(outingId, userId, transaction);
      if (seasonId !== null) await requireAttachableSeason(transaction, { groupId, seasonId, details: outing });

      const memberById = await readMemberIndex(groupId, transaction);
      const totalsBySeasonId = new Map<string, SeasonTotals>();
      for (const changedSeasonId of uniq(compact([outing.seasonId, seasonId]))) {
        const season = await readDocument(getSeasonReference({ groupId, seasonId: changedSeasonId }), transaction);
        const otherOutingIds = without(await readSeasonOutingIds(transaction, season), outingId);
        const outingIds = season.id === seasonId ? [...otherOutingIds, outingId] : otherOutingIds;
        const results = await readCountedResults(transaction, season, outingIds);
        totalsBySeasonId.set(season.id, computeSeasonTotals(results, memberById));
      }

      transaction.update(getOutingReference(outingId), { seasonId });
      for (const [changedSeasonId, totals] of totalsBySeasonId) {
        transaction.update(getSeasonReference({ groupId, seasonId: changedSeasonId }), totals);
      }
      return null;
    });
  },
);
