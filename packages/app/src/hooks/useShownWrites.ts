import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { useSession } from "./useSession";

/**
 * Returns the queue's writes. Only a change in the shown payloads of `kindNames` renders: a write's change to "sent"
 * matters once its snapshot arrives.
 */
export function useShownWrites(kindNames: readonly string[]): readonly QueuedWrite[] {
  const { store } = useSession().writeQueue;
  useStore(
    store,
    useShallow(({ writes }) =>
      writes
        .filter(({ kind, state }) => kindNames.includes(kind) && state !== "rejected")
        .map(({ payload }) => payload),
    ),
  );
  return store.getState().writes;
}
