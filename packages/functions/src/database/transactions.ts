import { Mutex } from "async-mutex";
import { getFirestore, type Transaction } from "firebase-admin/firestore";

const mutexByKey = new Map<string, Mutex>();

/** Runs `task` after every earlier task with the same `lockKey` in this instance has ended. */
async function runExclusively<Result>(lockKey: string, task: () => Promise<Result>): Promise<Result> {
  const mutex = mutexByKey.get(lockKey) ?? new Mutex();
  mutexByKey.set(lockKey, mutex);
  try {
    return await mutex.runExclusive(task);
  } finally {
    if (!mutex.isLocked()) mutexByKey.delete(lockKey);
  }
}

/**
 * Runs a transaction under the mutex for `lockKey`, usually the path of the most contended document. The transaction
 * provides correctness; the mutex stops simultaneous requests from exhausting their retries on each other.
 *
 * `update` must await each read before the next. After an abort a parallel read can fail with INVALID_ARGUMENT, which
 * the SDK does not retry.
 */
export function runTransaction<Result>(
  lockKey: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runExclusively(lockKey, () => getFirestore().runTransaction(update));
}
