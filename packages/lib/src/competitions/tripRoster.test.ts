import { describe, expect, test } from "vitest";
import { buildMemberIndex, buildTripPlayer } from "../testing/buildCompetitions";
import { freezeHandicapIndexes, reconcileTripPlayers, selectLateFoursome } from "./tripRoster";

describe("reconcileTripPlayers", () => {
  const mergedMembers = buildMemberIndex({ guest: { mergedIntoMemberId: "ann" }, ann: { userId: "user" } });

  test("gives a merged guest's spot to the member, and keeps the guest's id for an undo", () => {
    const players = reconcileTripPlayers([buildTripPlayer("guest")], [], mergedMembers);

    expect(players).toMatchObject([{ memberId: "guest", entryMemberId: "ann", userId: "user", name: "ann" }]);
  });

  test("keeps only the member's own spot when their merged guest also has one", () => {
    const players = reconcileTripPlayers([buildTripPlayer("guest"), buildTripPlayer("ann")], [], mergedMembers);

    expect(players).toMatchObject([{ memberId: "ann" }]);
  });

  test("takes a missing index from the one that a captain entered in a day", () => {
    const player = buildTripPlayer("ann", { isHandicapFrozen: true });

    const players = reconcileTripPlayers([player], [{ memberId: "ann", handicapIndex: 8 }], mergedMembers);

    expect(players).toMatchObject([{ handicapIndex: 8 }]);
  });

  test("adds a member with entries in two days once", () => {
    const entry = { memberId: "bob", handicapIndex: 8 };

    expect(reconcileTripPlayers([], [entry, entry], buildMemberIndex({ bob: {} }))).toMatchObject([entry]);
  });

  test.each([
    ["keeps a chosen name while its account holds the spot", "user", "Annie"],
    ["drops a chosen name once its account is gone", null, "ann"],
  ])("%s", (_, memberUserId, expectedName) => {
    const player = buildTripPlayer("ann", { userId: "user", name: "Annie", hasCustomName: true });

    const players = reconcileTripPlayers([player], [], buildMemberIndex({ ann: { userId: memberUserId } }));

    expect(players).toMatchObject([{ name: expectedName }]);
  });
});

test.each([
  ["takes the group index on the first day", {}, 12, 12],
  ["keeps a frozen index", { isHandicapFrozen: true, handicapIndex: 20 }, 12, 20],
  ["keeps at scratch a player who was frozen without an index", { isHandicapFrozen: true }, 12, 0],
  ["leaves the index null while the group has none", { isHandicapFrozen: true }, null, null],
])("freezeHandicapIndexes %s", (_, overrides, groupIndex, expected) => {
  const players = freezeHandicapIndexes([buildTripPlayer("ann", overrides)], () => groupIndex);

  expect(players).toMatchObject([{ handicapIndex: expected }]);
});

describe("selectLateFoursome", () => {
  const entry = { foursome: 2, startHole: 14 };

  test("joins the last foursome while it is short of four", () => {
    expect(selectLateFoursome([entry, entry, entry], "back")).toEqual({ foursome: 2, startHole: 14 });
  });

  test("starts a new foursome on the first hole when the last is full", () => {
    expect(selectLateFoursome([entry, entry, entry, entry], "back")).toEqual({ foursome: 3, startHole: 10 });
  });
});
