import { getGroupHandicapCollection } from "@turncard/lib/schema/groupHandicap";
import { openCollection, readDocuments } from "../database/documents";
import { readEntries, readOuting } from "../outings/outingDocuments";
import { recomputeHandicaps } from "./recomputeHandicaps";

/** Makes the index typed for an entry the seed of a member who has no handicap. Call it after the roster commits. */
export async function seedMissingHandicaps(outingId: string): Promise<void> {
  const [{ groupId, isSim, tripId }, entries] = await Promise.all([readOuting(outingId), readEntries(outingId)]);
  // A trip's Sim day can use outdoor indexes, which must not become Sim seeds.
  if (isSim && tripId !== null) return;
  const typedIndexByMemberId = new Map(
    entries.filter((entry) => entry.handicapIndex !== null).map((entry) => [entry.memberId, entry.handicapIndex]),
  );
  const handicaps = await readDocuments(
    openCollection(getGroupHandicapCollection(groupId)).where("isSim", "==", isSim),
  );
  for (const { memberId, index } of handicaps) {
    if (index !== null) typedIndexByMemberId.delete(memberId);
  }

  await recomputeHandicaps(
    { groupId, isSim, memberIds: [...typedIndexByMemberId.keys()] },
    ({ memberId, seedIndex }) => seedIndex ?? typedIndexByMemberId.get(memberId) ?? null,
  );
}
