import { confirmCardCallable, discardCardCallable } from "@turncard/lib/callables/cards";
import { getCardMediaKey } from "@turncard/lib/schema/media";
import { intersection, union } from "es-toolkit";
import { type CallableImplementation, implementCallable } from "../callables/implementCallable";
import { findDocument } from "../database/documents";
import { getMediaReference } from "../media/mediaDocuments";
import { readOuting } from "../outings/outingDocuments";
import {
  createCard,
  getCardReference,
  readFoursomeEntries,
  requireCardEditor,
  requireScorer,
  runCardTransaction,
  writeCard,
} from "./cardDocuments";

// A finished outing is accepted: the scores can sync before Finish and this request after it.
const confirmCard = implementCallable(confirmCardCallable, async (request, { userId }) => {
  const { outingId, foursome, entryIds } = request;
  const outing = await readOuting(outingId);
  await requireScorer(outing, foursome, userId);
  const foursomeEntryIds = (await readFoursomeEntries(outingId, foursome)).map((entry) => entry.id);

  await runCardTransaction(request, async (transaction, storedCard) => {
    const card = storedCard ?? (await createCard(request, userId));
    await requireCardEditor(outing, card, userId);
    writeCard(transaction, request, {
      ...card,
      foursome,
      entryIds: union(card.entryIds, intersection(entryIds, foursomeEntryIds)),
      status: "confirmed",
      failureCode: null,
      updatedAt: Date.now(),
    });
  });
  return null;
});

const discardCard = implementCallable(discardCardCallable, async (key, { userId }) => {
  const outing = await readOuting(key.outingId);
  const photoReference = getMediaReference(getCardMediaKey(key));

  await runCardTransaction(key, async (transaction, card) => {
    if (card) {
      await requireCardEditor(outing, card, userId);
      if (card.status !== "confirmed") transaction.delete(photoReference).delete(getCardReference(key));
      return;
    }
    const photo = await findDocument(photoReference, transaction);
    if (photo?.ownerId === userId) transaction.delete(photoReference);
  });
  return null;
});

export const CARD_CALLABLES: CallableImplementation[] = [confirmCard, discardCard];
