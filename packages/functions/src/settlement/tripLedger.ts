import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { Account, LedgerDay } from "@turncard/lib/schema/ledger";
import { combineDayAccounts } from "@turncard/lib/settlement/accounts";
import type { Transaction } from "firebase-admin/firestore";
import { findDocuments } from "../database/documents";
import { findLedger, getLedgerReference } from "./ledgerDocuments";
import { reconcileLedger } from "./writeLedger";

interface TripDays {
  tripId: string;
  groupId: string;
  days: LedgerDay[];
}

/** Sums the ledgers of `days`. A day with no ledger is not finished, and adds nothing. */
export async function readTripAccounts(transaction: Transaction, days: readonly LedgerDay[]): Promise<Account[]> {
  const references = days.map(({ outingId }) => getLedgerReference({ kind: "outing", id: outingId }));
  const ledgers = await findDocuments(references, transaction);
  return combineDayAccounts(days.map(({ label }, index) => ({ label, accounts: ledgers[index]?.accounts ?? [] })));
}

/** Stores the trip's one settlement. It reads and then writes, so the caller's other reads come first. */
export async function writeTripLedger(transaction: Transaction, { tripId, groupId, days }: TripDays): Promise<void> {
  const scope: EventScope = { kind: "trip", id: tripId };
  const transfers = (await findLedger(scope, transaction))?.transfers ?? [];
  const accounts = await readTripAccounts(transaction, days);
  await reconcileLedger(transaction, { scope, groupId, tripId: null, days, accounts, transfers }, { entries: [] });
}
