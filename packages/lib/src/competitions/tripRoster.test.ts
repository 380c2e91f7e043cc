import { describe, expect, test } from "vitest";
import { buildMemberIndex, buildTripPlayer } from "../testing/buildCompetitions";
import { reconcileTripPlayers, selectLateFoursome } from "./tripRoster";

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

    const players = reconcileTripPlayers(
      [player],
      [{ memberId: "ann", isSim: false, handicapIndex: 8 }],
      mergedMembers,
    );

    expect(players).toMatchObject([{ handicapIndex: 8 }]);
  });

  test("adds a member with entries in two days once", () => {
    const entry = { memberId: "ann", isSim: false, handicapIndex: 8 };

    expect(reconcileTripPlayers([], [entry, entry], mergedMembers)).toMatchObject([
      { memberId: "ann", handicapIndex: 8 },
    ]);
  });

  test("does not take an outdoor index from a Sim day's entry", () => {
    const players = reconcileTripPlayers([], [{ memberId: "ann", isSim: true, handicapIndex: 8 }], mergedMembers);

    expect(players).toMatchObject([{ handicapIndex: null, simHandicapIndex: 8, isHandicapFrozen: false }]);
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

describe("selectLateFoursome", () => {
  const entry = { foursome: 2, startHole: 14 };

  test("joins the last foursome while it is short of four", () => {
    expect(selectLateFoursome([entry, entry, entry], "back")).toEqual({ foursome: 2, startHole: 14 });
  });

  test("starts a new foursome on the first hole when the last is full", () => {
    expect(selectLateFoursome([entry, entry, entry, entry], "back")).toEqual({ foursome: 3, startHole: 10 });
  });
});
