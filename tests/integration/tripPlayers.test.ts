import { readEntries } from "@turncard/functions/outings/outingDocuments";
import { refreshTrip } from "@turncard/functions/trips/refreshTrip";
import { readTrip } from "@turncard/functions/trips/tripDocuments";
import { deleteAccountCallable } from "@turncard/lib/callables/account";
import { linkGuestCallable } from "@turncard/lib/callables/claims";
import { removeGroupUserCallable } from "@turncard/lib/callables/groups";
import { joinOutingCallable, previewCodeCallable } from "@turncard/lib/callables/join";
import {
  addTripPlayersCallable,
  joinTripCallable,
  removeTripPlayerCallable,
  setTripHandicapCallable,
} from "@turncard/lib/callables/trips";
import type { Outing } from "@turncard/lib/schema/outing";
import type { Trip } from "@turncard/lib/schema/trip";
import type { User } from "@turncard/lib/schema/user";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { readMemberByName } from "../../dev/fixtures/groups";
import { readEntryByName } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";
import { createTestTrip, joinTestTrip, openTestDay, playTestDay, readTripPlayerNames } from "../../dev/fixtures/trips";

let maya: User;
let sam: User;
let trip: Trip;
/** The member id of Cal Foster, the trip's guest. */
let guestId: string;
beforeEach(async () => {
  [maya, sam] = await Promise.all([createAccount("Maya Ortiz"), createAccount("Sam Whitlock")]);
  trip = await createTestTrip({ captain: maya, players: [{ name: "Cal Foster", handicapIndex: 18 }] });
  guestId = (await readMemberByName(trip.groupId, "Cal Foster")).id;
});

async function readEntryNames({ id }: Outing): Promise<string[]> {
  return (await readEntries(id)).map(({ displayName }) => displayName);
}

describe("joinTrip", () => {
  test("enters a late joiner in the open day and not in the finished one", async () => {
    const finishedDay = await playTestDay(trip, 1, { "Maya Ortiz": 80 });
    const openDay = await openTestDay(trip, 2);

    await joinTestTrip(trip, sam);

    expect(await readEntryNames(finishedDay)).toEqual(["Maya Ortiz", "Cal Foster"]);
    expect(await readEntryNames(openDay)).toEqual(["Maya Ortiz", "Cal Foster", "Sam Whitlock"]);
  });

  test("carries a chosen name into a day that opens later", async () => {
    await callAs(sam, joinTripCallable, { code: trip.code, displayName: "Sammy", guestMemberId: null });
    await openTestDay(trip, 1);

    expect(await readEntryNames(await openTestDay(trip, 2))).toEqual(["Maya Ortiz", "Cal Foster", "Sammy"]);
  });

  test("gives one spot to a user who joins twice simultaneously", async () => {
    await Promise.all([joinTestTrip(trip, sam), joinTestTrip(trip, sam)]);

    expect(await readTripPlayerNames(trip)).toEqual(["Maya Ortiz", "Cal Foster", "Sam Whitlock"]);
  });

  test("fills foursomes of four from six simultaneous joins", async () => {
    const outing = await openTestDay(trip, 1);
    const users = await Promise.all(range(6).map((index) => createAccount(`Player ${index}`)));

    await Promise.all(users.map((user) => joinTestTrip(trip, user)));

    expect((await readEntries(outing.id)).map(({ foursome }) => foursome)).toEqual([1, 1, 1, 1, 2, 2, 2, 2]);
  });

  test("refuses an outing's code", async () => {
    const { code } = await openTestDay(trip, 1);

    await expect(joinTestTrip({ ...trip, code }, sam)).rejects.toMatchObject({ code: "unknownCode" });
  });
});

describe("a guest's spot", () => {
  test("is offered to the user who signed up under that name", async () => {
    const preview = await callAs(await createAccount("Cal Foster"), previewCodeCallable, { code: trip.code });

    expect(preview).toMatchObject({ kind: "trip", name: "Sandhills Trip", hasJoined: false, guestMemberId: guestId });
  });

  test("passes to that user with its entry in the open day", async () => {
    const outing = await openTestDay(trip, 1);
    const cal = await createAccount("Cal Foster");

    await joinTestTrip(trip, cal, guestId);

    expect(await readEntries(outing.id)).toMatchObject([{ userId: maya.id }, { userId: cal.id, playingHandicap: 18 }]);
  });

  test("is refused to a user with another name", async () => {
    await expect(joinTestTrip(trip, sam, guestId)).rejects.toMatchObject({ code: "tripSpotTaken" });
  });

  test("reserves its name", async () => {
    const request = callAs(sam, joinTripCallable, { code: trip.code, displayName: "cal foster", guestMemberId: null });

    await expect(request).rejects.toMatchObject({ code: "nameReserved" });
  });

  describe("that is owed money, so that claiming it needs approval", () => {
    let cal: User;
    beforeEach(async () => {
      await playTestDay(
        trip,
        1,
        { "Maya Ortiz": 90, "Cal Foster": 72 },
        { details: { game: { type: "skins", stakeCents: 500 } } },
      );
      cal = await createAccount("Cal Foster");
      await joinTestTrip(trip, cal, guestId);
    });

    test("gets one entry, the user's, in a day that opens meanwhile", async () => {
      await refreshTrip(trip.id);

      const outing = await openTestDay(trip, 2);

      expect(await readEntries(outing.id)).toMatchObject([
        { userId: maya.id },
        { userId: cal.id, playingHandicap: 18 },
      ]);
    });

    test("is one player once a captain approves", async () => {
      await openTestDay(trip, 2);

      await callAs(maya, linkGuestCallable, { groupId: trip.groupId, guestId, userId: cal.id });

      expect((await readTrip(trip.id)).players).toMatchObject([{ userId: maya.id }, { userId: cal.id }]);
    });
  });
});

test("joining a day by its own code joins the trip", async () => {
  const { code } = await openTestDay(trip, 1);

  await callAs(sam, joinOutingCallable, { code, displayName: "Sam Whitlock", spot: { kind: "newFoursome" } });

  expect((await readTrip(trip.id)).participantUserIds).toEqual([maya.id, sam.id]);
});

test("leaving the group ends a player's access to the trip", async () => {
  await joinTestTrip(trip, sam);

  await callAs(sam, removeGroupUserCallable, { groupId: trip.groupId, userId: sam.id });

  expect((await readTrip(trip.id)).participantUserIds).toEqual([maya.id]);
});

test("deleting an account removes its chosen name from the trip", async () => {
  await callAs(sam, joinTripCallable, { code: trip.code, displayName: "Sammy", guestMemberId: null });

  await callAs(sam, deleteAccountCallable, null);

  expect(await readTripPlayerNames(trip)).toEqual(["Maya Ortiz", "Cal Foster", "Former player"]);
});

describe("addTripPlayers", () => {
  test("skips a player who is already on the trip", async () => {
    await callAs(maya, addTripPlayersCallable, {
      tripId: trip.id,
      players: [{ name: "cal foster" }, { name: "Jo Lindqvist" }],
    });

    expect(await readTripPlayerNames(trip)).toEqual(["Maya Ortiz", "Cal Foster", "Jo Lindqvist"]);
  });

  test("gives a player who is already on the trip the handicap in the list", async () => {
    await callAs(maya, addTripPlayersCallable, {
      tripId: trip.id,
      players: [{ name: "Maya Ortiz", handicapIndex: 10 }],
    });

    expect((await readEntryByName(await openTestDay(trip, 1), "Maya Ortiz")).playingHandicap).toBe(10);
  });

  test("refuses a 289th player", async () => {
    const players = range(287).map((index) => ({ name: `Guest ${index}` }));

    await expect(callAs(maya, addTripPlayersCallable, { tripId: trip.id, players })).rejects.toMatchObject({
      code: "tripFull",
    });
  });
});

test("setTripHandicap applies to the next day that opens", async () => {
  await openTestDay(trip, 1);

  await callAs(maya, setTripHandicapCallable, { tripId: trip.id, memberId: guestId, handicapIndex: 9 });

  expect((await readEntryByName(await openTestDay(trip, 2), "Cal Foster")).playingHandicap).toBe(9);
});

describe("removeTripPlayer", () => {
  test("removes a player who is in no day", async () => {
    await callAs(maya, removeTripPlayerCallable, { tripId: trip.id, memberId: guestId });

    expect(await readTripPlayerNames(trip)).toEqual(["Maya Ortiz"]);
  });

  test("refuses a player who is in an opened day", async () => {
    await openTestDay(trip, 1);

    const request = callAs(maya, removeTripPlayerCallable, { tripId: trip.id, memberId: guestId });

    await expect(request).rejects.toMatchObject({ code: "tripPlayerEntered" });
  });
});
