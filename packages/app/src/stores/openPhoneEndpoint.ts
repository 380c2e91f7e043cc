import { PhoneEndpoint } from "@turncard/lib/watch/PhoneEndpoint";
import type { WatchTransport } from "@turncard/lib/watch/protocol";
import { createScoreWrite, scoreWrite } from "@/api/writes/scoreWrite";
import { selectWrites } from "./selectWrites";
import type { Session } from "./session";

/** Connects the watch protocol to the session's write queue and clock. */
export function openPhoneEndpoint(
  { userId, clock, writeQueue }: Session,
  transport: WatchTransport,
  reportError: (error: unknown) => void,
): PhoneEndpoint {
  return new PhoneEndpoint({
    transport,
    userId,
    reportError,
    getClockOffsetMs: () => clock.offsetMs,
    getQueuedChanges: (outingId) =>
      selectWrites(writeQueue.store.getState().writes, scoreWrite, outingId).map(({ payload }) => payload),
    enqueueChanges: (changes) =>
      writeQueue.enqueueWrites(changes.map((change) => createScoreWrite(change, "Your watch"))),
  });
}
