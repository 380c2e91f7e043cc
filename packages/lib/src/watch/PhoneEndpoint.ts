import type { ScoreChange } from "../sync/scoreChanges";
import {
  sendMessage,
  subscribeToMessages,
  type WatchMessage,
  type WatchScore,
  type WatchSnapshot,
  type WatchTransport,
} from "./protocol";

export interface PhoneEndpointOptions {
  transport: WatchTransport;
  userId: string;
  /** Server time minus phone time. */
  getClockOffsetMs(): number;
  getQueuedChanges(outingId: string): ScoreChange[];
  /** Resolves once `changes` are stored in the phone's own queue. */
  enqueueChanges(changes: ScoreChange[]): Promise<void>;
  reportError(error: unknown): void;
}

/**
 * The phone's side of the protocol: it serves snapshots and moves the watch's scores into the phone's queue.
 * It sends only replies. The Wear OS transport can crash on a phone with no watch, and on a watch in the background.
 */
export class PhoneEndpoint {
  readonly close: () => void;
  private readonly options: PhoneEndpointOptions;
  /** Undefined while the outing loads, when the watch should keep the snapshot that it has. */
  private snapshot: WatchSnapshot | null | undefined;
  private lastReceipt = Promise.resolve();

  constructor(options: PhoneEndpointOptions) {
    this.options = options;
    this.close = subscribeToMessages(options.transport, (message) => {
      // One at a time, so that each message is compared with the queue as the previous one left it.
      this.lastReceipt = this.lastReceipt.then(() => this.receiveMessage(message)).catch(options.reportError);
    });
  }

  setSnapshot(snapshot: WatchSnapshot | null): void {
    this.snapshot = snapshot;
  }

  private sendSnapshot(): void {
    if (this.snapshot === undefined) return;
    const serverTime = Date.now() + this.options.getClockOffsetMs();
    sendMessage(this.options.transport, { kind: "snapshot", serverTime, snapshot: this.snapshot });
  }

  private async receiveMessage(message: WatchMessage): Promise<void> {
    if (message.kind === "snapshotRequest") this.sendSnapshot();
    if (message.kind !== "scores" || message.scores.some(({ userId }) => userId !== this.options.userId)) return;
    await this.options.enqueueChanges(message.scores.flatMap((score) => this.createChanges(score)));
    this.sendSnapshot();
    sendMessage(this.options.transport, { kind: "acknowledgement", batchId: message.batchId });
  }

  /** Returns no change for a cell that already has a later score, which a repeated or late message must not replace. */
  private createChanges({
    outingId,
    entryIds,
    hole,
    strokes,
    source,
    updatedAt,
    baseUpdatedAt,
  }: WatchScore): ScoreChange[] {
    const syncedHoles = this.snapshot?.outingId === outingId ? this.snapshot.holes : [];
    if (syncedHoles.some((synced) => synced.number === hole && synced.updatedAt >= updatedAt)) return [];

    const savedAt = updatedAt - this.options.getClockOffsetMs();
    const laterChanges = this.options
      .getQueuedChanges(outingId)
      .filter((change) => change.hole === hole && change.savedAt >= savedAt);
    return entryIds
      .filter((entryId) => !laterChanges.some((change) => change.entryId === entryId))
      .map((entryId) => ({ outingId, entryId, hole, score: strokes, source, cardId: null, savedAt, baseUpdatedAt }));
  }
}
