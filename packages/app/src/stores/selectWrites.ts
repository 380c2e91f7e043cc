import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import type { WriteKind } from "@/api/writes/defineWriteKind";

/** Returns the writes of one kind and scope, oldest first, with typed payloads. */
export function selectWrites<Payload>(
  writes: readonly QueuedWrite[],
  writeKind: WriteKind<Payload>,
  scopeId: string,
): QueuedWrite<Payload>[] {
  return writes
    .filter((write) => write.kind === writeKind.name && write.scopeId === scopeId)
    .map((write) => ({ ...write, payload: writeKind.payloadSchema.parse(write.payload) }));
}
