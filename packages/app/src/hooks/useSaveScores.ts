import type { ScoreSource, ScoreValue } from "@turncard/lib/schema/score";
import { createScoreWrite } from "@/api/writes/scoreWrite";
import type { OutingState } from "@/stores/outingState";
import { useSession } from "./useSession";

interface ScoreInput {
  /** One entry, or every teammate in a scramble. */
  entryIds: readonly string[];
  hole: number;
  score: ScoreValue;
}

interface ScoreOrigin {
  source: ScoreSource;
  cardId?: string;
  /** Phone time of the save; defaults to now. */
  savedAt?: number;
}

/** Returns a function that queues scores. They show at once; it resolves when they are stored on this phone. */
export function useSaveScores({
  outing,
  entries,
  syncedScores,
}: OutingState): (inputs: readonly ScoreInput[], origin: ScoreOrigin) => Promise<void> {
  const { writeQueue } = useSession();
  return (inputs, { source, cardId = null, savedAt = Date.now() }) => {
    const writes = inputs.flatMap(({ entryIds, hole, score }) =>
      entryIds.map((entryId) => {
        const baseUpdatedAt = syncedScores.get(entryId)?.[hole - 1]?.updatedAt ?? 0;
        const playerName = entries.find((entry) => entry.id === entryId)?.displayName;
        return createScoreWrite(
          { outingId: outing.id, entryId, hole, score, source, cardId, savedAt, baseUpdatedAt },
          playerName,
        );
      }),
    );
    return writeQueue.enqueueWrites(writes);
  };
}
