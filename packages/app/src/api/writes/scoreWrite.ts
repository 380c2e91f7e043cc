import { LIMITS } from "@turncard/lib/limits";
import { getScoreCollection, getScoreDocumentId, PICKUP, type ScoreValue } from "@turncard/lib/schema/score";
import {
  groupChangesByNine,
  mergeScoreChanges,
  type NineChanges,
  type ScoreChange,
  scoreChangeSchema,
} from "@turncard/lib/sync/scoreChanges";
import type { NewWrite } from "@turncard/lib/sync/writeQueue";
import { joinDetails } from "@turncard/lib/text/phrases";
import { chunk } from "es-toolkit";
import { type DocumentReference, doc, serverTimestamp } from "firebase/firestore";
import { defineWriteKind } from "./defineWriteKind";
import { runScorerTransaction } from "./runScorerTransaction";

/**
 * Both nines of a full foursome, so that every save is one transaction. The rules read an entry for each document, the
 * outing and the group, and a transaction allows them 20 reads.
 */
const MAX_TRANSACTION_DOCUMENT_COUNT = 2 * LIMITS.playersPerFoursome;

export const scoreWrite = defineWriteKind({
  name: "score",
  payloadSchema: scoreChangeSchema,
  getKeys: ({ outingId, entryId, hole }) => ({ key: `${entryId}:${hole}`, batchKey: outingId, scopeId: outingId }),
  async sendPayloads(changes, { userId: ownerId, services, clock }) {
    const { firestore } = services.firebase;
    const [firstChange] = changes;
    const collectionPath = getScoreCollection(firstChange.outingId).path;
    const getReference = ({ entryId, holeRange }: NineChanges): DocumentReference =>
      doc(firestore, collectionPath, getScoreDocumentId(ownerId, entryId, holeRange));
    const clockReading = await clock.getReading();

    for (const nines of chunk(groupChangesByNine(changes), MAX_TRANSACTION_DOCUMENT_COUNT)) {
      await runScorerTransaction(firestore, firstChange, async (transaction) => {
        const snapshots = await Promise.all(nines.map((nine) => transaction.get(getReference(nine))));
        for (const [index, nine] of nines.entries()) {
          const { entryId, holeRange } = nine;
          const holeScores = mergeScoreChanges(snapshots[index]?.get("holeScores"), nine.changes, clockReading);
          transaction.set(getReference(nine), { ownerId, entryId, holeRange, holeScores, syncedAt: serverTimestamp() });
        }
      });
    }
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
