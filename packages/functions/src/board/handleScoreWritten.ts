import { type QueryDocumentSnapshot, Timestamp } from "firebase-admin/firestore";
import type { PushSender } from "../alerts/pushSender";
import { sendOutingAlert } from "../alerts/sendOutingAlert";
import {
  encodeBoard,
  findBoard,
  getBoardReference,
  parseScoreSnapshot,
  runBoardTransaction,
  type VersionedScoreDocument,
} from "./boardDocument";
import { isHandled, mergeSave } from "./mergeSave";
import { buildBoard } from "./refreshBoard";

/** A save commits a document a player. The scorer's documents synced within this time of the event's are merged with it. */
const SAVE_WINDOW_MS = 10_000;
/** A failed event is retried for a day. Past this age it updates the board and sends no alert. */
const MAX_ALERT_AGE_MS = 15 * 60 * 1000;

function getSyncTime(snapshot: QueryDocumentSnapshot): number {
  return (snapshot.get("syncedAt") as Timestamp).toMillis();
}

/** Other scorers' documents are left to their own events: merging part of a save would split its alert in two. */
async function readSaveDocuments(snapshot: QueryDocumentSnapshot): Promise<VersionedScoreDocument[]> {
  const { docs } = await snapshot.ref.parent
    .where("ownerId", "==", snapshot.get("ownerId"))
    .where("syncedAt", ">=", Timestamp.fromMillis(getSyncTime(snapshot) - SAVE_WINDOW_MS))
    .where("syncedAt", "<=", Timestamp.fromMillis(getSyncTime(snapshot) + SAVE_WINDOW_MS))
    .get();
  return docs.map(parseScoreSnapshot);
}

/**
 * Merges the save that wrote `snapshot` into the board and sends its alert. Events can be repeated, reordered and
 * concurrent: the transaction records the alert, and only the handler that commits it sends it.
 */
export async function handleScoreWritten(
  outingId: string,
  snapshot: QueryDocumentSnapshot,
  pushSender: PushSender,
): Promise<void> {
  const document = parseScoreSnapshot(snapshot);

  const result = await runBoardTransaction(outingId, async (transaction) => {
    const board = (await findBoard(outingId, transaction)) ?? (await buildBoard(outingId));
    if (!board || isHandled(board, document)) return null;
    const merged = mergeSave(board, [document, ...(await readSaveDocuments(snapshot))]);
    transaction.set(getBoardReference(outingId), encodeBoard(merged.board));
    return merged;
  });

  if (!result?.alert || Date.now() - getSyncTime(snapshot) > MAX_ALERT_AGE_MS) return;
  await sendOutingAlert(pushSender, { ...result.alert, outing: result.board.outing, authorId: document.ownerId });
}
