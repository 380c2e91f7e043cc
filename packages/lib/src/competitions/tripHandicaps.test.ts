import { describe, expect, test } from "vitest";
import { buildTripPlayer } from "../testing/buildCompetitions";
import { freezeHandicap, getDayHandicapIndex, overrideHandicap } from "./tripHandicaps";

describe("an outdoor day", () => {
  test.each([
    ["takes the group index on the first day", {}, 12, 12],
    ["keeps a frozen index", { isHandicapFrozen: true, handicapIndex: 20 }, 12, 20],
    ["keeps at scratch a player who was frozen without an index", { isHandicapFrozen: true }, 12, 0],
    ["leaves the index null while the group has only a Sim one", {}, null, null],
  ])("%s", (_, overrides, outdoorIndex, expected) => {
    const player = freezeHandicap(buildTripPlayer("ann", overrides), (_, isSim) => (isSim ? 5 : outdoorIndex));

    expect(getDayHandicapIndex(player, false)).toBe(expected);
  });
});

describe("a Sim day", () => {
  test.each([
    ["takes the Sim index", {}, 12, 5, 5],
    ["takes the outdoor index of a player with no Sim index", {}, 12, null, 12],
    ["prefers the index that a captain entered", { handicapIndex: 20 }, 12, 5, 20],
    ["keeps a frozen Sim index", { isHandicapFrozen: true, simHandicapIndex: 7 }, null, 5, 7],
    ["ignores a Sim index earned after the freeze", { isHandicapFrozen: true, handicapIndex: 12 }, 12, 30, 12],
    ["keeps at scratch a player who was frozen without any index", { isHandicapFrozen: true }, null, 30, 0],
  ])("%s", (_, overrides, outdoorIndex, simIndex, expected) => {
    const player = freezeHandicap(buildTripPlayer("ann", overrides), (_, isSim) => (isSim ? simIndex : outdoorIndex));

    expect(getDayHandicapIndex(player, true)).toBe(expected);
  });

  test("takes a captain's override in place of a frozen Sim index", () => {
    const player = overrideHandicap(buildTripPlayer("ann", { simHandicapIndex: 5 }), 9);

    expect(getDayHandicapIndex(player, true)).toBe(9);
  });
});
