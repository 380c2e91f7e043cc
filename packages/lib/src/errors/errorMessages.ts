import { AUTH_ERRORS } from "./authErrors";
import { CARD_ERRORS } from "./cardErrors";
import { COMMON_ERRORS } from "./commonErrors";
import { COMPETITION_ERRORS } from "./competitionErrors";
import { GAME_ERRORS } from "./gameErrors";
import { GROUP_ERRORS } from "./groupErrors";
import { JOIN_ERRORS } from "./joinErrors";
import { MESSAGE_ERRORS } from "./messageErrors";
import { OUTING_ERRORS } from "./outingErrors";
import { SPONSOR_ERRORS } from "./sponsorErrors";

/** The text that users see for each error code. */
export const ERROR_MESSAGES = {
  ...COMMON_ERRORS,
  ...AUTH_ERRORS,
  ...JOIN_ERRORS,
  ...OUTING_ERRORS,
  ...GAME_ERRORS,
  ...CARD_ERRORS,
  ...MESSAGE_ERRORS,
  ...SPONSOR_ERRORS,
  ...GROUP_ERRORS,
  ...COMPETITION_ERRORS,
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** Returns `code` when this release knows it, otherwise "unexpected". */
export function toErrorCode(code: unknown): ErrorCode {
  return typeof code === "string" && Object.hasOwn(ERROR_MESSAGES, code) ? (code as ErrorCode) : "unexpected";
}

const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = ["offline", "unreachable", "unexpected", "signedOut"];

/** Returns whether repeating the same request later can succeed without any change by the user. */
export function isTransientError(code: ErrorCode): boolean {
  return TRANSIENT_ERROR_CODES.includes(code);
}
