import { resolveScores } from "@turncard/lib/sync/resolveScores";
import { buildEntry, buildOuting, buildScoreDocuments } from "@turncard/lib/testing/buildDocuments";
import { flattenObject, uniq } from "es-toolkit";
import { expect, test } from "vitest";
import type { BoardState } from "../board/findSharedBoard";
import { createPublicBoard } from "./createPublicBoard";

const BOARD_STATE: BoardState = {
  outing: buildOuting({
    id: "private-outing",
    groupId: "private-group",
    code: "private-code",
    createdBy: "private-user",
    game: { type: "skins", stakeCents: 500, payout: "perSkin", pressRule: "none" },
    notice: {
      id: "private-message",
      ownerId: "private-user",
      authorName: "private-author",
      text: "Lunch is at 1:30.",
      kind: "notice",
      sentAt: 1,
    },
    sponsors: [{ id: "private-sponsor", name: "Alder & Pine", logoUrl: null, tier: 1 }],
  }),
  entries: [buildEntry("private-entry", { displayName: "Ann", userId: "private-user" })],
  scoresByEntryId: resolveScores(buildScoreDocuments("private-entry", [4, "X"], { ownerId: "private-user" })),
};

test("has exactly the public fields", () => {
  const fieldPaths = Object.keys(flattenObject(createPublicBoard(BOARD_STATE)));

  expect(uniq(fieldPaths.map((fieldPath) => fieldPath.replace(/\.\d+/g, "[]"))).sort()).toEqual([
    "courseName",
    "date",
    "format",
    "holes[].number",
    "holes[].par",
    "holes[].strokeIndex",
    "holes[].strokeIndexRank",
    "ignoredHoleCount",
    "isFinished",
    "isSim",
    "name",
    "notice",
    "players[].foursome",
    "players[].isWithdrawn",
    "players[].key",
    "players[].name",
    "players[].playingHandicap",
    "players[].scores[]",
    "players[].startHole",
    "players[].team",
    "sponsors[].logoUrl",
    "sponsors[].name",
    "sponsors[].tier",
  ]);
});

test("contains no id, author or join code in any value", () => {
  expect(JSON.stringify(createPublicBoard(BOARD_STATE))).not.toContain("private");
});

test("carries strokes, pickups and empty holes", () => {
  expect(createPublicBoard(BOARD_STATE).players[0]?.scores.slice(0, 3)).toEqual([4, "X", null]);
});
