import { getFirestore } from "firebase-admin/firestore";
import { refreshBoard } from "../board/refreshBoard";

const OWNED_COLLECTION_IDS = ["messages", "messageReports", "alertPreferences"];

/** Sets `field` to null wherever it holds a copy of a message by `userId`. Returns the changed documents' ids. */
async function clearMessageCopies(collectionPath: string, field: string, userId: string): Promise<string[]> {
  const { docs } = await getFirestore().collection(collectionPath).where(`${field}.ownerId`, "==", userId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ [field]: null })));
  return docs.map(({ id }) => id);
}

/** Deletes a user's messages, notices, beer-cart calls and alert preferences from every outing and trip. Idempotent. */
export async function deleteUserMessages(userId: string): Promise<void> {
  for (const collectionId of OWNED_COLLECTION_IDS) {
    const { docs } = await getFirestore().collectionGroup(collectionId).where("ownerId", "==", userId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
  await clearMessageCopies("trips", "notice", userId);
  for (const field of ["notice", "lastBeerCart"]) {
    const outingIds = await clearMessageCopies("outings", field, userId);
    await Promise.all(outingIds.map(refreshBoard));
  }
}
