import type { WatchTransport } from "@turncard/lib/watch/protocol";

export interface WatchServices {
  /** Null on a phone that has no supported watch. */
  watchTransport: WatchTransport | null;
}
