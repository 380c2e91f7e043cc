import {
  CLAIM_ACTIVITY_COLLECTION,
  type Claim,
  type ClaimActivity,
  type ClaimKey,
  claimSchema,
  getClaimCollection,
  getClaimId,
} from "@turncard/lib/schema/claim";
import { type GuestEmail, getGuestEmailCollection, guestEmailSchema } from "@turncard/lib/schema/group";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { openCollection, openCollectionGroup, readDocuments } from "../database/documents";

export function getClaimReference(key: ClaimKey): DocumentReference<Claim> {
  return openCollection(getClaimCollection(key.groupId)).doc(getClaimId(key));
}

/** Returns the group's claims on one guest or by one user. */
export function readGroupClaims(
  transaction: Transaction,
  groupId: string,
  [field, id]: [field: "guestId" | "userId", id: string],
): Promise<Claim[]> {
  return readDocuments(openCollection(getClaimCollection(groupId)).where(field, "==", id), transaction);
}

export function readUserClaims(userId: string): Promise<Claim[]> {
  return readDocuments(openCollectionGroup("claims", claimSchema).where("userId", "==", userId));
}

export function getClaimActivityReference(userId: string): DocumentReference<ClaimActivity> {
  return openCollection(CLAIM_ACTIVITY_COLLECTION).doc(userId);
}

/** Call it last, so that the offers which the user's phones reload are final. */
export async function markClaimsUpdated(userId: string): Promise<void> {
  await getClaimActivityReference(userId).update({ claimsUpdatedAt: Date.now() });
}

export function getGuestEmailReference(groupId: string, guestId: string): DocumentReference<GuestEmail> {
  return openCollection(getGuestEmailCollection(groupId)).doc(guestId);
}

/** Returns the guests, in every group, for whom a captain entered `email`. */
export function readGuestEmails(email: string): Promise<GuestEmail[]> {
  return readDocuments(openCollectionGroup("guestEmails", guestEmailSchema).where("email", "==", email));
}
