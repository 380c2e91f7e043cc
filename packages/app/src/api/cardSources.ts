import type { CardKey } from "@turncard/lib/callables/cards";
import { type CardPhoto, getCardCollection } from "@turncard/lib/schema/cardPhoto";
import { createOptionalDocumentSource, createQuerySource, type LiveSource } from "./liveSource";

// A card's document holds its whole reading, so no screen listens to every card of an outing.

const UNCONFIRMED_STATUSES: CardPhoto["status"][] = ["uploaded", "read", "needsReview", "failed"];

export function getCardSource({ outingId, cardId }: CardKey): LiveSource<CardPhoto | null> {
  return createOptionalDocumentSource(getCardCollection(outingId), cardId);
}

export function getEntryCardsSource(outingId: string, entryId: string): LiveSource<CardPhoto[]> {
  return createQuerySource(getCardCollection(outingId), { filters: [["entryIds", "array-contains", entryId]] });
}

export function getUnconfirmedCardsSource(outingId: string): LiveSource<CardPhoto[]> {
  return createQuerySource(getCardCollection(outingId), { filters: [["status", "in", UNCONFIRMED_STATUSES]] });
}

export function getOwnUnconfirmedCardsSource(outingId: string, ownerId: string): LiveSource<CardPhoto[]> {
  return createQuerySource(getCardCollection(outingId), {
    filters: [
      ["ownerId", "==", ownerId],
      ["status", "in", UNCONFIRMED_STATUSES],
    ],
  });
}
