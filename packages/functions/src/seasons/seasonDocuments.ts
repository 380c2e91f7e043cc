import type { SeasonKey } from "@turncard/lib/callables/seasons";
import { findSeasonConflict } from "@turncard/lib/competitions/seasonStandings";
import { OUTING_COLLECTION } from "@turncard/lib/schema/outing";
import { getOutingResultCollection, type OutingResult } from "@turncard/lib/schema/outingResult";
import { getSeasonCollection, type Season } from "@turncard/lib/schema/season";
import { compact } from "es-toolkit";
import { type DocumentReference, getFirestore, type Transaction } from "firebase-admin/firestore";
import { findDocuments, openCollection } from "../database/documents";
import { runTransaction } from "../database/transactions";

export function getSeasonReference({ groupId, seasonId }: SeasonKey): DocumentReference<Season> {
  return openCollection(getSeasonCollection(groupId)).doc(seasonId);
}

export function runSeasonTransaction<Result>(
  key: SeasonKey,
  update: (transaction: Transaction, reference: DocumentReference<Season>) => Promise<Result>,
): Promise<Result> {
  const reference = getSeasonReference(key);
  return runTransaction(reference.path, (transaction) => update(transaction, reference));
}

/** A phone chooses `seasonId`, so it is unique only within `groupId`. */
export async function readSeasonOutingIds(
  transaction: Transaction,
  { groupId, seasonId }: SeasonKey,
): Promise<string[]> {
  const outings = getFirestore().collection(OUTING_COLLECTION.path);
  const snapshot = await transaction.get(
    outings.where("groupId", "==", groupId).where("seasonId", "==", seasonId).select(),
  );
  return snapshot.docs.map((document) => document.id);
}

/** Returns the results of the season's finished outings, less any that was edited into a kind that cannot count. */
export async function readSeasonResults(transaction: Transaction, season: Season): Promise<OutingResult[]> {
  const outingIds = await readSeasonOutingIds(transaction, { groupId: season.groupId, seasonId: season.id });
  const collection = openCollection(getOutingResultCollection(season.groupId));
  const references = outingIds.map((outingId) => collection.doc(outingId));
  return compact(await findDocuments(references, transaction)).filter((result) => !findSeasonConflict(season, result));
}
