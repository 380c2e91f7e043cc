import { randomInt, randomUUID } from "node:crypto";
import { EMPTY_ALERT_HISTORY } from "@turncard/lib/alerts/scoreAlerts";
import { LIMITS } from "@turncard/lib/limits";
import { buildEntry, buildOuting, buildScoreDocuments } from "@turncard/lib/testing/buildDocuments";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { encodeBoard, type VersionedScoreDocument } from "./boardDocument";

const ROUND_DURATION_MS = 5 * 60 * 60 * 1000;

/** Random ids and times, which compress worst. */
function generateScoreDocuments(entryId: string): VersionedScoreDocument[] {
  const cardId = randomUUID();
  return buildScoreDocuments(entryId, [], { ownerId: randomUUID() }).map((document) => ({
    ...document,
    version: `063935000000.${randomInt(1e9)}`,
    holeScores: document.holeScores.map(() => ({
      strokes: randomInt(1, 16),
      isPickedUp: false,
      source: "scan",
      cardId,
      updatedAt: Date.now() - randomInt(ROUND_DURATION_MS),
    })),
  }));
}

test("fits 288 players with six scorers each in one Firestore document", () => {
  const entries = range(LIMITS.playersPerOuting).map(() => buildEntry(randomUUID(), { userId: randomUUID() }));
  const scoreDocuments = entries.flatMap(({ id }) => range(6).flatMap(() => generateScoreDocuments(id)));
  const handledVersionById = Object.fromEntries(scoreDocuments.map(({ id, version }) => [id, version]));

  const { content } = encodeBoard({
    outing: buildOuting(),
    entries,
    scoreDocuments,
    handledVersionById,
    alertHistory: EMPTY_ALERT_HISTORY,
  });

  expect(content.length).toBeLessThan(800_000);
});
