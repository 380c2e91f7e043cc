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

/** One mutex covers all of a group's seasons, because moving an outing changes two of them. */
export function runSeasonTransaction<Result>(
  groupId: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(getSeasonCollection(groupId).path, update);
}

/** A phone chooses a season's `id`, so it is unique only within `groupId`. */
export async function readSeasonOutingIds(
  transaction: Transaction,
  { groupId, id }: Pick<Season, "groupId" | "id">,
): Promise<string[]> {
  const outings = getFirestore().collection(OUTING_COLLECTION.path);
  const snapshot = await transaction.get(outings.where("groupId", "==", groupId).where("seasonId", "==", id).select());
  return snapshot.docs.map((document) => document.id);
}

/** Returns the results of the finished outings among `outingIds`, less any of a kind that `season` cannot count. */
export async function readCountedResults(
  transaction: Transaction,
  season: Season,
  outingIds: readonly string[],
): Promise<OutingResult[]> {
  const collection = openCollection(getOutingResultCollection(season.groupId));
  const references = outingIds.map((outingId) => collection.doc(outingId));
  return compact(await findDocuments(references, transaction)).filter((result) => !findSeasonConflict(season, result));
}

export async function readSeasonResults(transaction: Transaction, season: Season): Promise<OutingResult[]> {
  return readCountedResults(transaction, season, await readSeasonOutingIds(transaction, season));
}
