import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { idSchema, timestampSchema } from "./primitives";
import { USER_COLLECTION } from "./user";

/** A user's claim to be one of a group's guests. Only the group's captains can read it. */
export const claimSchema = z.object({
  id: z.string(),
  groupId: idSchema,
  guestId: idSchema,
  guestName: z.string(),
  userId: idSchema,
  userName: z.string(),
  /** Lets a captain tell namesakes apart without learning the address. */
  maskedEmail: z.string(),
  status: z.enum(["pending", "linked", "declined", "undone"]),
  /** The guest's entries when the claim was made or linked. An undo returns exactly these. */
  entryIds: z.array(idSchema),
  updatedAt: timestampSchema,
});
export type Claim = z.infer<typeof claimSchema>;

export const claimKeySchema = claimSchema.pick({ groupId: true, guestId: true, userId: true });
export type ClaimKey = z.infer<typeof claimKeySchema>;

export function getClaimId({ guestId, userId }: ClaimKey): string {
  return `${guestId}_${userId}`;
}

export function getClaimCollection(groupId: string): CollectionDefinition<Claim> {
  return { path: `groups/${groupId}/claims`, schema: claimSchema };
}

/** The field of a user's document that tells their phones to reload claim offers, which have no listener. */
const claimActivitySchema = z.object({ id: idSchema, claimsUpdatedAt: timestampSchema.optional() });
export type ClaimActivity = z.infer<typeof claimActivitySchema>;

export const CLAIM_ACTIVITY_COLLECTION: CollectionDefinition<ClaimActivity> = {
  path: USER_COLLECTION.path,
  schema: claimActivitySchema,
};
