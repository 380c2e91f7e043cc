import { type EventScope, getEventPath } from "@turncard/lib/schema/eventScope";
import { partition, uniqBy } from "es-toolkit";
import { readEntries } from "../outings/outingDocuments";
import { findLedger, findLedgerLocations, runLedgerTransaction } from "./ledgerDocuments";
import { readTripAccounts } from "./tripLedger";
import { reconcileLedger } from "./writeLedger";

function refreshLedger(scope: EventScope): Promise<void> {
  return runLedgerTransaction(scope, async (transaction) => {
    const ledger = await findLedger(scope, transaction);
    if (!ledger) return;
    const isTrip = scope.kind === "trip";
    const accounts = isTrip ? await readTripAccounts(transaction, ledger.days) : ledger.accounts;
    const entries = isTrip ? [] : await readEntries(scope.id, transaction);
    await reconcileLedger(transaction, { ...ledger, accounts }, { entries });
  });
}

/**
 * Updates the ledgers of `memberIds` after a change to who they are: a claim, an undone claim, a rename or a deleted
 * account. Call it once the member and entry writes have committed, with both members of a merge. Idempotent.
 */
export async function refreshSettlements(memberIds: readonly string[]): Promise<void> {
  const locations = await Promise.all(memberIds.map((memberId) => findLedgerLocations("memberIds", memberId)));
  const scopes = uniqBy(
    locations.flat().map((location) => location.scope),
    getEventPath,
  );
  const [outingScopes, tripScopes] = partition(scopes, (scope) => scope.kind === "outing");
  // A trip sums its days' ledgers, so those come first.
  await Promise.all(outingScopes.map(refreshLedger));
  await Promise.all(tripScopes.map(refreshLedger));
}
