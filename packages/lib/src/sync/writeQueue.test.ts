import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createMemoryStorage } from "../testing/createMemoryStorage";
import {
  type NewWrite,
  RETRY_DELAY_MS,
  SENT_RETENTION_MS,
  type SendResult,
  WriteQueue,
  type WriteQueueOptions,
} from "./writeQueue";

const SENT: SendResult = { outcome: "sent" };
const REJECTED: SendResult = { outcome: "rejected", code: "outingFinished" };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createQueue(overrides: Partial<WriteQueueOptions> = {}): WriteQueue {
  return new WriteQueue({
    storage: createMemoryStorage(),
    storageKey: "queue",
    isOnline: () => true,
    sendBatch: async () => SENT,
    reportError: vi.fn(),
    ...overrides,
  });
}

function buildWrite(key: string, payload = 4): NewWrite {
  return { key, batchKey: key, kind: "score", scopeId: "outing", description: "", payload };
}

function listWrites(queue: WriteQueue): string[] {
  return queue.store.getState().writes.map(({ key, payload, state }) => `${key}=${payload} ${state}`);
}

async function sendWrites(queue: WriteQueue, ...writes: NewWrite[]): Promise<void> {
  await queue.enqueueWrites(writes);
  await vi.advanceTimersByTimeAsync(0);
}

test("keeps a write pending while offline", async () => {
  const queue = createQueue({ isOnline: () => false });

  await sendWrites(queue, buildWrite("a"));

  expect(listWrites(queue)).toEqual(["a=4 pending"]);
});

test("opens a stored queue of format version 1", async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    "queue",
    '{"version":1,"writes":[{"key":"a","batchKey":"a","kind":"score","scopeId":"outing","description":"","payload":4,"state":"pending","rejectionCode":null}]}',
  );
  const queue = createQueue({ storage });

  await queue.flushWrites();

  expect(listWrites(queue)).toEqual(["a=4 sent"]);
});

test("does not overwrite a stored queue that it cannot read", async () => {
  const storage = createMemoryStorage();
  await storage.setItem("queue", '{"version":2}');

  await Promise.allSettled([createQueue({ storage }).enqueueWrites([buildWrite("a")])]);

  expect(await storage.getItem("queue")).toBe('{"version":2}');
});

test("reports a storage failure to the caller", async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error("disk full")) };

  await expect(createQueue({ storage }).enqueueWrites([buildWrite("a")])).rejects.toMatchObject({
    code: "storageFailed",
  });
});

test("replaces an earlier write with the same key", async () => {
  const queue = createQueue({ isOnline: () => false });

  await sendWrites(queue, buildWrite("a", 4));
  await sendWrites(queue, buildWrite("a", 5));

  expect(listWrites(queue)).toEqual(["a=5 pending"]);
});

test("sends a correction that was saved while its predecessor was in flight", async () => {
  const sentPayloads: unknown[] = [];
  const queue = createQueue({
    async sendBatch([write]) {
      sentPayloads.push(write.payload);
      if (write.payload === 4) await queue.enqueueWrites([buildWrite("a", 5)]);
      return SENT;
    },
  });

  await sendWrites(queue, buildWrite("a", 4));

  expect(sentPayloads).toEqual([4, 5]);
});

test("retries a deferred write", async () => {
  const queue = createQueue({
    sendBatch: vi.fn().mockResolvedValueOnce({ outcome: "deferred" }).mockResolvedValue(SENT),
  });
  await sendWrites(queue, buildWrite("a"));

  await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listWrites(queue)).toEqual(["a=4 sent"]);
});

test("a rejected write does not block the others", async () => {
  const queue = createQueue({ sendBatch: async ([write]) => (write.key === "a" ? REJECTED : SENT) });

  await sendWrites(queue, buildWrite("a"), buildWrite("b"));

  expect(listWrites(queue)).toEqual(["a=4 rejected", "b=4 sent"]);
});

test("a rejected write does not block the others in its batch", async () => {
  const queue = createQueue({ sendBatch: async (batch) => (batch.some(({ key }) => key === "b") ? REJECTED : SENT) });

  await sendWrites(queue, ...["a", "b", "c"].map((key) => ({ ...buildWrite(key), batchKey: "outing" })));

  expect(listWrites(queue)).toEqual(["a=4 sent", "b=4 rejected", "c=4 sent"]);
});

test("a deferred write is retried while another batch is still in flight", async () => {
  const sendBatch = vi
    .fn()
    .mockReturnValueOnce(new Promise(vi.fn()))
    .mockResolvedValueOnce({ outcome: "deferred" })
    .mockResolvedValue(SENT);
  const queue = createQueue({ sendBatch });
  await sendWrites(queue, buildWrite("upload"), buildWrite("a"));

  await vi.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listWrites(queue)).toEqual(["upload=4 pending", "a=4 sent"]);
});

test("sends a rejected write again on request", async () => {
  const queue = createQueue({ sendBatch: vi.fn().mockResolvedValueOnce(REJECTED).mockResolvedValue(SENT) });
  await sendWrites(queue, buildWrite("a"));

  await queue.retryWrites(["a"]);

  expect(listWrites(queue)).toEqual(["a=4 sent"]);
});

test("removes a sent write after the retention time", async () => {
  const queue = createQueue();
  await sendWrites(queue, buildWrite("a"));

  await vi.advanceTimersByTimeAsync(SENT_RETENTION_MS);

  expect(listWrites(queue)).toEqual([]);
});
