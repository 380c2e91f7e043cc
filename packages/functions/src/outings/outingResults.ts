import { createOutingResult } from "@turncard/lib/outings/createOutingResult";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { getOutingResultCollection, type OutingResult } from "@turncard/lib/schema/outingResult";
import { createRound, type Round } from "@turncard/lib/scoring/round";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { findDocument, openCollection } from "../database/documents";
import { getOutingReference, readEntries, readScores, runOutingTransaction } from "./outingDocuments";

export function getOutingResultReference(outing: Pick<Outing, "id" | "groupId">): DocumentReference<OutingResult> {
  return openCollection(getOutingResultCollection(outing.groupId)).doc(outing.id);
}

export function writeOutingResult(
  transaction: Transaction,
  { outing, entries, round }: { outing: Outing; entries: readonly Entry[]; round: Round },
): void {
  transaction.set(getOutingResultReference(outing), createOutingResult(outing, entries, round));
}

/** Rebuilds a finished outing's result after its entries changed. Does nothing for an open or deleted outing. */
export function refreshOutingResult(outingId: string): Promise<void> {
  return runOutingTransaction(outingId, async (transaction) => {
    const outing = await findDocument(getOutingReference(outingId), transaction);
    if (outing?.status !== "finished") return;
    const entries = await readEntries(outingId, transaction);
    const round = createRound(outing, entries, await readScores(outingId, transaction));
    writeOutingResult(transaction, { outing, entries, round });
  });
}
