import { deleteOutingCallable } from "@turncard/lib/callables/outings";
import { entrySchema } from "@turncard/lib/schema/entry";
import { outingSchema } from "@turncard/lib/schema/outing";
import { getFirestore } from "firebase-admin/firestore";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument, openCollection } from "../database/documents";
import { getJoinCodeReference } from "../join/joinCodes";
import { deleteOutingMedia } from "../media/deleteMedia";
import { getOutingReference, readEntries, runOutingTransaction } from "./outingDocuments";
import { getOutingResultReference } from "./outingResults";
import { refreshOutingDependents } from "./refreshOutingDependents";

/** A tombstone exists from the deletion of the outing document until its cleanup ends, so that a retry resumes it. */
const TOMBSTONE_COLLECTION = {
  path: "outingTombstones",
  schema: outingSchema.safeExtend({ entries: entrySchema.array() }),
};

/** Deletes an outing and everything under it. Idempotent. */
export const deleteOuting = implementCallable(deleteOutingCallable, async ({ outingId }, { userId }) => {
  const outingReference = getOutingReference(outingId);
  const tombstoneReference = openCollection(TOMBSTONE_COLLECTION).doc(outingId);

  const tombstone = await runOutingTransaction(outingId, async (transaction) => {
    const outing = await findDocument(outingReference, transaction);
    if (!outing) return findDocument(tombstoneReference, transaction);

    requireCaptain(await readGroup(outing.groupId, transaction), userId);
    const tombstone = { ...outing, entries: await readEntries(outingId, transaction) };
    transaction.set(tombstoneReference, tombstone);
    transaction.delete(outingReference);
    transaction.delete(getJoinCodeReference(outing.code));
    transaction.delete(getOutingResultReference(outing));
    return tombstone;
  });
  if (!tombstone) return null;

  await deleteOutingMedia(tombstone);
  await getFirestore().recursiveDelete(outingReference);
  await refreshOutingDependents(tombstone, tombstone.entries);
  await tombstoneReference.delete();
  return null;
});
