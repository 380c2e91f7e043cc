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
  ["fills a missing index", null, 12],
  ["keeps a frozen index of 0", 0, 0],
])("freezeHandicapIndexes %s", (_, handicapIndex, expected) => {
  const players = freezeHandicapIndexes([buildTripPlayer("ann", { handicapIndex })], new Map([["ann", 12]]));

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
