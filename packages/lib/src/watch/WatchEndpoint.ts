import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  type KeyValueStorage,
  type QueuedWrite,
  type SendResult,
  type WriteBatch,
  WriteQueue,
} from "../sync/writeQueue";
import {
  type SnapshotHole,
  sendMessage,
  subscribeToMessages,
  type WatchMessage,
  type WatchScore,
  type WatchSnapshot,
  type WatchTransport,
  watchScoreSchema,
  watchSnapshotSchema,
} from "./protocol";

export const REPLY_TIMEOUT_MS = 4000;
export const POLL_INTERVAL_MS = 5000;
/** A snapshot that is older than the current one by more than this follows a clock correction, not a reordering. */
const MAX_REORDER_MS = 60_000;
const SNAPSHOT_STORAGE_KEY = "turncard:watch:snapshot";

const storedSnapshotSchema = z.object({
  version: z.literal(1),
  snapshot: watchSnapshotSchema.nullable(),
  serverTime: z.number(),
  /** Server time minus watch time. */
  clockOffsetMs: z.number(),
});

export interface WatchState extends Omit<z.infer<typeof storedSnapshotSchema>, "version"> {
  /** "unknown" until the first reply or timeout. */
  connection: "unknown" | "connected" | "disconnected";
}

export interface WatchEndpointOptions {
  transport: WatchTransport;
  storage: KeyValueStorage;
  reportError(error: unknown): void;
}

function getScoreKey(outingId: string, holeNumber: number): string {
  return `${outingId}:${holeNumber}`;
}

/** Returns the snapshot's holes with the scores from `writes` that the snapshot does not show yet. */
export function applyHeldScores({ outingId, holes }: WatchSnapshot, writes: readonly QueuedWrite[]): SnapshotHole[] {
  return holes.map((hole) => {
    const write = writes.find(({ key }) => key === getScoreKey(outingId, hole.number));
    const score = write && watchScoreSchema.parse(write.payload);
    return score && score.updatedAt > hole.updatedAt
      ? { ...hole, score: score.strokes, updatedAt: score.updatedAt }
      : hole;
  });
}

/** The watch's side of the protocol: it keeps the latest snapshot and holds each score until the phone has queued it. */
export class WatchEndpoint {
  readonly store: StoreApi<WatchState> = createStore(() => ({
    snapshot: null,
    serverTime: 0,
    clockOffsetMs: 0,
    connection: "unknown",
  }));
  readonly queue: WriteQueue;
  private readonly options: WatchEndpointOptions;
  private readonly acknowledgeByBatchId = new Map<string, () => void>();
  private readonly unsubscribe: () => void;
  private readonly pollTimer: ReturnType<typeof setInterval>;
  private replyTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: WatchEndpointOptions) {
    this.options = options;
    this.queue = new WriteQueue({
      ...options,
      storageKey: "turncard:watch:writeQueue",
      isOnline: () => true,
      sendBatch: (batch) => this.sendBatch(batch),
    });
    this.unsubscribe = subscribeToMessages(options.transport, (message) => this.receiveMessage(message));
    this.pollTimer = setInterval(() => this.requestSnapshot(), POLL_INTERVAL_MS);
    this.loadSnapshot().catch(options.reportError);
    this.requestSnapshot();
    this.queue.startFlush();
  }

  requestSnapshot(): void {
    this.sendRequest({ kind: "snapshotRequest" });
  }

  /** Resolves once the score is stored on the watch. */
  saveScore(snapshot: WatchSnapshot, holeNumber: number, strokes: number): Promise<void> {
    const { userId, outingId, entryIds } = snapshot;
    const getUpdatedAt = (holes: readonly SnapshotHole[]): number =>
      holes.find(({ number }) => number === holeNumber)?.updatedAt ?? 0;
    const shownUpdatedAt = getUpdatedAt(applyHeldScores(snapshot, this.queue.store.getState().writes));
    const updatedAt = Math.max(Date.now() + this.store.getState().clockOffsetMs, shownUpdatedAt + 1);
    const payload: WatchScore = {
      userId,
      outingId,
      entryIds,
      hole: holeNumber,
      strokes,
      source: "watch",
      updatedAt,
      baseUpdatedAt: getUpdatedAt(snapshot.holes),
    };
    return this.queue.enqueueWrites([
      {
        kind: "score",
        key: getScoreKey(outingId, holeNumber),
        batchKey: userId,
        scopeId: outingId,
        description: `Hole ${holeNumber}`,
        payload,
      },
    ]);
  }

  close(): void {
    this.unsubscribe();
    this.queue.close();
    clearInterval(this.pollTimer);
    clearTimeout(this.replyTimer);
  }

  private async loadSnapshot(): Promise<void> {
    const json = await this.options.storage.getItem(SNAPSHOT_STORAGE_KEY);
    if (json !== null && this.store.getState().serverTime === 0)
      this.store.setState(storedSnapshotSchema.parse(JSON.parse(json)));
  }

  private sendRequest(message: WatchMessage): void {
    this.replyTimer ??= setTimeout(() => this.store.setState({ connection: "disconnected" }), REPLY_TIMEOUT_MS);
    sendMessage(this.options.transport, message);
  }

  private sendBatch(batch: WriteBatch): Promise<SendResult> {
    const scores = batch.map(({ payload }) => watchScoreSchema.parse(payload));
    // Derived from the content, so that a late acknowledgement can only match the same scores.
    const batchId = scores.map(({ hole, updatedAt }) => `${hole}@${updatedAt}`).join();
    const result = new Promise<SendResult>((resolve) => {
      this.acknowledgeByBatchId.set(batchId, () => resolve({ outcome: "sent" }));
      setTimeout(() => resolve({ outcome: "deferred" }), REPLY_TIMEOUT_MS);
    });
    this.sendRequest({ kind: "scores", batchId, scores });
    return result.finally(() => this.acknowledgeByBatchId.delete(batchId));
  }

  private receiveMessage(message: WatchMessage): void {
    clearTimeout(this.replyTimer);
    this.replyTimer = undefined;
    this.store.setState({ connection: "connected" });
    if (message.kind === "acknowledgement") this.acknowledgeByBatchId.get(message.batchId)?.();
    if (message.kind === "snapshot") this.acceptSnapshot(message.snapshot, message.serverTime);
  }

  private acceptSnapshot(snapshot: WatchSnapshot | null, serverTime: number): void {
    const ageMs = this.store.getState().serverTime - serverTime;
    if (ageMs > 0 && ageMs < MAX_REORDER_MS) return;
    const state = { snapshot, serverTime, clockOffsetMs: serverTime - Date.now() };
    this.store.setState(state);
    this.options.storage
      .setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify({ version: 1, ...state }))
      .catch(this.options.reportError);
  }
}
