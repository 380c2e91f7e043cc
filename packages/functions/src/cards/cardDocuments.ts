import { RequestError } from "@turncard/lib/errors/RequestError";
import { type CardPhoto, getCardCollection } from "@turncard/lib/schema/cardPhoto";
import type { Outing } from "@turncard/lib/schema/outing";
import type { DocumentReference } from "firebase-admin/firestore";
import { readGroup, requireMember } from "../access/roles";
import { openCollection } from "../database/documents";

export function getCardReference({
  outingId,
  cardId,
}: {
  outingId: string;
  cardId: string;
}): DocumentReference<CardPhoto> {
  return openCollection(getCardCollection(outingId)).doc(cardId);
}

export function createUploadedCard(fields: Pick<CardPhoto, "id" | "ownerId" | "foursome">): CardPhoto {
  const now = Date.now();
  return {
    ...fields,
    entryIds: [],
    status: "uploaded",
    failureCode: null,
    readJson: null,
    uploadedAt: now,
    updatedAt: now,
  };
}

/** Refuses the request unless `userId` plays in `foursome` or is a captain. */
export async function requireScorer(outing: Outing, foursome: number, userId: string): Promise<void> {
  const group = await readGroup(outing.groupId);
  requireMember(group, userId);
  if (outing.foursomeByUserId[userId] !== foursome && !group.captainIds.includes(userId)) {
    throw new RequestError("notInFoursome", `user ${userId} cannot score foursome ${foursome} of outing ${outing.id}`);
  }
}
