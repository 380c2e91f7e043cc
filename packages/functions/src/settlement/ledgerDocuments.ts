import { type EventScope, eventScopeSchema, getEventPath } from "@turncard/lib/schema/eventScope";
import {
  getLedgerCollection,
  LEDGER_COLLECTION_ID,
  LEDGER_DOCUMENT_ID,
  type Ledger,
} from "@turncard/lib/schema/ledger";
import { type DocumentReference, getFirestore, type Transaction } from "firebase-admin/firestore";
import { findDocument, openCollection, readDocuments } from "../database/documents";
import { runTransaction } from "../database/transactions";

export function getLedgerReference(scope: EventScope): DocumentReference<Ledger> {
  return openCollection(getLedgerCollection(scope)).doc(LEDGER_DOCUMENT_ID);
}

export function findLedger(scope: EventScope, transaction?: Transaction): Promise<Ledger | undefined> {
  return findDocument(getLedgerReference(scope), transaction);
}

export function runLedgerTransaction<Result>(
  scope: EventScope,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(getEventPath(scope), update);
}

/** Returns every outing and trip whose ledger lists `id` in `field`. */
export async function findLedgerScopes(
  field: "memberIds" | "owedMemberIds" | "owedUserIds",
  id: string,
): Promise<EventScope[]> {
  const query = getFirestore().collectionGroup(LEDGER_COLLECTION_ID).where(field, "array-contains", id);
  const documents = await readDocuments(query.select("scope"));
  return documents.map(({ scope }) => eventScopeSchema.parse(scope));
}
