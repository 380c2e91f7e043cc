import { getScoreCollection, getScoreDocumentId, PICKUP, type ScoreValue } from "@turncard/lib/schema/score";
import { getNine } from "@turncard/lib/scoring/holes";
import { mergeScoreChanges, type ScoreChange, scoreChangeSchema } from "@turncard/lib/sync/scoreChanges";
import type { NewWrite } from "@turncard/lib/sync/writeQueue";
import { joinDetails } from "@turncard/lib/text/phrases";
import { doc, serverTimestamp } from "firebase/firestore";
import { defineWriteKind } from "./defineWriteKind";
import { runScorerTransaction } from "./runScorerTransaction";

export const scoreWrite = defineWriteKind({
  name: "score",
  payloadSchema: scoreChangeSchema,
  getKeys: ({ outingId, entryId, hole }) => ({
    key: `${entryId}:${hole}`,
    batchKey: `${entryId}:${getNine(hole)}`,
    scopeId: outingId,
  }),
  async sendPayloads(changes, { userId: ownerId, services, clock }) {
    const { firestore } = services.firebase;
    const [{ outingId, entryId, hole }] = changes;
    const holeRange = getNine(hole);
    const reference = doc(
      firestore,
      getScoreCollection(outingId).path,
      getScoreDocumentId(ownerId, entryId, holeRange),
    );
    const clockReading = await clock.getReading();

    await runScorerTransaction(firestore, { outingId, entryId }, async (transaction) => {
      const snapshot = await transaction.get(reference);
      const holeScores = mergeScoreChanges(snapshot.get("holeScores"), changes, clockReading);
      transaction.set(reference, { ownerId, entryId, holeRange, holeScores, syncedAt: serverTimestamp() });
    });
  },
});

function describeScore(score: ScoreValue): string {
  if (score === null) return "Cleared";
  return score === PICKUP ? "Picked up" : `Score ${score}`;
}

/** `label` starts the write's description, as in "Sam Whitlock · Hole 4 · Score 5". */
export function createScoreWrite(change: ScoreChange, label: string | undefined): NewWrite {
  return scoreWrite.createWrite(change, joinDetails(label, `Hole ${change.hole}`, describeScore(change.score)));
}
