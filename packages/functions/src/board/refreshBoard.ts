import { EMPTY_ALERT_HISTORY } from "@turncard/lib/alerts/scoreAlerts";
import { getScoreCollection } from "@turncard/lib/schema/score";
import { getFirestore } from "firebase-admin/firestore";
import { findDocument } from "../database/documents";
import { getOutingReference, readEntries } from "../outings/outingDocuments";
import {
  type Board,
  encodeBoard,
  findBoard,
  getBoardReference,
  parseScoreSnapshot,
  runBoardTransaction,
} from "./boardDocument";

/**
 * Builds a board with no alert history; undefined when the outing does not exist. Call it after a transaction has read
 * the board document: that read orders concurrent rebuilds, so these reads need no locks that would delay scorers.
 */
export async function buildBoard(outingId: string): Promise<Board | undefined> {
  const [outing, entries, scores] = await Promise.all([
    findDocument(getOutingReference(outingId)),
    readEntries(outingId),
    getFirestore().collection(getScoreCollection(outingId).path).get(),
  ]);
  if (!outing) return undefined;
  const scoreDocuments = scores.docs.map(parseScoreSnapshot);
  return { outing, entries, scoreDocuments, handledVersionById: {}, alertHistory: EMPTY_ALERT_HISTORY };
}

/**
 * Rebuilds the board document, or deletes it when the outing no longer exists. It marks no score as handled, so the
 * trigger of a score that it copies still sends that score's alert.
 */
export function refreshBoard(outingId: string): Promise<void> {
  return runBoardTransaction(outingId, async (transaction) => {
    const storedBoard = await findBoard(outingId, transaction);
    const board = await buildBoard(outingId);
    if (!board) {
      transaction.delete(getBoardReference(outingId));
      return;
    }
    const { handledVersionById, alertHistory } = storedBoard ?? board;
    transaction.set(getBoardReference(outingId), encodeBoard({ ...board, handledVersionById, alertHistory }));
  });
}
