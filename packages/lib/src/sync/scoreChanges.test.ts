import { describe, expect, test } from "vitest";
import { buildScoreDocuments } from "../testing/buildDocuments";
import { resolveScores } from "./resolveScores";
import { applyQueuedScores, mergeScoreChanges, type ScoreChange } from "./scoreChanges";
import type { QueuedWrite } from "./writeQueue";

const CLOCK = { offsetMs: 0, serverNow: 1000 };
const STORED_DOCUMENTS = buildScoreDocuments("ann", [4], { updatedAt: 500 });
const STORED_NINE = STORED_DOCUMENTS[0]?.holeScores;

function buildChange(overrides: Partial<ScoreChange> = {}): ScoreChange {
  return {
    outingId: "outing",
    entryId: "ann",
    hole: 1,
    score: 6,
    source: "manual",
    cardId: null,
    savedAt: 900,
    baseUpdatedAt: 0,
    ...overrides,
  };
}

describe("mergeScoreChanges", () => {
  test("keeps the other stored holes", () => {
    const holeScores = mergeScoreChanges(STORED_NINE, [buildChange({ hole: 2 })], CLOCK);

    expect(holeScores.slice(0, 3)).toMatchObject([{ strokes: 4 }, { strokes: 6 }, null]);
  });

  test("keeps a stored score that is newer than the change", () => {
    expect(mergeScoreChanges(STORED_NINE, [buildChange({ savedAt: 400 })], CLOCK)[0]?.strokes).toBe(4);
  });

  test("dates a correction after the score it replaced, despite a slow clock", () => {
    const [holeScore] = mergeScoreChanges(STORED_NINE, [buildChange({ savedAt: 400, baseUpdatedAt: 500 })], CLOCK);

    expect(holeScore).toMatchObject({ strokes: 6, updatedAt: 501 });
  });

  test("applies the clock offset", () => {
    expect(mergeScoreChanges(undefined, [buildChange()], { ...CLOCK, offsetMs: -100 })[0]?.updatedAt).toBe(800);
  });

  test("caps a future save time at the server's time", () => {
    expect(mergeScoreChanges(undefined, [buildChange({ savedAt: 9000 })], CLOCK)[0]?.updatedAt).toBe(1000);
  });

  test("stores a pickup with no strokes", () => {
    expect(mergeScoreChanges(undefined, [buildChange({ score: "X" })], CLOCK)[0]).toMatchObject({
      strokes: null,
      isPickedUp: true,
    });
  });
});

describe("applyQueuedScores", () => {
  function getShownStrokes(state: QueuedWrite["state"], baseUpdatedAt: number): number | null | undefined {
    const write = {
      key: "",
      batchKey: "",
      kind: "score",
      scopeId: "",
      description: "",
      rejectionCode: null,
      state,
      payload: buildChange({ baseUpdatedAt }),
    };
    return applyQueuedScores(resolveScores(STORED_DOCUMENTS), [write], "sam").get("ann")?.[0]?.strokes;
  }

  test("shows a pending score", () => {
    expect(getShownStrokes("pending", 500)).toBe(6);
  });

  test("shows a sent score that the listener has not delivered", () => {
    expect(getShownStrokes("sent", 500)).toBe(6);
  });

  test("shows the synced score once it is newer than a sent score's base", () => {
    expect(getShownStrokes("sent", 100)).toBe(4);
  });

  test("does not show a rejected score", () => {
    expect(getShownStrokes("rejected", 500)).toBe(4);
  });
});
