import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { useSession } from "./useSession";

function selectShownScores({ writes }: { writes: readonly QueuedWrite[] }): unknown[] {
  return writes
    .filter(({ kind, state }) => kind === scoreWrite.name && state !== "rejected")
    .map(({ payload }) => payload);
}

/** Returns the queue's writes. Only a change in the shown scores renders: "sent" matters once its snapshot arrives. */
export function useShownScoreWrites(): readonly QueuedWrite[] {
  const { writeQueue } = useSession();
  useStore(writeQueue.store, useShallow(selectShownScores));
  return writeQueue.store.getState().writes;
}
