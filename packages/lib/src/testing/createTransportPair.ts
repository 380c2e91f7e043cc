import type { WatchTransport } from "../watch/protocol";

type Listener = (text: string) => void;

/** Returns two connected in-process transports. `scheduleDelivery` decides when, and how often, each message arrives. */
export function createTransportPair(
  scheduleDelivery: (deliver: () => void) => void,
): Record<"phone" | "watch", WatchTransport> {
  function createTransport(ownListeners: Set<Listener>, peerListeners: Set<Listener>): WatchTransport {
    return {
      sendText: (text) =>
        scheduleDelivery(() => {
          for (const listener of peerListeners) listener(text);
        }),
      subscribeToText(listener) {
        ownListeners.add(listener);
        return () => ownListeners.delete(listener);
      },
    };
  }

  const phoneListeners = new Set<Listener>();
  const watchListeners = new Set<Listener>();
  return {
    phone: createTransport(phoneListeners, watchListeners),
    watch: createTransport(watchListeners, phoneListeners),
  };
}
