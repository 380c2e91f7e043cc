import { type ErrorCode, toErrorCode } from "@turncard/lib/errors/errorMessages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { z } from "zod";

const firebaseErrorSchema = z.object({ code: z.string(), details: z.object({ code: z.string() }).optional() });

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  "permission-denied": "notAllowed",
  unavailable: "unreachable",
  "deadline-exceeded": "unreachable",
  "auth/network-request-failed": "unreachable",
  // The Functions SDK reports a network failure as "internal".
  "functions/internal": "unreachable",
  "functions/unavailable": "unreachable",
  "functions/deadline-exceeded": "unreachable",
};

/** Converts an error from any Firebase SDK to a `RequestError`. */
export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  const code = firebaseError && (firebaseError.details?.code ?? ERROR_CODE_BY_FIREBASE_CODE[firebaseError.code]);
  return new RequestError(toErrorCode(code), String(error), { cause: error });
}
