import { type EventScope, getEventPath } from "@turncard/lib/schema/eventScope";
import {
  getLedgerCollection,
  LEDGER_COLLECTION_ID,
  LEDGER_DOCUMENT_ID,
  type Ledger,
  ledgerSchema,
} from "@turncard/lib/schema/ledger";
import { type DocumentReference, getFirestore, type Transaction } from "firebase-admin/firestore";
import { findDocument, openCollection, readDocuments } from "../database/documents";
import { runTransaction } from "../database/transactions";

const ledgerLocationSchema = ledgerSchema.pick({ scope: true, tripId: true });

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

/** Locates every outing's and trip's ledger whose `field` lists `id`. */
export async function findLedgerLocations(
  field: "memberIds" | "owedMemberIds" | "owedUserIds",
  id: string,
  transaction?: Transaction,
): Promise<Pick<Ledger, "scope" | "tripId">[]> {
  const query = getFirestore().collectionGroup(LEDGER_COLLECTION_ID).where(field, "array-contains", id);
  const documents = await readDocuments(query.select("scope", "tripId"), transaction);
  return documents.map((fields) => ledgerLocationSchema.parse(fields));
}
