import { reopenOutingCallable } from "@turncard/lib/callables/outings";
import { implementCallable } from "../callables/implementCallable";
import { deleteOutingLedger } from "../settlement/outingLedger";
import { getOutingReference, readEntries, readOutingAsCaptain, runOutingTransaction } from "./outingDocuments";
import { getOutingResultReference } from "./outingResults";
import { refreshOutingDependents } from "./refreshOutingDependents";

/** Removes the result and the ledger. Recorded payments stay. Idempotent. */
export const reopenOuting = implementCallable(reopenOutingCallable, async ({ outingId }, { userId }) => {
  const outing = await runOutingTransaction(outingId, async (transaction) => {
    const outing = await readOutingAsCaptain(outingId, userId, transaction);
    transaction.update(getOutingReference(outingId), { status: "open", ignoredHoles: [], finishedAt: null });
    transaction.delete(getOutingResultReference(outing));
    deleteOutingLedger(transaction, outingId);
    return outing;
  });

  await refreshOutingDependents(outing, await readEntries(outingId));
  return null;
});
