import { type GameRecords, resolveGameRecords } from "@turncard/lib/games/gameRecords";
import { computeMoney, hasMoney } from "@turncard/lib/games/money";
import type { Entry } from "@turncard/lib/schema/entry";
import { getJunkEventCollection } from "@turncard/lib/schema/junkEvent";
import type { Account } from "@turncard/lib/schema/ledger";
import type { Outing } from "@turncard/lib/schema/outing";
import { getWolfPickCollection } from "@turncard/lib/schema/wolfPick";
import type { Round } from "@turncard/lib/scoring/round";
import { createAccounts } from "@turncard/lib/settlement/accounts";
import type { Transaction } from "firebase-admin/firestore";
import { openCollection, readDocuments } from "../database/documents";
import { getLedgerReference } from "./ledgerDocuments";
import { reconcileLedger } from "./writeLedger";

interface FinishedOuting {
  outing: Outing;
  /** In roster order. */
  entries: readonly Entry[];
  round: Round;
}

async function readGameRecords(transaction: Transaction, { outing, entries }: FinishedOuting): Promise<GameRecords> {
  const junkDocuments = await readDocuments(openCollection(getJunkEventCollection(outing.id)), transaction);
  const wolfDocuments = await readDocuments(openCollection(getWolfPickCollection(outing.id)), transaction);
  return resolveGameRecords({ junkDocuments, wolfDocuments }, entries);
}

export async function computeOutingAccounts(transaction: Transaction, finished: FinishedOuting): Promise<Account[]> {
  const { outing, entries, round } = finished;
  if (!hasMoney(outing)) return [];
  const { balanceItems } = computeMoney(round, outing, await readGameRecords(transaction, finished));
  return createAccounts(entries, balanceItems);
}

/** Computes and stores the final money. It reads and then writes, so the caller's other reads come first. */
export async function writeOutingLedger(transaction: Transaction, finished: FinishedOuting): Promise<void> {
  const { outing, entries } = finished;
  const { id, groupId, tripId } = outing;
  const accounts = await computeOutingAccounts(transaction, finished);
  await reconcileLedger(
    transaction,
    { scope: { kind: "outing", id }, groupId, tripId, days: [], accounts, transfers: [] },
    { entries },
  );
}

/** Payments stay, so the next ledger holds only the difference. */
export function deleteOutingLedger(transaction: Transaction, outingId: string): void {
  transaction.delete(getLedgerReference({ kind: "outing", id: outingId }));
}
