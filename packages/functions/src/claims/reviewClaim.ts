import { declineClaimCallable, linkGuestCallable } from "@turncard/lib/callables/claims";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument, readDocument } from "../database/documents";
import { runGroupTransaction } from "../groups/groupDocuments";
import { getClaimReference, markClaimsUpdated } from "./claimDocuments";
import { submitClaim } from "./submitClaim";

/** A captain can link only an account that is in the group or has asked for this guest. */
export const linkGuest = implementCallable(linkGuestCallable, async (key, context) => {
  const group = await readGroup(key.groupId);
  requireCaptain(group, context.userId);
  if (!group.userIds.includes(key.userId) && !(await findDocument(getClaimReference(key)))) {
    throw new RequestError("claimClosed", `user ${key.userId} is not in the group and has no claim on ${key.guestId}`);
  }
  await submitClaim(key, "granted");
  return null;
});

export const declineClaim = implementCallable(declineClaimCallable, async (key, context) => {
  await runGroupTransaction(key.groupId, async (transaction) => {
    requireCaptain(await readGroup(key.groupId, transaction), context.userId);
    const claim = await readDocument(getClaimReference(key), transaction);
    if (claim.status === "linked") throw new RequestError("claimClosed", `claim ${claim.id} is already linked`);
    transaction.update(getClaimReference(key), { status: "declined", updatedAt: Date.now() });
  });
  await markClaimsUpdated(key.userId);
  return null;
});
