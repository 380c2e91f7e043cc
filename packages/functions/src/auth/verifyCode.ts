import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import { getAuth } from "firebase-admin/auth";
import { findDocument } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { findOrCreateUser } from "./findOrCreateUser";
import { getSignInCodeReference, hashSignInCode } from "./signInCodes";

/** Consumes the code for `email` and returns a custom token for its account, which is created on first use. */
export async function verifyCode(email: string, code: string): Promise<string> {
  const reference = getSignInCodeReference(email);
  // A mismatch is returned from the transaction, because throwing would roll back the attempt count.
  const outcome = await runTransaction(reference.path, async (transaction) => {
    const signInCode = await findDocument(reference, transaction);
    if (!signInCode || signInCode.expiresAt.toMillis() < Date.now()) {
      throw new RequestError("codeExpired", "no unexpired sign-in code exists for the email");
    }
    if (signInCode.failedAttemptCount >= LIMITS.signInCodeAttempts) {
      throw new RequestError("codeLocked", `sign-in code is locked after ${signInCode.failedAttemptCount} attempts`);
    }
    if (hashSignInCode(code, signInCode.salt) !== signInCode.codeHash) {
      const failedAttemptCount = signInCode.failedAttemptCount + 1;
      transaction.update(reference, { failedAttemptCount });
      const errorCode = failedAttemptCount < LIMITS.signInCodeAttempts ? "codeMismatch" : "codeLocked";
      return new RequestError(errorCode, `sign-in code mismatch on attempt ${failedAttemptCount}`);
    }
    const { firstName, lastName } = signInCode;
    const user = await findOrCreateUser(transaction, { email, firstName, lastName });
    transaction.delete(reference);
    return user;
  });
  if (outcome instanceof RequestError) throw outcome;
  return getAuth().createCustomToken(outcome.id);
}
