import { randomUUID } from "node:crypto";
import { findLedger } from "@turncard/functions/settlement/ledgerDocuments";
import { readTrip } from "@turncard/functions/trips/tripDocuments";
import { previewCodeCallable } from "@turncard/lib/callables/join";
import {
  addTripPlayersCallable,
  createTripCallable,
  deleteTripCallable,
  moveTripDayCallable,
  openTripDayCallable,
  removeTripDayCallable,
  removeTripPlayerCallable,
  renameTripCallable,
  saveTripDayCallable,
  setTripHandicapCallable,
} from "@turncard/lib/callables/trips";
import type { Trip } from "@turncard/lib/schema/trip";
import type { User } from "@turncard/lib/schema/user";
import { buildOuting } from "@turncard/lib/testing/buildDocuments";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { reopenTestOuting } from "../../dev/fixtures/finishOuting";
import { callAs } from "../../dev/fixtures/server";
import { createTestTrip, joinTestTrip, openTestDay, playTestDay } from "../../dev/fixtures/trips";

const SKINS = { details: { game: { type: "skins", stakeCents: 500 } } } as const;

let maya: User;
let trip: Trip;
beforeEach(async () => {
  maya = await createAccount("Maya Ortiz");
  trip = await createTestTrip({ captain: maya, players: ["Cal Foster"] });
});

describe("createTrip", () => {
  test("creates an empty trip with a code and the captain as its player", async () => {
    const tripId = randomUUID();

    await callAs(maya, createTripCallable, { tripId, groupId: null });

    expect(await readTrip(tripId)).toMatchObject({
      days: [],
      code: expect.stringMatching(/^[A-Z2-9]{6}$/),
      players: [{ name: "Maya Ortiz" }],
    });
  });

  test("changes nothing when the request is repeated", async () => {
    await callAs(maya, createTripCallable, { tripId: trip.id, groupId: null });

    expect(await readTrip(trip.id)).toEqual(trip);
  });
});

describe("settlement", () => {
  test("nets both days into one transfer", async () => {
    await playTestDay(trip, 1, { "Maya Ortiz": 72, "Cal Foster": 90 }, SKINS);
    await playTestDay(
      trip,
      2,
      { "Maya Ortiz": 90, "Cal Foster": 72 },
      { details: { game: { type: "skins", stakeCents: 100 } } },
    );

    expect((await findLedger({ kind: "trip", id: trip.id }))?.transfers).toMatchObject([{ amountCents: 7200 }]);
  });

  test("leaves a day with no transfer of its own", async () => {
    const { id } = await playTestDay(trip, 1, { "Maya Ortiz": 72, "Cal Foster": 90 }, SKINS);

    expect((await findLedger({ kind: "outing", id }))?.transfers).toEqual([]);
  });

  test("drops a reopened day", async () => {
    await reopenTestOuting(await playTestDay(trip, 1, { "Maya Ortiz": 72, "Cal Foster": 90 }, SKINS));

    expect((await findLedger({ kind: "trip", id: trip.id }))?.transfers).toEqual([]);
  });
});

describe("deleteTrip", () => {
  test("invalidates the code", async () => {
    await callAs(maya, deleteTripCallable, { tripId: trip.id });

    await expect(callAs(maya, previewCodeCallable, { code: trip.code })).rejects.toMatchObject({ code: "unknownCode" });
  });

  test("succeeds again when repeated", async () => {
    await callAs(maya, deleteTripCallable, { tripId: trip.id });

    await expect(callAs(maya, deleteTripCallable, { tripId: trip.id })).resolves.toBeNull();
  });

  test("refuses a trip with an opened day", async () => {
    await openTestDay(trip, 1);

    await expect(callAs(maya, deleteTripCallable, { tripId: trip.id })).rejects.toMatchObject({
      code: "tripHasOpenedDays",
    });
  });
});

test.each([
  createTripCallable,
  renameTripCallable,
  deleteTripCallable,
  saveTripDayCallable,
  moveTripDayCallable,
  removeTripDayCallable,
  openTripDayCallable,
  addTripPlayersCallable,
  setTripHandicapCallable,
  removeTripPlayerCallable,
])("$name refuses a player who is not a captain", async (callable) => {
  const sam = await createAccount("Sam Whitlock");
  await joinTestTrip(trip, sam);
  const dayFields = { dayId: "day1", courseName: "", date: null, targetIndex: 0, details: buildOuting() };
  const playerFields = { players: [], memberId: "id", handicapIndex: 0 };

  const request = {
    tripId: trip.id,
    groupId: trip.groupId,
    name: "Mine",
    ...dayFields,
    ...playerFields,
  };

  await expect(callAs(sam, callable, request)).rejects.toMatchObject({ code: "notCaptain" });
});
