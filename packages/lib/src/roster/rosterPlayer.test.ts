import { describe, expect, test } from "vitest";
import { buildRosterPlayer } from "../testing/buildRosterPlayers";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import { computeRosterChanges, getPlayerHandicap } from "./rosterPlayer";

const ann = buildRosterPlayer("ann");
const bob = buildRosterPlayer("bob");
const cy = buildRosterPlayer("cy");

describe("computeRosterChanges", () => {
  test("names only the fields that differ", () => {
    const { entryChanges } = computeRosterChanges([ann, bob], [ann, { ...bob, isInMoney: false }]);

    expect(entryChanges).toEqual([{ entryId: "bob", isInMoney: false }]);
  });

  test("lists only the reordered players, in their new order", () => {
    expect(computeRosterChanges([ann, bob, cy], [cy, bob, ann]).reorderedEntryIds).toEqual(["cy", "ann"]);
  });

  test("reorders nobody for a removal", () => {
    expect(computeRosterChanges([ann, bob, cy], [bob, cy]).reorderedEntryIds).toEqual([]);
  });

  test("lists added and removed players", () => {
    expect(computeRosterChanges([ann], [bob])).toMatchObject({
      addedPlayers: [{ name: "bob" }],
      entryChanges: [],
      removedEntryIds: ["ann"],
    });
  });
});

describe("getPlayerHandicap", () => {
  const details = { course: PAR_FOUR_COURSE, holeRange: "front" } as const;

  test("gives a draft with no typed index the group's", () => {
    expect(getPlayerHandicap(ann, details, 12)).toEqual({ handicapIndex: 12, playingHandicap: 6 });
  });

  test("keeps a stored player's strokes", () => {
    expect(getPlayerHandicap({ ...ann, storedPlayingHandicap: 3 }, details, 12)).toEqual({
      handicapIndex: null,
      playingHandicap: 3,
    });
  });
});
