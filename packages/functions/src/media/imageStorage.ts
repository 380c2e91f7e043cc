import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import { getMediaPath, type MediaKey } from "@turncard/lib/schema/media";
import { Timestamp } from "firebase-admin/firestore";
import { consumeRateLimits, HOUR_MS, type RateLimit } from "../access/rateLimits";
import { readEventAsParticipant } from "../access/readEvent";
import { readUser } from "../access/roles";
import { findDocument, readDocument } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { encodeImage } from "./encodeImage";
import { getMediaReference } from "./mediaDocuments";

const UPLOAD_LIMIT: RateLimit = { maxCount: LIMITS.uploadsPerHour, windowMs: HOUR_MS, errorCode: "tooManyUploads" };
/** Long enough for a logo in a draft of Create Outing, which only the phone refers to. */
const UNREFERENCED_IMAGE_TTL_MS = 30 * 24 * HOUR_MS;

/**
 * Stores `upload` under `key`, where it expires unless `retainImage` follows. A stored image never changes: its owner's
 * repeated upload succeeds and is ignored.
 */
export async function storeImage(key: MediaKey, upload: Buffer, userId: string): Promise<void> {
  const card = key.kind === "card" ? { outingId: key.outingId, cardId: key.id } : null;
  if (card) await readEventAsParticipant({ kind: "outing", id: card.outingId }, userId);
  else await readUser(userId);
  await consumeRateLimits(`upload:${userId}`, [UPLOAD_LIMIT]);
  const bytes = await encodeImage(upload, key.kind);

  const reference = getMediaReference(key);
  const deleteAt = Timestamp.fromMillis(Date.now() + UNREFERENCED_IMAGE_TTL_MS);
  await runTransaction(reference.path, async (transaction) => {
    const storedMedia = await findDocument(reference, transaction);
    if (storedMedia && storedMedia.ownerId !== userId) {
      throw new RequestError("notAllowed", `${getMediaPath(key)} is not owned by user ${userId}`);
    }
    if (!storedMedia) transaction.create(reference, { id: reference.id, ownerId: userId, card, bytes, deleteAt });
  });
}

export async function readImage(key: MediaKey): Promise<Buffer> {
  return (await readDocument(getMediaReference(key))).bytes;
}
