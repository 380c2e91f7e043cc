import type { Entry } from "@turncard/lib/schema/entry";
import { OUTING_COLLECTION, type Outing } from "@turncard/lib/schema/outing";
import type { ScoresByEntryId } from "@turncard/lib/sync/resolveScores";
import { openCollection, readDocuments } from "../database/documents";
import { readEntries, readScores } from "../outings/outingDocuments";

export interface BoardState {
  outing: Outing;
  entries: Entry[];
  scoresByEntryId: ScoresByEntryId;
}

// SLOT(day): keep the signature, and read the one board document instead.
export async function findSharedBoard(shareToken: string): Promise<BoardState | null> {
  const [outing] = await readDocuments(openCollection(OUTING_COLLECTION).where("shareToken", "==", shareToken));
  if (!outing) return null;
  return { outing, entries: await readEntries(outing.id), scoresByEntryId: await readScores(outing.id) };
}
