import type { ErrorCode } from "@turncard/lib/errors/errorMessages";
import { omit } from "es-toolkit";
import { createStore, type StoreApi } from "zustand";
import type { LiveSource } from "@/api/liveSource";
import { toRequestError } from "@/api/toRequestError";
import type { WriteServices } from "@/services/writeServices";
import { SnapshotStorage } from "./SnapshotStorage";

/** An unused listener stays open this long, so that moving between screens reads nothing twice. */
export const IDLE_TIMEOUT_MS = 60_000;
/** A new listener reports its cache before the server answers, which takes seconds on a weak signal. */
export const DISCONNECT_DELAY_MS = 5000;

export interface SourceState<Value = unknown> {
  /** Undefined until a saved or server value has loaded. */
  value?: Value;
  errorCode?: ErrorCode;
  isDisconnected?: boolean;
}

interface Listener {
  consumerCount: number;
  unsubscribe(): void;
  idleTimer?: ReturnType<typeof setTimeout>;
}

type CacheServices = Pick<WriteServices, "firebase" | "reportError">;

/** Holds one listener and one value for each source in use, however many screens show it. */
export class LiveDataCache {
  readonly store: StoreApi<Record<string, SourceState>> = createStore(() => ({}));
  private readonly services: CacheServices;
  private readonly storage: SnapshotStorage;
  private readonly listenerByKey = new Map<string, Listener>();

  constructor(userId: string, services: CacheServices) {
    this.services = services;
    this.storage = new SnapshotStorage(userId, services.reportError);
  }

  /** Keeps `source` current in `store` until the returned function is called. */
  retainSource(source: LiveSource<unknown>): () => void {
    this.retrySource(source);
    const listener = this.listenerByKey.get(source.key) ?? {
      consumerCount: 0,
      unsubscribe: this.subscribeToSource(source),
    };
    this.listenerByKey.set(source.key, listener);
    listener.consumerCount += 1;
    clearTimeout(listener.idleTimer);

    return () => {
      listener.consumerCount -= 1;
      if (listener.consumerCount > 0 || !this.listenerByKey.has(source.key)) return;
      listener.idleTimer = setTimeout(() => this.closeListener(source.key), IDLE_TIMEOUT_MS);
    };
  }

  /** Subscribes again when the source's listener has failed. */
  retrySource(source: LiveSource<unknown>): void {
    const listener = this.listenerByKey.get(source.key);
    if (!listener || !this.store.getState()[source.key]?.errorCode) return;
    listener.unsubscribe();
    this.updateState(source.key, { errorCode: undefined });
    listener.unsubscribe = this.subscribeToSource(source);
  }

  close(): void {
    for (const key of [...this.listenerByKey.keys()]) this.closeListener(key);
    this.storage.close();
  }

  private subscribeToSource(source: LiveSource<unknown>): () => void {
    const { key } = source;
    let isSavedValueNeeded = true;
    let disconnectTimer: ReturnType<typeof setTimeout> | undefined;
    const stopWaiting = (): void => {
      isSavedValueNeeded = false;
      clearTimeout(disconnectTimer);
      disconnectTimer = undefined;
    };

    this.storage.loadValue(source).then((value) => {
      if (isSavedValueNeeded && value !== undefined) this.updateState(key, { value });
    }, this.services.reportError);

    const unsubscribe = source.subscribe(this.services.firebase, {
      onValue: (value) => {
        stopWaiting();
        this.store.setState({ [key]: { value } });
        this.storage.saveValue(key, value);
      },
      onDisconnect: () => {
        disconnectTimer ??= setTimeout(() => this.updateState(key, { isDisconnected: true }), DISCONNECT_DELAY_MS);
      },
      onError: (error) => {
        stopWaiting();
        this.handleError(key, error);
      },
    });
    return () => {
      stopWaiting();
      unsubscribe();
    };
  }

  /** Deleted or forbidden data is removed. After any other failure the last value stays, marked as disconnected. */
  private handleError(key: string, error: unknown): void {
    const { code } = toRequestError(error);
    if (code === "notFound" || code === "notAllowed") {
      this.store.setState({ [key]: { errorCode: code === "notFound" ? code : "notMember" } });
      this.storage.removeValue(key);
    } else {
      this.updateState(key, { errorCode: code, isDisconnected: true });
      this.services.reportError(error);
    }
  }

  private updateState(key: string, change: SourceState): void {
    this.store.setState((states) => ({ [key]: { ...states[key], ...change } }));
  }

  private closeListener(key: string): void {
    const listener = this.listenerByKey.get(key);
    clearTimeout(listener?.idleTimer);
    listener?.unsubscribe();
    this.listenerByKey.delete(key);
    this.store.setState((states) => omit(states, [key]), true);
  }
}
