import type { ErrorCode } from "@turncard/lib/errors/errorMessages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { findDocument, openCollection } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { hashText } from "./hashText";

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

const RATE_LIMIT_COLLECTION = {
  path: "rateLimits",
  schema: z.object({ id: z.string(), eventTimes: z.array(z.number()), deleteAt: z.custom<Timestamp>() }),
};

/** A sliding window. */
export interface RateLimit {
  maxCount: number;
  windowMs: number;
  errorCode: ErrorCode;
}

/** Refuses the request when `key` has reached one of `limits`; otherwise returns a function that counts one event. */
export async function checkRateLimits(
  transaction: Transaction,
  key: string,
  limits: readonly RateLimit[],
): Promise<() => void> {
  const reference = openCollection(RATE_LIMIT_COLLECTION).doc(hashText(key));
  const now = Date.now();
  const storedTimes = (await findDocument(reference, transaction))?.eventTimes ?? [];
  const getTimesWithin = (windowMs: number): number[] => storedTimes.filter((time) => time > now - windowMs);

  for (const { maxCount, windowMs, errorCode } of limits) {
    if (getTimesWithin(windowMs).length >= maxCount) {
      throw new RequestError(errorCode, `rate limit of ${maxCount} in ${windowMs} ms reached`);
    }
  }

  const longestWindowMs = Math.max(...limits.map((limit) => limit.windowMs));
  return () => {
    transaction.set(reference, {
      id: reference.id,
      eventTimes: [...getTimesWithin(longestWindowMs), now],
      deleteAt: Timestamp.fromMillis(now + longestWindowMs),
    });
  };
}

/** Counts one event for `key`, or refuses the request when it has reached one of `limits`. */
export function consumeRateLimits(key: string, limits: readonly RateLimit[]): Promise<void> {
  return runTransaction(key, async (transaction) => {
    const countEvent = await checkRateLimits(transaction, key, limits);
    countEvent();
  });
}
