import type { DocumentReference, Timestamp } from "firebase-admin/firestore";
import { z } from "zod";
import { hashText } from "../access/hashText";
import { openCollection } from "../database/documents";

const signInCodeSchema = z.object({
  id: z.string(),
  codeHash: z.string(),
  salt: z.string(),
  failedAttemptCount: z.int(),
  /** Used only if verification creates the account. */
  firstName: z.string(),
  lastName: z.string(),
  /** Also the TTL field. TTL deletion can lag by a day, so `verifyCode` checks it too. */
  expiresAt: z.custom<Timestamp>(),
});
export type SignInCode = z.infer<typeof signInCodeSchema>;

export function getSignInCodeReference(email: string): DocumentReference<SignInCode> {
  return openCollection({ path: "signInCodes", schema: signInCodeSchema }).doc(hashText(email));
}

export function hashSignInCode(code: string, salt: string): string {
  return hashText(`${salt}:${code}`);
}
