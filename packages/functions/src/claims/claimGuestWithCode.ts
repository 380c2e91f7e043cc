import { RequestError } from "@turncard/lib/errors/RequestError";
import type { User } from "@turncard/lib/schema/user";
import { readDocument } from "../database/documents";
import { getMemberReference } from "../groups/groupDocuments";
import { readClaimant } from "./claimCandidates";
import { requestClaim } from "./claimGuest";

interface CodeClaim {
  user: User;
  groupId: string;
  memberId: string;
}

/**
 * Claims a guest's earlier rounds, or asks a captain to approve that, for a user who entered one of the group's codes.
 * The caller has matched the user's sign-up name. A refusal is ignored, because joining never depends on the claim.
 */
export async function claimGuestWithCode({ user, groupId, memberId }: CodeClaim): Promise<void> {
  const [claimant, guest] = await Promise.all([
    readClaimant(user),
    readDocument(getMemberReference(groupId, memberId)),
  ]);
  try {
    await requestClaim({ ...claimant, accessibleGroupIds: [groupId] }, guest);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
  }
}
