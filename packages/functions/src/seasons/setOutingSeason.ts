import { setOutingSeasonCallable } from "@turncard/lib/callables/seasons";
import { compact, uniq } from "es-toolkit";
import { implementCallable } from "../callables/implementCallable";
import { getOutingReference, readOutingAsCaptain, runOutingTransaction } from "../outings/outingDocuments";
import { refreshSeason } from "./refreshSeason";
import { requireAttachableSeason } from "./requireAttachableSeason";

export const setOutingSeason = implementCallable(
  setOutingSeasonCallable,
  async ({ outingId, seasonId }, { userId }) => {
    const { groupId, seasonId: previousSeasonId } = await runOutingTransaction(outingId, async (transaction) => {
      const outing = await readOutingAsCaptain(outingId, userId, transaction);
      if (seasonId !== null) {
        await requireAttachableSeason(transaction, { groupId: outing.groupId, seasonId, details: outing });
      }
      transaction.update(getOutingReference(outingId), { seasonId });
      return outing;
    });
    const changedSeasonIds = uniq(compact([previousSeasonId, seasonId]));
    await Promise.all(changedSeasonIds.map((changedSeasonId) => refreshSeason(groupId, changedSeasonId)));
    return null;
  },
);
