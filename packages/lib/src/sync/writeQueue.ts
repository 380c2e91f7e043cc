import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { RequestError } from "../errors/RequestError";

export const RETRY_DELAY_MS = 5000;
/** How long a sent write stays in the store, so that screens show it until their listener delivers it. */
export const SENT_RETENTION_MS = 10_000;

const queuedWriteSchema = z.object({
  /** Identifies the value being written. A later write with an equal key replaces this one. */
  key: z.string(),
  /** Writes with an equal `batchKey` are sent together, in order. Different batches are independent. */
  batchKey: z.string(),
  kind: z.string(),
  /** The outing, trip or user that the write belongs to. */
  scopeId: z.string(),
  /** Shown to the user, such as "Sam Whitlock · Hole 4 · 5". */
  description: z.string(),
  payload: z.unknown(),
  state: z.enum(["pending", "sent", "rejected"]),
  rejectionCode: z.string().nullable(),
});

const storedQueueSchema = z.object({ version: z.literal(1), writes: z.array(queuedWriteSchema) });

export type QueuedWrite<Payload = unknown> = Omit<z.infer<typeof queuedWriteSchema>, "payload"> & { payload: Payload };
export type NewWrite = Omit<QueuedWrite, "state" | "rejectionCode">;
export type WriteBatch = readonly [QueuedWrite, ...QueuedWrite[]];

/** `deferred` keeps the batch pending and retries it; `rejected` keeps it until the user retries or discards it. */
export type SendResult = { outcome: "sent" } | { outcome: "deferred" } | { outcome: "rejected"; code: string };

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface WriteQueueOptions {
  storage: KeyValueStorage;
  storageKey: string;
  isOnline(): boolean;
  sendBatch(batch: WriteBatch): Promise<SendResult>;
  reportError(error: unknown): void;
}

/** A durable queue of writes. Each stays in storage until it is sent or the user discards it. */
export class WriteQueue {
  readonly store: StoreApi<{ writes: readonly QueuedWrite[] }> = createStore(() => ({ writes: [] }));
  private readonly options: WriteQueueOptions;
  private readonly loaded: Promise<void>;
  private readonly sendsByBatchKey = new Map<string, Promise<void>>();
  private readonly sentAtByWrite = new WeakMap<QueuedWrite, number>();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(options: WriteQueueOptions) {
    this.options = options;
    // A failed load makes every later operation fail, so that unread writes are never overwritten.
    this.loaded = this.loadWrites();
    this.loaded.catch(options.reportError);
  }

  /** Resolves once `newWrites` are in storage. They appear in `store` first and are sent in the background. */
  async enqueueWrites(newWrites: readonly NewWrite[]): Promise<void> {
    const keys = new Set(newWrites.map((write) => write.key));
    try {
      await this.updateWrites((writes) => [
        ...writes.filter((write) => !keys.has(write.key)),
        ...newWrites.map((write): QueuedWrite => ({ ...write, state: "pending", rejectionCode: null })),
      ]);
    } catch (error) {
      throw new RequestError("storageFailed", `writing ${this.options.storageKey} failed`, { cause: error });
    } finally {
      this.startFlush();
    }
  }

  /** Resolves once every pending batch has been attempted. */
  async flushWrites(): Promise<void> {
    await this.loaded;
    if (this.isClosed || !this.options.isOnline()) return;
    const batchKeys = new Set(this.getPendingWrites().map((write) => write.batchKey));
    // Scheduled first, so that a slow batch, such as a photo upload, does not delay another batch's retry.
    this.scheduleFlush();
    await Promise.all([...batchKeys].map((batchKey) => this.sendExclusively(batchKey)));
    await this.removeExpiredWrites();
  }

  /** Starts `flushWrites` without waiting for it. */
  startFlush(): void {
    this.flushWrites().catch(this.options.reportError);
  }

  async retryWrites(keys: readonly string[]): Promise<void> {
    await this.updateWrites((writes) =>
      writes.map((write) =>
        write.state === "rejected" && keys.includes(write.key)
          ? { ...write, state: "pending", rejectionCode: null }
          : write,
      ),
    );
    await this.flushWrites();
  }

  discardWrites(keys: readonly string[]): Promise<void> {
    return this.updateWrites((writes) => writes.filter((write) => !keys.includes(write.key)));
  }

  /** Stops sending. Stored writes remain for the next queue with the same `storageKey`. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.flushTimer);
  }

  private async loadWrites(): Promise<void> {
    const json = await this.options.storage.getItem(this.options.storageKey);
    if (json !== null) this.store.setState({ writes: storedQueueSchema.parse(JSON.parse(json)).writes });
  }

  private async updateWrites(update: (writes: readonly QueuedWrite[]) => QueuedWrite[]): Promise<void> {
    await this.loaded;
    const writes = update(this.store.getState().writes);
    this.store.setState({ writes });
    await this.options.storage.setItem(this.options.storageKey, JSON.stringify({ version: 1, writes }));
  }

  private getPendingWrites(): QueuedWrite[] {
    return this.store.getState().writes.filter((write) => write.state === "pending");
  }

  private sendExclusively(batchKey: string): Promise<void> {
    const send =
      this.sendsByBatchKey.get(batchKey) ??
      this.drainBatch(batchKey).finally(() => this.sendsByBatchKey.delete(batchKey));
    this.sendsByBatchKey.set(batchKey, send);
    return send;
  }

  /** Sends the batch's pending writes, including those enqueued meanwhile, until none remain or a send is deferred. */
  private async drainBatch(batchKey: string): Promise<void> {
    while (!this.isClosed) {
      const [firstWrite, ...otherWrites] = this.getPendingWrites().filter((write) => write.batchKey === batchKey);
      if (!firstWrite) return;
      const isSettled = await this.settleBatch([firstWrite, ...otherWrites]);
      if (!isSettled) return;
    }
  }

  /**
   * Sends `batch` and records the outcome; returns false when a write stays pending. The writes of a rejected batch are
   * sent again one at a time, so that only those that the server refuses are rejected.
   */
  private async settleBatch(batch: WriteBatch): Promise<boolean> {
    const result = await this.options.sendBatch(batch);
    if (result.outcome === "deferred" || this.isClosed) return false;
    if (result.outcome === "rejected" && batch.length > 1) {
      for (const write of batch) {
        if (this.getPendingWrites().includes(write) && !(await this.settleBatch([write]))) return false;
      }
      return true;
    }

    const rejectionCode = result.outcome === "rejected" ? result.code : null;
    await this.updateWrites((writes) =>
      writes.map((write) => {
        if (!batch.includes(write)) return write;
        const settledWrite = { ...write, state: result.outcome, rejectionCode };
        this.sentAtByWrite.set(settledWrite, Date.now());
        return settledWrite;
      }),
    );
    return true;
  }

  private async removeExpiredWrites(): Promise<void> {
    const isExpired = (write: QueuedWrite): boolean =>
      write.state === "sent" && Date.now() - (this.sentAtByWrite.get(write) ?? 0) >= SENT_RETENTION_MS;
    if (this.isClosed || !this.store.getState().writes.some(isExpired)) return;
    await this.updateWrites((writes) => writes.filter((write) => !isExpired(write)));
  }

  private scheduleFlush(): void {
    clearTimeout(this.flushTimer);
    if (this.isClosed || this.store.getState().writes.every((write) => write.state === "rejected")) return;
    this.flushTimer = setTimeout(() => this.startFlush(), RETRY_DELAY_MS);
  }
}
