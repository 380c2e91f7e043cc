import type { Entry } from "@turncard/lib/schema/entry";
import { type EventScope, getEventPath } from "@turncard/lib/schema/eventScope";
import type { Account, Ledger } from "@turncard/lib/schema/ledger";
import { createRound } from "@turncard/lib/scoring/round";
import { partition, uniqBy } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { readEntries, readOuting, readScores } from "../outings/outingDocuments";
import { findLedger, findLedgerScopes, runLedgerTransaction } from "./ledgerDocuments";
import { computeOutingAccounts } from "./outingLedger";
import { readTripAccounts } from "./tripLedger";
import { reconcileLedger } from "./writeLedger";

/** Item labels name other players, so a changed name needs the items computed again. */
async function relabelAccounts(
  transaction: Transaction,
  { scope, accounts }: Ledger,
  entries: readonly Entry[],
): Promise<Account[]> {
  const hasRenamedEntry = entries.some(({ id, displayName }) =>
    accounts.some(({ entryId, name }) => entryId === id && name !== displayName),
  );
  if (!hasRenamedEntry) return accounts;
  const outing = await readOuting(scope.id, transaction);
  const scores = await readScores(scope.id, transaction);
  return computeOutingAccounts(transaction, { outing, entries, round: createRound(outing, entries, scores) });
}

function refreshLedger(scope: EventScope): Promise<void> {
  return runLedgerTransaction(scope, async (transaction) => {
    const ledger = await findLedger(scope, transaction);
    if (!ledger) return;
    const isTrip = scope.kind === "trip";
    const entries = isTrip ? [] : await readEntries(scope.id, transaction);
    const accounts = await (isTrip
      ? readTripAccounts(transaction, ledger.days)
      : relabelAccounts(transaction, ledger, entries));
    await reconcileLedger(transaction, { ...ledger, accounts }, { entries });
  });
}

/**
 * Updates the ledgers of `memberIds` after a change to who they are: a claim, an undone claim, a rename or a deleted
 * account. Call it once the member and entry writes have committed, with both members of a merge. Idempotent.
 */
export async function refreshSettlements(memberIds: readonly string[]): Promise<void> {
  const scopeLists = await Promise.all(memberIds.map((memberId) => findLedgerScopes("memberIds", memberId)));
  const scopes = uniqBy(scopeLists.flat(), getEventPath);
  const [outingScopes, tripScopes] = partition(scopes, (scope) => scope.kind === "outing");
  // A trip sums its days' ledgers, so those come first.
  await Promise.all(outingScopes.map(refreshLedger));
  await Promise.all(tripScopes.map(refreshLedger));
}
