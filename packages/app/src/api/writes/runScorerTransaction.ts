import type { ErrorCode } from "@turncard/lib/errors/errorMessages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { getEntryCollection } from "@turncard/lib/schema/entry";
import { OUTING_COLLECTION } from "@turncard/lib/schema/outing";
import { doc, type Firestore, getDocFromServer, runTransaction, type Transaction } from "firebase/firestore";
import { toRequestError } from "@/api/toRequestError";

interface ScoredEntry {
  outingId: string;
  entryId: string;
}

async function findDenialReason(firestore: Firestore, { outingId, entryId }: ScoredEntry): Promise<ErrorCode> {
  const outing = await getDocFromServer(doc(firestore, OUTING_COLLECTION.path, outingId));
  if (!outing.exists()) return "notFound";
  if (outing.get("status") !== "open") return "outingFinished";
  const entry = await getDocFromServer(doc(firestore, getEntryCollection(outingId).path, entryId));
  return entry.exists() ? "notInFoursome" : "playerRemoved";
}

/** Runs a scorer's write for an entry. Security rules give no reason for a denial, so this looks the reason up. */
export async function runScorerTransaction(
  firestore: Firestore,
  scoredEntry: ScoredEntry,
  update: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  try {
    await runTransaction(firestore, update);
  } catch (error) {
    if (toRequestError(error).code !== "notAllowed") throw error;
    const reason = await findDenialReason(firestore, scoredEntry);
    throw new RequestError(reason, `rules denied a write for entry ${scoredEntry.entryId}`, { cause: error });
  }
}
