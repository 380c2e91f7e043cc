import { gunzipSync, gzipSync } from "node:zlib";
import type { AlertHistory } from "@turncard/lib/alerts/scoreAlerts";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { type ScoreDocument, scoreDocumentSchema } from "@turncard/lib/schema/score";
import type { DocumentReference, QueryDocumentSnapshot, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { findDocument, openCollection } from "../database/documents";
import { runTransaction } from "../database/transactions";

export interface VersionedScoreDocument extends ScoreDocument {
  /** The commit time, as a string that sorts in time order. */
  version: string;
}

/** A server-only copy of everything that the public pages and the alerts need from one outing. */
export interface Board {
  outing: Outing;
  entries: Entry[];
  scoreDocuments: VersionedScoreDocument[];
  /** The latest version of each score document that the score trigger has examined for alerts. */
  handledVersionById: Record<string, string>;
  alertHistory: AlertHistory;
}

/** `content` is a `Board` as gzipped JSON. As fields, 288 players would exceed a document's 1 MiB. */
const boardDocumentSchema = z.object({ id: z.string(), shareToken: z.string(), content: z.instanceof(Buffer) });
type BoardDocument = z.infer<typeof boardDocumentSchema>;

export const BOARD_COLLECTION = { path: "boards", schema: boardDocumentSchema };

export function encodeBoard(board: Board): BoardDocument {
  return { id: board.outing.id, shareToken: board.outing.shareToken, content: gzipSync(JSON.stringify(board)) };
}

export function decodeBoard({ content }: BoardDocument): Board {
  return JSON.parse(gunzipSync(content).toString());
}

export function getBoardReference(outingId: string): DocumentReference<BoardDocument> {
  return openCollection(BOARD_COLLECTION).doc(outingId);
}

export async function findBoard(outingId: string, transaction?: Transaction): Promise<Board | undefined> {
  const document = await findDocument(getBoardReference(outingId), transaction);
  return document && decodeBoard(document);
}

export function runBoardTransaction<Result>(
  outingId: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(getBoardReference(outingId).path, update);
}

export function parseScoreSnapshot(snapshot: QueryDocumentSnapshot): VersionedScoreDocument {
  const document = scoreDocumentSchema.parse({ ...snapshot.data(), id: snapshot.id });
  return { ...document, version: snapshot.updateTime.valueOf() };
}
