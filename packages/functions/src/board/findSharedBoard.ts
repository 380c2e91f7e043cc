import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { resolveScores, type ScoresByEntryId } from "@turncard/lib/sync/resolveScores";
import { openCollection, readDocuments } from "../database/documents";
import { BOARD_COLLECTION, decodeBoard } from "./boardDocument";

export interface BoardState {
  outing: Outing;
  entries: Entry[];
  scoresByEntryId: ScoresByEntryId;
}

/** Returns the outing that `shareToken` names, in one document read; null when there is none. */
export async function findSharedBoard(shareToken: string): Promise<BoardState | null> {
  const [document] = await readDocuments(openCollection(BOARD_COLLECTION).where("shareToken", "==", shareToken));
  if (!document) return null;
  const { outing, entries, scoreDocuments } = decodeBoard(document);
  return { outing, entries, scoresByEntryId: resolveScores(scoreDocuments) };
}
