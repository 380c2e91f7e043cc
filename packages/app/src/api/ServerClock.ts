import { getServerTimeCallable } from "@turncard/lib/callables/clock";
import type { ClockReading } from "@turncard/lib/sync/versioning";
import { callFunction } from "./callFunction";
import type { FirebaseClient } from "./firebaseClient";

/** A longer round trip, such as a function's cold start, is too asymmetric to estimate the offset from. */
const MAX_ROUND_TRIP_MS = 1000;

/** Tracks the difference between the server's clock and the device's. */
export class ServerClock {
  /** Server time minus device time, as last measured. */
  offsetMs = 0;
  private readonly client: FirebaseClient;
  private measurement: Promise<void> | undefined;

  constructor(client: FirebaseClient) {
    this.client = client;
  }

  /** Measures the offset again. On failure the last offset stays in use, so scores still sync while functions are down. */
  synchronizeOffset(): Promise<void> {
    this.measurement = this.measureOffset().catch(() => {
      this.measurement = undefined;
    });
    return this.measurement;
  }

  async getReading(): Promise<ClockReading> {
    await (this.measurement ?? this.synchronizeOffset());
    return { offsetMs: this.offsetMs, serverNow: Date.now() + this.offsetMs };
  }

  private async measureOffset(remainingAttemptCount = 2): Promise<void> {
    const sentAt = Date.now();
    const { serverTime } = await callFunction(this.client, getServerTimeCallable, null);
    const roundTripMs = Date.now() - sentAt;
    this.offsetMs = Math.round(serverTime - (sentAt + roundTripMs / 2));
    if (roundTripMs > MAX_ROUND_TRIP_MS && remainingAttemptCount > 1)
      await this.measureOffset(remainingAttemptCount - 1);
  }
}
