import { idSchema } from "@turncard/lib/schema/primitives";
import type { CollectionReference } from "firebase-admin/firestore";
import { z } from "zod";
import { openCollection, readDocuments } from "../database/documents";

/** What a guest is to one user. The id is the guest's member id. No client can read it. */
const knownGuestSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  /**
   * "namesake": the user dismissed the offer. "formerMember": it was the user's member until they left the group.
   * "dismissedFormerMember": both, so it is not offered but still loses its name when the account is deleted.
   */
  relation: z.enum(["namesake", "formerMember", "dismissedFormerMember"]),
});
export type KnownGuest = z.infer<typeof knownGuestSchema>;

export function openKnownGuests(userId: string): CollectionReference<KnownGuest> {
  return openCollection({ path: `users/${userId}/knownGuests`, schema: knownGuestSchema });
}

export function readFormerMembers(userId: string): Promise<KnownGuest[]> {
  return readDocuments(openKnownGuests(userId).where("relation", "in", ["formerMember", "dismissedFormerMember"]));
}
