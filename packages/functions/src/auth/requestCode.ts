import { randomInt, randomUUID } from "node:crypto";
import { SIGN_IN_CODE_LENGTH, type SignUp } from "@turncard/lib/callables/auth";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { consumeRateLimits, DAY_MS, HOUR_MS, type RateLimit } from "../access/rateLimits";
import { buildCodeMail } from "./codeMail";
import type { Mailer } from "./mailer";
import { getSignInCodeReference, hashSignInCode } from "./signInCodes";

const EMAIL_LIMITS: RateLimit[] = [
  { maxCount: LIMITS.signInCodesPerDay, windowMs: DAY_MS, errorCode: "dailyCodeLimit" },
  { maxCount: LIMITS.signInCodesPerHour, windowMs: HOUR_MS, errorCode: "hourlyCodeLimit" },
];
const ADDRESS_LIMITS: RateLimit[] = [
  { maxCount: LIMITS.signInCodesPerAddressPerHour, windowMs: HOUR_MS, errorCode: "networkCodeLimit" },
];

/** Mails a new code that replaces any earlier one. It reads no account, so it cannot reveal or change one. */
export async function requestCode(
  { email, firstName, lastName }: SignUp,
  clientAddress: string,
  mailer: Mailer,
): Promise<void> {
  await consumeRateLimits(`signInAddress:${clientAddress}`, ADDRESS_LIMITS);
  await consumeRateLimits(`signInEmail:${email}`, EMAIL_LIMITS);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const salt = randomUUID();
  const reference = getSignInCodeReference(email);
  await reference.set({
    id: reference.id,
    codeHash: hashSignInCode(code, salt),
    salt,
    failedAttemptCount: 0,
    firstName,
    lastName,
    expiresAt: Timestamp.fromMillis(Date.now() + LIMITS.signInCodeMinutes * 60_000),
  });

  try {
    await mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    logger.error("SMTP delivery of a sign-in code failed", error);
    throw new RequestError("mailFailed", "SMTP delivery failed", { cause: error });
  }
}
