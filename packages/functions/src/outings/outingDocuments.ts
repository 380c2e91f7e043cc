import { RequestError } from "@turncard/lib/errors/RequestError";
import { type Entry, getEntryCollection, sortByRosterOrder } from "@turncard/lib/schema/entry";
import { OUTING_COLLECTION, type Outing } from "@turncard/lib/schema/outing";
import { getScoreCollection } from "@turncard/lib/schema/score";
import { resolveScores, type ScoresByEntryId } from "@turncard/lib/sync/resolveScores";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { readGroup, requireCaptain } from "../access/roles";
import { openCollection, readDocument, readDocuments } from "../database/documents";
import { runTransaction } from "../database/transactions";

export function getOutingReference(outingId: string): DocumentReference<Outing> {
  return openCollection(OUTING_COLLECTION).doc(outingId);
}

export function runOutingTransaction<Result>(
  outingId: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(getOutingReference(outingId).path, update);
}

export function readOuting(outingId: string, transaction?: Transaction): Promise<Outing> {
  return readDocument(getOutingReference(outingId), transaction);
}

export async function readOutingAsCaptain(
  outingId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Outing> {
  const outing = await readOuting(outingId, transaction);
  requireCaptain(await readGroup(outing.groupId, transaction), userId);
  return outing;
}

export function requireOpenOuting(outing: Outing): void {
  if (outing.status !== "open") throw new RequestError("outingFinished", `outing ${outing.id} is finished`);
}

/** Returns the entries in roster order. */
export async function readEntries(outingId: string, transaction?: Transaction): Promise<Entry[]> {
  return sortByRosterOrder(await readDocuments(openCollection(getEntryCollection(outingId)), transaction));
}

export async function readScores(outingId: string, transaction?: Transaction): Promise<ScoresByEntryId> {
  return resolveScores(await readDocuments(openCollection(getScoreCollection(outingId)), transaction));
}
