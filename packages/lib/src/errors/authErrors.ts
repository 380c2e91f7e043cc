import { LIMITS } from "../limits";

export const AUTH_ERRORS = {
  codeMismatch: "Code doesn't match",
  codeLocked: `Code doesn't match. That was the last of ${LIMITS.signInCodeAttempts} tries, so send a new code.`,
  codeExpired: "That code has expired. Send a new one.",
  hourlyCodeLimit: `We've sent this email ${LIMITS.signInCodesPerHour} codes in the last hour. Try again later.`,
  dailyCodeLimit: `We've sent this email ${LIMITS.signInCodesPerDay} codes today. Try again tomorrow.`,
  networkCodeLimit: "Too many codes were requested from this network. Switch to mobile data or try again later.",
  mailFailed: "We couldn't send the email. Check the address and try again.",
} as const;
