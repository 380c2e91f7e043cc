import type { CardKey } from "@turncard/lib/callables/cards";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { type CardPhoto, getCardCollection } from "@turncard/lib/schema/cardPhoto";
import { type Entry, getEntryCollection } from "@turncard/lib/schema/entry";
import { getCardMediaKey } from "@turncard/lib/schema/media";
import type { Outing } from "@turncard/lib/schema/outing";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { readGroup, requireMember } from "../access/roles";
import { findDocument, openCollection, readDocument, readDocuments } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { getMediaReference, retainImage } from "../media/mediaDocuments";

export function getCardReference({ outingId, cardId }: CardKey): DocumentReference<CardPhoto> {
  return openCollection(getCardCollection(outingId)).doc(cardId);
}

/** Runs `update` with the stored card, which is undefined until its first read or confirmation. */
export function runCardTransaction<Result>(
  key: CardKey,
  update: (transaction: Transaction, card: CardPhoto | undefined) => Promise<Result>,
): Promise<Result> {
  const reference = getCardReference(key);
  return runTransaction(reference.path, async (transaction) =>
    update(transaction, await findDocument(reference, transaction)),
  );
}

/** Returns an unsaved card for a photo. Refuses the request unless `userId` uploaded that photo. */
export async function createCard(request: CardKey & { foursome: number }, userId: string): Promise<CardPhoto> {
  const { ownerId } = await readDocument(getMediaReference(getCardMediaKey(request)));
  if (ownerId !== userId) throw new RequestError("notAllowed", `user ${userId} did not upload card ${request.cardId}`);
  const now = Date.now();
  return {
    id: request.cardId,
    ownerId,
    foursome: request.foursome,
    entryIds: [],
    status: "uploaded",
    failureCode: null,
    readJson: null,
    uploadedAt: now,
    updatedAt: now,
  };
}

/** Writes `card` and cancels the expiry of its photo. */
export function writeCard(transaction: Transaction, key: CardKey, card: CardPhoto): void {
  transaction.set(getCardReference(key), card);
  retainImage(transaction, getCardMediaKey(key));
}

/** Refuses the request unless `userId` plays in `foursome` or is a captain. */
export async function requireScorer(outing: Outing, foursome: number, userId: string): Promise<void> {
  const group = await readGroup(outing.groupId);
  requireMember(group, userId);
  if (outing.foursomeByUserId[userId] !== foursome && !group.captainIds.includes(userId)) {
    throw new RequestError("notInFoursome", `user ${userId} cannot score foursome ${foursome} of outing ${outing.id}`);
  }
}

/** A card's photographer keeps access after moving to another foursome. */
export async function requireCardEditor(outing: Outing, card: CardPhoto, userId: string): Promise<void> {
  if (card.ownerId !== userId) await requireScorer(outing, card.foursome, userId);
}

export function readFoursomeEntries(outingId: string, foursome: number): Promise<Entry[]> {
  return readDocuments(openCollection(getEntryCollection(outingId)).where("foursome", "==", foursome));
}
