import { noop } from "es-toolkit";
import type { WatchTransport } from "./protocol";

/** The part of react-native-wear-connectivity that the transport uses. */
interface WearConnectivity {
  sendMessage(message: object, onSent: () => void, onError: () => void): void;
  // biome-ignore lint/complexity/noBannedTypes: the library declares its unsubscribe function as `Function`.
  watchEvents: { on(event: "message", listener: (message: { text: string }) => void): Function };
}

/**
 * Adapts the library for both the phone and the watch. Its callbacks are ignored: neither fires when the peer is out of
 * range, so only the protocol's acknowledgements prove delivery.
 */
export function createWearTransport({ sendMessage, watchEvents }: WearConnectivity): WatchTransport {
  return {
    sendText: (text) => sendMessage({ text }, noop, noop),
    subscribeToText(listener) {
      const unsubscribe = watchEvents.on("message", ({ text }) => listener(text));
      return () => unsubscribe();
    },
  };
}
