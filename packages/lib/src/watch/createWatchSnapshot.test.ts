import { expect, test } from "vitest";
import { computeFoursomeProgress } from "../scoring/foursomes";
import type { Round } from "../scoring/round";
import { computeLeaderboard } from "../scoring/standings";
import { buildOuting } from "../testing/buildDocuments";
import { buildRound } from "../testing/buildRound";
import { createWatchSnapshot } from "./createWatchSnapshot";
import type { WatchSnapshot } from "./protocol";

function createSnapshotForSam(round: Round): WatchSnapshot | null {
  return createWatchSnapshot({
    userId: "sam",
    ownEntryId: "sam",
    outing: buildOuting({ format: round.format }),
    foursomes: computeFoursomeProgress(round),
    leaderboard: computeLeaderboard(round),
    syncedScores: new Map(),
    scoreWrites: [],
  });
}

test("lists the holes in play order", () => {
  const snapshot = createSnapshotForSam(buildRound({ sam: { startHole: 18 } }));

  expect(snapshot?.holes.slice(0, 2)).toMatchObject([{ number: 18 }, { number: 1 }]);
});

test("lists three leaders and a user who is further down", () => {
  const snapshot = createSnapshotForSam(buildRound({ ann: [2], bob: [3], cal: [4], dee: [5], sam: [6] }));

  expect(snapshot?.standings.map(({ name }) => name)).toEqual(["ann", "bob", "cal", "sam"]);
});

test("distinguishes two players with one first name", () => {
  const snapshot = createSnapshotForSam(buildRound({ "Ann Lee": [2], "Ann Park": [3], sam: [4] }));

  expect(snapshot?.standings.map(({ name }) => name)).toEqual(["Ann L.", "Ann P.", "sam"]);
});

test("scores the whole team in a scramble", () => {
  expect(createSnapshotForSam(buildRound({ ann: [], sam: [] }, { format: "scramble" }))?.entryIds).toEqual([
    "ann",
    "sam",
  ]);
});

test("is null for a withdrawn user", () => {
  expect(createSnapshotForSam(buildRound({ sam: { isWithdrawn: true } }))).toBeNull();
});
