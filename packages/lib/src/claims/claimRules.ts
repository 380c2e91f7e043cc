import type { Claim } from "../schema/claim";

export interface ClaimEvidence {
  /** The user has the email that a captain entered for the guest, or was this member before leaving the group. */
  isIdentityVerified: boolean;
  /** The user is in the guest's group or entered one of its codes. */
  hasGroupAccess: boolean;
  /** Another guest of the group has the same name. */
  hasNamesake: boolean;
  isOwedMoney: boolean;
}

export function isApprovalRequired(evidence: ClaimEvidence): boolean {
  if (evidence.isIdentityVerified) return false;
  return !evidence.hasGroupAccess || evidence.hasNamesake || evidence.isOwedMoney;
}

/** A claim that a captain declined or undid cannot be repeated; only a captain can link that guest and user. */
export function isClaimRefused(claim: Pick<Claim, "status"> | undefined): boolean {
  return claim?.status === "declined" || claim?.status === "undone";
}

/** Returns "le•••@example.com" for "lena.park@example.com". At most half of the local part is kept. */
export function maskEmail(email: string): string {
  const separatorIndex = email.lastIndexOf("@");
  return `${email.slice(0, Math.min(2, Math.floor(separatorIndex / 2)))}•••${email.slice(separatorIndex)}`;
}
