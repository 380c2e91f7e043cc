import { describe, expect, test } from "vitest";
import { getJunkEventKey, type JunkEvent, type JunkEventDocument } from "../schema/junkEvent";
import { applyQueuedChanges } from "../sync/versionedRecords";
import type { QueuedWrite } from "../sync/writeQueue";
import { buildEntry } from "../testing/buildDocuments";
import { resolveGameDocuments } from "./gameRecords";

const GREENIE: JunkEvent = { type: "greenie", hole: 3, foursome: 1, entryId: "ann", isRetracted: false };

function resolveEvents(...overrides: Partial<JunkEventDocument>[]): ReadonlyMap<string, JunkEventDocument> {
  const junkDocuments = overrides.map((fields, index) => ({
    ...GREENIE,
    id: "",
    ownerId: `scorer${index}`,
    updatedAt: 1,
    ...fields,
  }));
  return resolveGameDocuments({ junkDocuments, wolfDocuments: [] }, [buildEntry("ann"), buildEntry("bob")])
    .junkEventByKey;
}

describe("resolveGameDocuments", () => {
  test("keeps the latest of two scorers' greenies on a hole", () => {
    expect([...resolveEvents({ entryId: "bob", updatedAt: 2 }, {}).values()]).toMatchObject([{ entryId: "bob" }]);
  });

  test("counts a sandie once when two scorers record it", () => {
    expect(resolveEvents({ type: "sandie" }, { type: "sandie" }).size).toBe(1);
  });

  test("lets another scorer retract an event", () => {
    expect([...resolveEvents({}, { isRetracted: true, updatedAt: 2 }).values()]).toMatchObject([{ isRetracted: true }]);
  });

  test("keeps one greenie a hole when its winner has moved in from another foursome", () => {
    expect(resolveEvents({}, { entryId: "bob", foursome: 2 }).size).toBe(1);
  });
});

describe("applyQueuedChanges", () => {
  function findShownWinner(state: QueuedWrite["state"], syncedUpdatedAt: number): string | undefined {
    const payload = {
      outingId: "outing",
      entryId: "bob",
      value: { ...GREENIE, entryId: "bob" },
      savedAt: 5,
      baseUpdatedAt: 1,
    };
    const [event] = applyQueuedChanges(
      resolveEvents({ updatedAt: syncedUpdatedAt }),
      [{ state, payload }],
      getJunkEventKey,
    );
    return event?.entryId;
  }

  test("shows a pending change", () => {
    expect(findShownWinner("pending", 1)).toBe("bob");
  });

  test("shows a sent change until the listener delivers a newer version", () => {
    expect([findShownWinner("sent", 1), findShownWinner("sent", 9)]).toEqual(["bob", "ann"]);
  });

  test("hides a rejected change", () => {
    expect(findShownWinner("rejected", 1)).toBe("ann");
  });
});
