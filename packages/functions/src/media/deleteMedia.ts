import { OUTING_COLLECTION, type Outing } from "@turncard/lib/schema/outing";
import type { Sponsor } from "@turncard/lib/schema/sponsor";
import { differenceBy } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";
import { readGroup } from "../access/roles";
import { getCardReference } from "../cards/cardDocuments";
import { findDocument, openCollection, readDocuments } from "../database/documents";
import { getLogoKeys, getMediaReference, MEDIA_COLLECTION } from "./mediaDocuments";

/** Deletes the card photos whose media `field` equals `value`, and their card documents. */
async function deleteCardPhotos(field: "ownerId" | "card.outingId", value: string): Promise<void> {
  const { docs } = await getFirestore()
    .collection(MEDIA_COLLECTION.path)
    .where(field, "==", value)
    .select("card")
    .get();
  const photoSnapshots = docs.filter((snapshot) => snapshot.get("card") !== null);
  await Promise.all(
    photoSnapshots.map((snapshot) =>
      getFirestore()
        .batch()
        .delete(snapshot.ref)
        .delete(getCardReference(snapshot.get("card")))
        .commit(),
    ),
  );
}

/**
 * Deletes the logos of `outing.sponsors` that neither `keptSponsors` nor another outing of the group shows.
 * A logo's address is public, so only logos uploaded by the group's captains are deleted.
 */
export async function deleteUnusedLogos(outing: Outing, keptSponsors: readonly Sponsor[]): Promise<void> {
  const removedKeys = differenceBy(getLogoKeys(outing.sponsors), getLogoKeys(keptSponsors), (key) => key.id);
  if (removedKeys.length === 0) return;
  const { captainIds } = await readGroup(outing.groupId);
  const groupOutings = await readDocuments(openCollection(OUTING_COLLECTION).where("groupId", "==", outing.groupId));
  const otherSponsors = groupOutings.filter(({ id }) => id !== outing.id).flatMap(({ sponsors }) => sponsors);

  for (const key of differenceBy(removedKeys, getLogoKeys(otherSponsors), ({ id }) => id)) {
    const reference = getMediaReference(key);
    const logo = await findDocument(reference);
    if (logo && captainIds.includes(logo.ownerId)) await reference.delete();
  }
}

/** Deletes an outing's card photos and sponsor logos. Its group must still exist. */
export async function deleteOutingMedia(outing: Outing): Promise<void> {
  await Promise.all([deleteCardPhotos("card.outingId", outing.id), deleteUnusedLogos(outing, [])]);
}

/** Deletes every card photo that `userId` took. Scores stay, and so do logos, which belong to their outings. */
export function deleteUserPhotos(userId: string): Promise<void> {
  return deleteCardPhotos("ownerId", userId);
}
