import { claimGuestCallable } from "@turncard/lib/callables/claims";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Claim } from "@turncard/lib/schema/claim";
import type { Member } from "@turncard/lib/schema/group";
import { readUser } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { readDocument } from "../database/documents";
import { getMemberReference } from "../groups/groupDocuments";
import { type Claimant, checkApprovalRequired, isVerifiedGuest, readClaimant } from "./claimCandidates";
import { submitClaim } from "./submitClaim";

/** Links `guest` at once when the claimant's evidence allows it, and otherwise asks the group's captains. */
export async function requestClaim(claimant: Claimant, guest: Member): Promise<Claim> {
  const approval = (await checkApprovalRequired(claimant, guest)) ? "required" : "notRequired";
  return submitClaim({ groupId: guest.groupId, guestId: guest.id, userId: claimant.user.id }, approval);
}

export const claimGuest = implementCallable(claimGuestCallable, async ({ groupId, guestId }, { userId }) => {
  const [user, guest] = await Promise.all([readUser(userId), readDocument(getMemberReference(groupId, guestId))]);
  const claimant = await readClaimant(user);
  const isMatch = guest.nameKey === user.signUpNameKey || isVerifiedGuest(claimant, guest);
  const isOffered = isMatch && !claimant.hiddenGuestIds.includes(guestId);
  if (!isOffered && guest.userId !== userId) {
    throw new RequestError("claimNotOffered", `guest ${guestId} is not offered to user ${userId}`);
  }
  return requestClaim(claimant, guest);
});
