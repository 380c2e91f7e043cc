import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { ScoreChange } from "../sync/scoreChanges";
import { buildWatchSnapshot } from "../testing/buildWatchSnapshot";
import { createMemoryStorage } from "../testing/createMemoryStorage";
import { createTransportPair } from "../testing/createTransportPair";
import { PhoneEndpoint, type PhoneEndpointOptions } from "./PhoneEndpoint";
import { subscribeToMessages } from "./protocol";
import { POLL_INTERVAL_MS, REPLY_TIMEOUT_MS, WatchEndpoint } from "./WatchEndpoint";

const SNAPSHOT = buildWatchSnapshot();
const MINUTE_MS = 60_000;

beforeEach(() => vi.useFakeTimers({ now: 10 * MINUTE_MS }));
afterEach(() => vi.useRealTimers());

/** A phone and a watch, each with storage that survives its restart. */
class Devices {
  /** Returns the delay of each delivery of the next message: none loses it, and several repeat it. */
  getDeliveryDelays = (): number[] => [0];
  readonly phoneQueue = new Map<string, ScoreChange>();
  private readonly watchStorage = createMemoryStorage();
  private readonly transports = createTransportPair((deliver) => {
    for (const delayMs of this.getDeliveryDelays()) setTimeout(deliver, delayMs);
  });
  phone = this.startPhone();
  watch = this.startWatch();

  restartPhone(overrides?: Partial<PhoneEndpointOptions>): void {
    this.phone.close();
    this.phone = this.startPhone(overrides);
  }

  restartWatch(): void {
    this.watch.close();
    this.watch = this.startWatch();
  }

  getQueuedScores(): Record<string, unknown> {
    return Object.fromEntries([...this.phoneQueue].map(([key, change]) => [key, change.score]));
  }

  getHeldCount(): number {
    return this.watch.queue.store.getState().writes.filter(({ state }) => state === "pending").length;
  }

  private startPhone(overrides?: Partial<PhoneEndpointOptions>): PhoneEndpoint {
    return new PhoneEndpoint({
      transport: this.transports.phone,
      userId: "sam",
      getClockOffsetMs: () => 0,
      getQueuedChanges: () => [...this.phoneQueue.values()],
      enqueueChanges: async (changes) => {
        for (const change of changes) this.phoneQueue.set(`${change.entryId}:${change.hole}`, change);
      },
      reportError: vi.fn(),
      ...overrides,
    });
  }

  private startWatch(): WatchEndpoint {
    return new WatchEndpoint({ transport: this.transports.watch, storage: this.watchStorage, reportError: vi.fn() });
  }
}

test("the phone sends nothing unless a watch asks", async () => {
  const devices = new Devices();
  await vi.advanceTimersByTimeAsync(10);
  devices.watch.close();
  devices.getDeliveryDelays = vi.fn(() => []);

  devices.phone.setSnapshot(SNAPSHOT);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(devices.getDeliveryDelays).not.toHaveBeenCalled();
});

test("the watch gets a changed snapshot at its next poll", async () => {
  const devices = new Devices();
  await vi.advanceTimersByTimeAsync(10);

  devices.phone.setSnapshot(SNAPSHOT);
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(devices.watch.store.getState().snapshot).toEqual(SNAPSHOT);
});

test("the phone's reply to a score includes the snapshot that shows it", async () => {
  const devices = new Devices();
  devices.restartPhone({ enqueueChanges: async () => devices.phone.setSnapshot(buildWatchSnapshot([3])) });
  await vi.advanceTimersByTimeAsync(10);

  await devices.watch.saveScore(SNAPSHOT, 1, 3);
  await vi.advanceTimersByTimeAsync(10);

  expect(devices.watch.store.getState().snapshot?.holes[0]?.score).toBe(3);
});

test("a scramble score is queued for each teammate", async () => {
  const devices = new Devices();

  await devices.watch.saveScore({ ...SNAPSHOT, entryIds: ["sam", "cal"] }, 1, 3);
  await vi.advanceTimersByTimeAsync(10);

  expect(devices.getQueuedScores()).toEqual({ "sam:1": 3, "cal:1": 3 });
});

test("the watch holds a score that the phone could not store", async () => {
  const devices = new Devices();
  devices.restartPhone({ enqueueChanges: () => Promise.reject(new Error("disk full")) });

  await devices.watch.saveScore(SNAPSHOT, 1, 3);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(devices.getHeldCount()).toBe(1);
});

test("the watch holds a score while another account is signed in", async () => {
  const devices = new Devices();
  devices.restartPhone({ userId: "maya" });

  await devices.watch.saveScore(SNAPSHOT, 1, 3);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect({ heldCount: devices.getHeldCount(), queued: devices.getQueuedScores() }).toEqual({
    heldCount: 1,
    queued: {},
  });
});

test("the watch dates a score in server time", async () => {
  const devices = new Devices();
  devices.restartPhone({ getClockOffsetMs: () => 60 * MINUTE_MS });
  devices.phone.setSnapshot(SNAPSHOT);
  await vi.advanceTimersByTimeAsync(10);

  await devices.watch.saveScore(SNAPSHOT, 1, 3);

  const updatedAt = expect.closeTo(70 * MINUTE_MS, -2);
  expect(devices.watch.queue.store.getState().writes).toMatchObject([{ payload: { updatedAt } }]);
});

test("the watch is disconnected when a request gets no reply", async () => {
  const devices = new Devices();
  devices.phone.close();

  await vi.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(devices.watch.store.getState().connection).toBe("disconnected");
});

test("the watch restarts with its last snapshot while disconnected", async () => {
  const devices = new Devices();
  devices.phone.setSnapshot(SNAPSHOT);
  await vi.advanceTimersByTimeAsync(10);
  devices.phone.close();

  devices.restartWatch();
  await vi.advanceTimersByTimeAsync(10);

  expect(devices.watch.store.getState().snapshot).toEqual(SNAPSHOT);
});

test("a delayed snapshot does not replace a newer one", async () => {
  const devices = new Devices();
  await vi.advanceTimersByTimeAsync(10);
  devices.phone.setSnapshot(buildWatchSnapshot([7]));
  devices.watch.requestSnapshot();
  devices.getDeliveryDelays = () => [1000];
  await vi.advanceTimersByTimeAsync(10);

  devices.getDeliveryDelays = () => [0];
  devices.phone.setSnapshot(buildWatchSnapshot([5]));
  devices.watch.requestSnapshot();
  await vi.advanceTimersByTimeAsync(1000);

  expect(devices.watch.store.getState().snapshot?.holes[0]?.score).toBe(5);
});

test("a message of another protocol version is ignored", () => {
  const { phone, watch } = createTransportPair((deliver) => deliver());
  const listener = vi.fn();
  subscribeToMessages(phone, listener);

  watch.sendText('{"version":2,"message":{"kind":"snapshotRequest"}}');

  expect(listener).not.toHaveBeenCalled();
});

test("each hole's latest score reaches the phone through loss, repeats, reordering and restarts", async () => {
  const stepArbitrary = fc.record({
    hole: fc.integer({ min: 1, max: 3 }),
    strokes: fc.integer({ min: 1, max: 15 }),
    waitMs: fc.nat(8000),
    restart: fc.constantFrom("restartPhone", "restartWatch", null),
  });
  const deliveriesArbitrary = fc.array(fc.array(fc.nat(30_000), { maxLength: 3 }), { minLength: 20, maxLength: 40 });

  const property = fc.asyncProperty(fc.array(stepArbitrary), deliveriesArbitrary, async (steps, deliveries) => {
    vi.clearAllTimers();
    const devices = new Devices();
    const remainingDeliveries = [...deliveries];
    devices.getDeliveryDelays = () => remainingDeliveries.pop() ?? [0];
    for (const { hole, strokes, waitMs, restart } of steps) {
      await devices.watch.saveScore(SNAPSHOT, hole, strokes);
      await vi.advanceTimersByTimeAsync(waitMs);
      if (restart) devices[restart]();
    }
    await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(devices.getQueuedScores()).toEqual(
      Object.fromEntries(steps.map(({ hole, strokes }) => [`sam:${hole}`, strokes])),
    );
  });
  await fc.assert(property, { seed: 1 });
});
