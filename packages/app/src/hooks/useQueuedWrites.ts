import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import type { WriteKind } from "@/api/writes/defineWriteKind";
import { selectWrites } from "@/stores/selectWrites";
import { useSession } from "./useSession";

/** Returns this phone's writes of one kind for `scopeId`, in every state, to overlay on synced data. */
export function useQueuedWrites<Payload>(writeKind: WriteKind<Payload>, scopeId: string): QueuedWrite<Payload>[] {
  const writes = useStore(
    useSession().writeQueue.store,
    useShallow((state) => state.writes.filter(({ kind }) => kind === writeKind.name)),
  );
  return useMemo(() => selectWrites(writes, writeKind, scopeId), [writes, writeKind, scopeId]);
}

/** Returns this phone's pending and rejected writes for `scopeId`, or for every scope when it is omitted. */
export function useUnsentWrites(scopeId?: string): QueuedWrite[] {
  const { writes } = useStore(useSession().writeQueue.store);
  return writes.filter((write) => write.state !== "sent" && (scopeId === undefined || write.scopeId === scopeId));
}
