import { randomInt } from "node:crypto";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from "@turncard/lib/join/joinCode";
import { LIMITS } from "@turncard/lib/limits";
import { type EventScope, eventScopeSchema } from "@turncard/lib/schema/eventScope";
import { idSchema } from "@turncard/lib/schema/primitives";
import type { User } from "@turncard/lib/schema/user";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { checkRateLimits, HOUR_MS, type RateLimit } from "../access/rateLimits";
import { readEvent } from "../access/readEvent";
import { requireNotRemoved } from "../access/removals";
import { findDocument, openCollection } from "../database/documents";
import { runTransaction } from "../database/transactions";

/** The id is the code. */
const joinCodeRecordSchema = z.object({ id: z.string(), kind: eventScopeSchema.shape.kind, targetId: idSchema });
type JoinCodeRecord = z.infer<typeof joinCodeRecordSchema>;

const WRONG_CODE_LIMITS: RateLimit[] = [
  { maxCount: LIMITS.wrongJoinCodesPerHour, windowMs: HOUR_MS, errorCode: "wrongCodeLimit" },
];

export function getJoinCodeReference(code: string): DocumentReference<JoinCodeRecord> {
  return openCollection({ path: "joinCodes", schema: joinCodeRecordSchema }).doc(code);
}

/** Returns an unused code. It only reads, so the caller creates the record later in `transaction`. */
export async function generateJoinCode(transaction: Transaction): Promise<string> {
  const pickCharacter = (): string => JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
  const code = Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join("");
  const existingRecord = await findDocument(getJoinCodeReference(code), transaction);
  return existingRecord ? generateJoinCode(transaction) : code;
}

/** An unknown code counts against the user's limit; past it, every code is refused. */
async function readJoinCode(code: string, userId: string): Promise<JoinCodeRecord> {
  const limitKey = `wrongJoinCode:${userId}`;
  const record = await runTransaction(limitKey, async (transaction) => {
    const countWrongCode = await checkRateLimits(transaction, limitKey, WRONG_CODE_LIMITS);
    const storedRecord = await findDocument(getJoinCodeReference(code), transaction);
    if (!storedRecord) countWrongCode();
    return storedRecord;
  });
  if (!record) throw new RequestError("unknownCode", `join code ${code} does not exist`);
  return record;
}

/** Returns the outing or trip that `code` opens for `user`. Every request that carries a code goes through this function. */
export async function resolveJoinCode(code: string, user: User): Promise<EventScope> {
  const { kind, targetId } = await readJoinCode(code, user.id);
  const scope = { kind, id: targetId };
  await requireNotRemoved((await readEvent(scope)).groupId, user);
  return scope;
}
