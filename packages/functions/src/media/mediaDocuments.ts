import { findLogoKey, getMediaPath, type MediaKey } from "@turncard/lib/schema/media";
import { idSchema } from "@turncard/lib/schema/primitives";
import type { Sponsor } from "@turncard/lib/schema/sponsor";
import { compact } from "es-toolkit";
import type { DocumentReference, Timestamp, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { openCollection } from "../database/documents";

const mediaSchema = z.object({
  id: z.string(),
  ownerId: idSchema,
  /** Null for a logo, which can be uploaded before its outing exists. */
  card: z.object({ outingId: idSchema, cardId: idSchema }).nullable(),
  bytes: z.custom<Buffer>(Buffer.isBuffer),
  /** The field of the TTL policy. Null once a card or a sponsor refers to the image. */
  deleteAt: z.custom<Timestamp>().nullable().default(null),
});
export type Media = z.infer<typeof mediaSchema>;

export const MEDIA_COLLECTION = { path: "media", schema: mediaSchema };

export function getMediaReference(key: MediaKey): DocumentReference<Media> {
  return openCollection(MEDIA_COLLECTION).doc(getMediaPath(key).replaceAll("/", "_"));
}

export function getLogoKeys(sponsors: readonly Sponsor[]): MediaKey[] {
  return compact(sponsors.map(({ logoUrl }) => logoUrl && findLogoKey(logoUrl)));
}

/** Cancels a stored image's expiry. Call it in the transaction that writes the reference to the image. */
export function retainImage(transaction: Transaction, key: MediaKey): void {
  transaction.update(getMediaReference(key), { deleteAt: null });
}

export function retainLogos(transaction: Transaction, sponsors: readonly Sponsor[]): void {
  for (const key of getLogoKeys(sponsors)) retainImage(transaction, key);
}
