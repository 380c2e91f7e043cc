import { createTransportPair } from "@turncard/lib/testing/createTransportPair";
import { create } from "zustand";
import type { WatchServices } from "@/services/watchServices";

export const useWatchConnection = create(() => ({ isConnected: true }));

/** Stands in for the radio. While disconnected it drops messages silently, as the real one does. */
export const PREVIEW_TRANSPORTS = createTransportPair((deliver) => {
  if (useWatchConnection.getState().isConnected) setTimeout(deliver);
});

export function createPreviewWatchServices(): WatchServices {
  return { watchTransport: PREVIEW_TRANSPORTS.phone };
}
