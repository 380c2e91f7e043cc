import { computePlayingHandicap } from "@turncard/lib/handicap/playingHandicap";
import type { Entry } from "@turncard/lib/schema/entry";
import { OUTING_COLLECTION } from "@turncard/lib/schema/outing";
import { getScoreValue } from "@turncard/lib/schema/score";
import type { Transaction } from "firebase-admin/firestore";
import { refreshBoard } from "../board/refreshBoard";
import { findDocument, openCollection, readDocuments } from "../database/documents";
import { getOutingReference, readEntries, readScores, runOutingTransaction } from "../outings/outingDocuments";
import { writeRoster } from "../outings/roster";
import type { HandicapScope } from "./handicapDocuments";

export interface IndexUpdate {
  memberId: string;
  previousIndex: number | null;
  index: number | null;
}

/** An entry index that differs from the member's previous one was typed for that outing, so no update applies to it. */
function findApplicableUpdate(entry: Entry, updates: readonly IndexUpdate[]): IndexUpdate | undefined {
  const update = updates.find(({ memberId }) => memberId === entry.memberId);
  if (!update || entry.isHandicapOverridden || entry.handicapIndex === update.index) return undefined;
  return entry.handicapIndex === null || entry.handicapIndex === update.previousIndex ? update : undefined;
}

async function writeEntryIndexes(
  transaction: Transaction,
  outingId: string,
  updates: readonly IndexUpdate[],
): Promise<void> {
  const outing = await findDocument(getOutingReference(outingId), transaction);
  if (outing?.status !== "open") return;
  const storedEntries = await readEntries(outingId, transaction);
  const scoresByEntryId = await readScores(outingId, transaction);

  const entries = storedEntries.map((entry) => {
    const update = findApplicableUpdate(entry, updates);
    const hasScore = scoresByEntryId.get(entry.id)?.some((score) => getScoreValue(score) !== null);
    if (!update || hasScore) return entry;
    const playingHandicap = computePlayingHandicap(update.index, outing.course, outing.holeRange);
    return { ...entry, handicapIndex: update.index, playingHandicap };
  });
  writeRoster(transaction, outing, storedEntries, entries);
}

/** Carries new group indexes to open outings. Strokes freeze at an entry's first score, and a trip freezes its own. */
export async function updateUnscoredEntries(
  { groupId, isSim }: HandicapScope,
  updates: readonly IndexUpdate[],
): Promise<void> {
  const openOutings = await readDocuments(
    openCollection(OUTING_COLLECTION)
      .where("groupId", "==", groupId)
      .where("status", "==", "open")
      .where("isSim", "==", isSim)
      .where("tripId", "==", null),
  );
  for (const { id: outingId } of openOutings) {
    const entries = await readEntries(outingId);
    if (!entries.some((entry) => findApplicableUpdate(entry, updates))) continue;
    await runOutingTransaction(outingId, (transaction) => writeEntryIndexes(transaction, outingId, updates));
    await refreshBoard(outingId);
  }
}
