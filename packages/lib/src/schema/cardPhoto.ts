import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { foursomeNumberSchema, idSchema, timestampSchema } from "./primitives";

/** The `readCard` function's timeout. */
export const CARD_READ_TIMEOUT_MS = 60_000;
/** Longer than the timeout, so that the queue's automatic retry of a timed-out request starts no second read. */
const CARD_READ_EXPIRY_MS = CARD_READ_TIMEOUT_MS + 15_000;

const cardStatusSchema = z.enum(["uploaded", "read", "needsReview", "confirmed", "failed"]);

/** One photo of a foursome's paper card. Its image's address is derived from the outing's id and its own. */
const cardPhotoSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  foursome: foursomeNumberSchema,
  /** The entries whose Player Card shows the photo. Empty until it is confirmed. */
  entryIds: z.array(idSchema),
  /** "uploaded" means that a read is in progress. */
  status: cardStatusSchema,
  /** The error code of a failed read. */
  failureCode: z.string().nullable(),
  /** A `CardReading`. It is stored as JSON so that only Review pays for parsing it. */
  readJson: z.string().nullable(),
  uploadedAt: timestampSchema,
  /** When `status` was last set. */
  updatedAt: timestampSchema,
});
export type CardPhoto = z.infer<typeof cardPhotoSchema>;

export function getCardCollection(outingId: string): CollectionDefinition<CardPhoto> {
  return { path: `outings/${outingId}/cards`, schema: cardPhotoSchema };
}

/** False for an "uploaded" card whose function crashed or timed out before it recorded a result. */
export function isReadInProgress({ status, updatedAt }: CardPhoto, now: number): boolean {
  return status === "uploaded" && now - updatedAt < CARD_READ_EXPIRY_MS;
}
