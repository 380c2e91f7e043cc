import AsyncStorage from "@react-native-async-storage/async-storage";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { z } from "zod";
import type { FirebaseClient } from "@/api/firebaseClient";
import type { LiveObserver, LiveSource } from "@/api/liveSource";
import { DISCONNECT_DELAY_MS, IDLE_TIMEOUT_MS, LiveDataCache } from "./LiveDataCache";
import { MAX_TOTAL_LENGTH } from "./SnapshotStorage";

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

class FakeSource implements LiveSource<string> {
  readonly key: string;
  readonly schema = z.string();
  readonly observers = new Set<LiveObserver<string>>();

  constructor(key = "board") {
    this.key = key;
  }

  subscribe(_client: FirebaseClient, observer: LiveObserver<string>): () => void {
    this.observers.add(observer);
    return () => this.observers.delete(observer);
  }

  async notifyObservers(notify: (observer: LiveObserver<string>) => void): Promise<void> {
    this.observers.forEach(notify);
    await jest.advanceTimersByTimeAsync(DISCONNECT_DELAY_MS);
  }
}

function createCache(userId = "sam"): LiveDataCache {
  return new LiveDataCache(userId, { firebase: {} as FirebaseClient, reportError: jest.fn() });
}

async function receiveValue(cache: LiveDataCache, value: string, source = new FakeSource()): Promise<FakeSource> {
  cache.retainSource(source);
  await source.notifyObservers((observer) => observer.onValue(value));
  return source;
}

async function loadAfterRestart(userId = "sam"): Promise<unknown> {
  const cache = createCache(userId);
  cache.retainSource(new FakeSource());
  await jest.advanceTimersByTimeAsync(0);
  return cache.store.getState().board?.value;
}

test("opens one listener for two consumers", () => {
  const [cache, source] = [createCache(), new FakeSource()];

  cache.retainSource(source);
  cache.retainSource(source);

  expect(source.observers.size).toBe(1);
});

test("closes an unused listener after the idle timeout", () => {
  const source = new FakeSource();
  const releaseSource = createCache().retainSource(source);

  releaseSource();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(source.observers.size).toBe(0);
});

test("keeps the last value when the listener disconnects", async () => {
  const cache = createCache();
  const source = await receiveValue(cache, "thru 14");

  await source.notifyObservers((observer) => observer.onDisconnect());

  expect(cache.store.getState().board).toEqual({ value: "thru 14", isDisconnected: true });
});

test("restores the last value after a restart", async () => {
  await receiveValue(createCache(), "thru 14");

  expect(await loadAfterRestart()).toBe("thru 14");
});

test("does not restore another account's value", async () => {
  await receiveValue(createCache("sam"), "thru 14");

  expect(await loadAfterRestart("maya")).toBeUndefined();
});

test("removes the saved value of a deleted document", async () => {
  const source = await receiveValue(createCache(), "thru 14");

  await source.notifyObservers((observer) => observer.onError(new RequestError("notFound", "document was deleted")));

  expect(await loadAfterRestart()).toBeUndefined();
});

test("evicts the oldest saved value past the size limit", async () => {
  const cache = createCache();
  await receiveValue(cache, "thru 14");

  await receiveValue(cache, "x".repeat(MAX_TOTAL_LENGTH - 2), new FakeSource("large"));

  expect(await loadAfterRestart()).toBeUndefined();
});
