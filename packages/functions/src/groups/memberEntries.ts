import { type Entry, entrySchema } from "@turncard/lib/schema/entry";
import { chunk, flatMapAsync, forEachAsync, isEqual, uniq } from "es-toolkit";
import { refreshBoard } from "../board/refreshBoard";
import { findDocument, MAX_QUERY_VALUE_COUNT, openCollectionGroup, readDocuments } from "../database/documents";
import { getOutingReference, readEntries, runOutingTransaction } from "../outings/outingDocuments";
import { refreshOutingResult } from "../outings/outingResults";
import { writeRoster } from "../outings/roster";
import { refreshSettlements } from "../settlement/refreshSettlements";
import { refreshGroupCompetitions } from "./refreshGroupCompetitions";

/** Bounds the memory that a member with a long history needs, since each outing's scores are read. */
const OUTING_CONCURRENCY = 8;

type EntryIdentity = Partial<Pick<Entry, "memberId" | "userId" | "displayName">>;

/** Returns the members' entries in every outing. */
export function readMemberEntries(memberIds: readonly string[]): Promise<Entry[]> {
  return flatMapAsync(chunk(uniq(memberIds), MAX_QUERY_VALUE_COUNT), (memberIdChunk) =>
    readDocuments(openCollectionGroup("entries", entrySchema).where("memberId", "in", memberIdChunk)),
  );
}

function writeEntryIdentity({ id: entryId, outingId }: Entry, identity: EntryIdentity): Promise<void> {
  return runOutingTransaction(outingId, async (transaction) => {
    const outing = await findDocument(getOutingReference(outingId), transaction);
    if (!outing) return;
    const storedEntries = await readEntries(outingId, transaction);
    const entries = storedEntries.map((entry) => (entry.id === entryId ? { ...entry, ...identity } : entry));
    writeRoster(transaction, outing, storedEntries, entries);
  });
}

async function refreshEntryDependents({ outingId }: Entry): Promise<void> {
  await Promise.all([refreshOutingResult(outingId), refreshBoard(outingId)]);
}

/** Sets `identity` on each of `entries`, in open and finished outings alike, and refreshes their results and boards. */
export async function updateEntryIdentities(entries: readonly Entry[], identity: EntryIdentity): Promise<void> {
  for (const entry of entries) {
    if (!isEqual(entry, { ...entry, ...identity })) await writeEntryIdentity(entry, identity);
  }
  await forEachAsync(entries, refreshEntryDependents, { concurrency: OUTING_CONCURRENCY });
}

/** Carries a change of the members' names or accounts to trips, seasons, ladders and settlements. Idempotent. */
export async function refreshMemberDependents(groupId: string, memberIds: readonly string[]): Promise<void> {
  await refreshGroupCompetitions(groupId);
  await refreshSettlements(memberIds);
}
