import { getMediaPath, type MediaKey } from "@turncard/lib/schema/media";
import { idSchema } from "@turncard/lib/schema/primitives";
import type { DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";
import { openCollection } from "../database/documents";

const mediaSchema = z.object({
  id: z.string(),
  ownerId: idSchema,
  /** Null for a logo, which can be uploaded before its outing exists. */
  card: z.object({ outingId: idSchema, cardId: idSchema }).nullable(),
  bytes: z.custom<Buffer>(Buffer.isBuffer),
});
export type Media = z.infer<typeof mediaSchema>;

export const MEDIA_COLLECTION = { path: "media", schema: mediaSchema };

export function getMediaReference(key: MediaKey): DocumentReference<Media> {
  return openCollection(MEDIA_COLLECTION).doc(getMediaPath(key).replaceAll("/", "_"));
}
