import { serverTimestamp, Timestamp } from "firebase/firestore";
import { describe, expect, test } from "vitest";
import {
  canDelete,
  canWrite,
  getAllowedRoles,
  type Role,
  seedDocuments,
  setUpRulesEnvironment,
} from "./rulesEnvironment";

const SCORERS: Role[] = ["owner", "partner", "captain"];
const SIX_MINUTES_MS = 360_000;

setUpRulesEnvironment();

describe("scores", () => {
  const OWN_PATH = "outings/open/scores/owner_ownerEntry_front";

  function buildScore(ownerId: Role, lastHoleOverrides: object = {}): object {
    const holeScore = { strokes: 4, isPickedUp: false, source: "scan", cardId: "card-1", updatedAt: Date.now() };
    const holeScores = [...Array(8).fill(holeScore), { ...holeScore, ...lastHoleOverrides }];
    return { ownerId, entryId: "ownerEntry", holeRange: "front", holeScores, syncedAt: serverTimestamp() };
  }

  test("a full nine is written by the foursome and by captains", async () => {
    const roles = await getAllowedRoles((role) =>
      canWrite(role, `outings/open/scores/${role}_ownerEntry_front`, buildScore(role)),
    );

    expect(roles).toEqual(SCORERS);
  });

  test("a document is written by its owner alone", async () => {
    expect(await getAllowedRoles((role) => canWrite(role, OWN_PATH, buildScore("owner")))).toEqual(["owner"]);
  });

  test("a captain cannot take over a document by changing ownerId", async () => {
    await seedDocuments({ [OWN_PATH]: buildScore("owner") });

    expect(await canWrite("captain", OWN_PATH, buildScore("captain"))).toBe(false);
  });

  test("no client deletes a document", async () => {
    await seedDocuments({ [OWN_PATH]: buildScore("owner") });

    expect(await getAllowedRoles((role) => canDelete(role, OWN_PATH))).toEqual([]);
  });

  test("a finished outing accepts no score", async () => {
    const roles = await getAllowedRoles((role) =>
      canWrite(role, `outings/finished/scores/${role}_ownerEntry_front`, buildScore(role)),
    );

    expect(roles).toEqual([]);
  });

  test.each([
    ["a pickup", { strokes: null, isPickedUp: true }],
    ["a cleared score", { strokes: null, cardId: null }],
  ])("accepts %s", async (_description, overrides) => {
    expect(await canWrite("owner", OWN_PATH, buildScore("owner", overrides))).toBe(true);
  });

  test.each([
    { strokes: 0 },
    { strokes: 16 },
    { strokes: 4.5 },
    { strokes: "4" },
    { isPickedUp: true },
    { source: "import" },
    { cardId: 7 },
    { cardId: "a/b" },
    { updatedAt: -1 },
    { note: "extra" },
  ])("refuses a hole with %j", async (overrides) => {
    expect(await canWrite("owner", OWN_PATH, buildScore("owner", overrides))).toBe(false);
  });

  test("refuses an updatedAt more than five minutes ahead", async () => {
    expect(await canWrite("owner", OWN_PATH, buildScore("owner", { updatedAt: Date.now() + SIX_MINUTES_MS }))).toBe(
      false,
    );
  });

  test.each([
    { holeScores: [] },
    { entryId: "partnerEntry" },
    { holeRange: "back" },
    { syncedAt: Timestamp.fromMillis(0) },
    { note: "extra" },
  ])("refuses a document with %j", async (overrides) => {
    expect(await canWrite("owner", OWN_PATH, { ...buildScore("owner"), ...overrides })).toBe(false);
  });
});

describe("junk events", () => {
  const OWN_PATH = "outings/open/junkEvents/owner_greenie_3_1";
  const GREENIE = {
    ownerId: "owner",
    type: "greenie",
    hole: 3,
    foursome: 1,
    entryId: "ownerEntry",
    isRetracted: false,
    updatedAt: 1,
  };

  test("an event is written by the foursome and by captains", async () => {
    const roles = await getAllowedRoles((role) =>
      canWrite(role, `outings/open/junkEvents/${role}_greenie_3_1`, { ...GREENIE, ownerId: role }),
    );

    expect(roles).toEqual(SCORERS);
  });

  test("a document is written by its owner alone", async () => {
    expect(await getAllowedRoles((role) => canWrite(role, OWN_PATH, GREENIE))).toEqual(["owner"]);
  });

  test("a sandie is stored per entry", async () => {
    expect(
      await canWrite("owner", "outings/open/junkEvents/owner_sandie_3_ownerEntry", { ...GREENIE, type: "sandie" }),
    ).toBe(true);
  });

  test("a finished outing accepts no event", async () => {
    expect(await canWrite("owner", "outings/finished/junkEvents/owner_greenie_3_1", GREENIE)).toBe(false);
  });

  test.each([{ entryId: "rivalEntry" }, { hole: 4 }, { type: "snake" }, { isRetracted: null }, { valueCents: 1 }])(
    "refuses %j",
    async (overrides) => {
      expect(await canWrite("owner", OWN_PATH, { ...GREENIE, ...overrides })).toBe(false);
    },
  );
});

describe("wolf picks", () => {
  const OWN_PATH = "outings/open/wolfPicks/owner_1_3";
  const PICK = { wolfEntryId: "ownerEntry", partnerEntryId: "partnerEntry", isBlind: false };
  const WOLF_PICK = { ownerId: "owner", foursome: 1, hole: 3, pick: PICK, updatedAt: 1 };

  test("a pick is written by the foursome and by captains", async () => {
    const roles = await getAllowedRoles((role) =>
      canWrite(role, `outings/open/wolfPicks/${role}_1_3`, { ...WOLF_PICK, ownerId: role }),
    );

    expect(roles).toEqual(SCORERS);
  });

  test("a document is written by its owner alone", async () => {
    expect(await getAllowedRoles((role) => canWrite(role, OWN_PATH, WOLF_PICK))).toEqual(["owner"]);
  });

  test("a pick can be retracted", async () => {
    expect(await canWrite("owner", OWN_PATH, { ...WOLF_PICK, pick: null })).toBe(true);
  });

  test.each([
    { partnerEntryId: "rivalEntry" },
    { wolfEntryId: "rivalEntry" },
    { partnerEntryId: "ownerEntry" },
    { isBlind: true },
  ])("refuses a pick with %j", async (overrides) => {
    expect(await canWrite("owner", OWN_PATH, { ...WOLF_PICK, pick: { ...PICK, ...overrides } })).toBe(false);
  });
});
