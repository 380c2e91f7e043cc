import { findSharedBoard } from "@turncard/functions/board/findSharedBoard";
import { readDocument } from "@turncard/functions/database/documents";
import { getPersonalHandicapReference } from "@turncard/functions/handicaps/handicapDocuments";
import { readEntries, readOuting } from "@turncard/functions/outings/outingDocuments";
import { readTrip } from "@turncard/functions/trips/tripDocuments";
import { deleteOutingCallable } from "@turncard/lib/callables/outings";
import {
  moveTripDayCallable,
  removeTripDayCallable,
  renameTripCallable,
  saveTripDayCallable,
} from "@turncard/lib/callables/trips";
import type { Trip } from "@turncard/lib/schema/trip";
import type { User } from "@turncard/lib/schema/user";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { joinCaptainGroup, playTestOuting } from "../../dev/fixtures/groups";
import { createTestOuting, readEntryByName } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";
import { createTestTrip, joinTestTrip, openTestDay, playTestDay, readTripPlayerNames } from "../../dev/fixtures/trips";

let maya: User;
let trip: Trip;
beforeEach(async () => {
  maya = await createAccount("Maya Ortiz");
  trip = await createTestTrip({ captain: maya, players: ["Cal Foster"] });
});

function saveDay(dayId: string, date: string | null = null): Promise<null> {
  return callAs(maya, saveTripDayCallable, { tripId: trip.id, dayId, courseName: "", date });
}

async function readDayIds(): Promise<string[]> {
  return (await readTrip(trip.id)).days.map(({ id }) => id);
}

describe("penciled days", () => {
  test("two days can share a date", async () => {
    await Promise.all([saveDay("day1", "2027-05-14"), saveDay("day2", "2027-05-14")]);

    expect((await readTrip(trip.id)).days.map(({ date }) => date)).toEqual(["2027-05-14", "2027-05-14"]);
  });

  test("a day moves to its target index", async () => {
    await callAs(maya, moveTripDayCallable, { tripId: trip.id, dayId: "day2", targetIndex: 0 });

    expect(await readDayIds()).toEqual(["day2", "day1"]);
  });

  test("a removed day leaves the others", async () => {
    await callAs(maya, removeTripDayCallable, { tripId: trip.id, dayId: "day1" });

    expect(await readDayIds()).toEqual(["day2"]);
  });

  test("a 15th day is refused", async () => {
    await Promise.all(range(3, 15).map((dayNumber) => saveDay(`day${dayNumber}`)));

    await expect(saveDay("day15")).rejects.toMatchObject({ code: "tripDayLimit" });
  });

  test("an impossible date is refused", async () => {
    await expect(saveDay("day1", "2027-02-30")).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test.each([saveTripDayCallable, removeTripDayCallable])("$name refuses an opened day", async (callable) => {
    await openTestDay(trip, 1);

    const request = { tripId: trip.id, dayId: "day1", courseName: "", date: null };

    await expect(callAs(maya, callable, request)).rejects.toMatchObject({ code: "tripDayOpened" });
  });

  test("a day is penciled again once its outing is deleted", async () => {
    const { id: outingId } = await openTestDay(trip, 1);

    await callAs(maya, deleteOutingCallable, { outingId });

    expect((await readTrip(trip.id)).days[0]).toMatchObject({
      status: "penciled",
      outingId: null,
      courseName: "Heron Point",
    });
  });
});

describe("openTripDay", () => {
  test.each([
    ["without a course", { course: undefined }],
    ["without a date", { date: undefined }],
  ])("refuses a day %s", async (_, details) => {
    await expect(openTestDay(trip, 1, { details })).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("creates one outing for two simultaneous requests", async () => {
    const [first, second] = await Promise.all([openTestDay(trip, 1), openTestDay(trip, 1)]);

    expect(second.id).toBe(first.id);
  });

  test("keeps a player who sits out on the trip, with no entry", async () => {
    const outing = await openTestDay(trip, 1, { sittingOutNames: ["Cal Foster"] });

    expect(await readEntries(outing.id)).toMatchObject([{ displayName: "Maya Ortiz" }]);
    expect(await readTripPlayerNames(trip)).toEqual(["Maya Ortiz", "Cal Foster"]);
  });

  test("gives no strokes on day 2 to a player who had no index on day 1", async () => {
    await playTestDay(trip, 1, { "Cal Foster": 110 });

    const outing = await openTestDay(trip, 2);

    expect((await readEntryByName(outing, "Cal Foster")).playingHandicap).toBe(0);
  });

  test("converts the index frozen on day 1 for day 2's course, ignoring day 1's score", async () => {
    await playTestOuting({ captain: maya }, { "Cal Foster": 92 });
    await playTestDay(trip, 1, { "Cal Foster": 74 });

    const outing = await openTestDay(trip, 2, { details: { course: { ...HERON_POINT, rating: 74, slope: 113 } } });

    expect(await readEntryByName(outing, "Cal Foster")).toMatchObject({ handicapIndex: 20, playingHandicap: 22 });
  });
});

describe("a Sim day", () => {
  const SIM = { details: { isSim: true } };

  test("is marked on the trip", async () => {
    await openTestDay(trip, 1, SIM);

    expect((await readTrip(trip.id)).days).toMatchObject([{ isSim: true }, { isSim: false }]);
  });

  test("uses the Sim index frozen on day 1, ignoring day 1's score", async () => {
    await playTestOuting({ captain: maya }, { "Cal Foster": 92 });
    await playTestOuting({ captain: maya, ...SIM }, { "Cal Foster": 80 });
    await playTestDay(trip, 1, { "Cal Foster": 72 }, SIM);

    const outing = await openTestDay(trip, 2, SIM);

    expect((await readEntryByName(outing, "Cal Foster")).handicapIndex).toBe(8);
  });

  test("uses the outdoor index of a player with no Sim index, and does not make it a Sim seed", async () => {
    await playTestOuting({ captain: maya }, { "Cal Foster": 92 });

    const simDay = await openTestDay(trip, 1, SIM);
    const laterOuting = await createTestOuting({ captain: maya, players: ["Cal Foster"], ...SIM });

    expect((await readEntryByName(simDay, "Cal Foster")).handicapIndex).toBe(20);
    expect((await readEntryByName(laterOuting, "Cal Foster")).handicapIndex).toBeNull();
  });

  test("gives a late joiner their Sim index", async () => {
    const sam = await createAccount("Sam Whitlock");
    await joinCaptainGroup(maya, sam);
    await playTestOuting({ captain: maya, ...SIM }, { "Sam Whitlock": 80 });
    const outing = await openTestDay(trip, 1, SIM);

    await joinTestTrip(trip, sam);

    expect((await readEntryByName(outing, "Sam Whitlock")).handicapIndex).toBe(8);
  });

  test("does not carry a Sim index into an outdoor day", async () => {
    await playTestOuting({ captain: maya, ...SIM }, { "Cal Foster": 80 });
    await openTestDay(trip, 1, SIM);

    const outing = await openTestDay(trip, 2);

    expect((await readEntryByName(outing, "Cal Foster")).handicapIndex).toBeNull();
  });
});

describe("an opened day's name", () => {
  test("follows its new number on the public board", async () => {
    const { shareToken } = await openTestDay(trip, 1);

    await callAs(maya, moveTripDayCallable, { tripId: trip.id, dayId: "day2", targetIndex: 0 });

    expect((await findSharedBoard(shareToken))?.outing.name).toBe("Day 2 · Sandhills Trip");
  });

  test("follows the removal of an earlier day", async () => {
    const { id } = await openTestDay(trip, 2);

    await callAs(maya, removeTripDayCallable, { tripId: trip.id, dayId: "day1" });

    expect((await readOuting(id)).name).toBe("Day 1 · Sandhills Trip");
  });

  test("follows the trip's new name in a player's handicap history", async () => {
    await playTestDay(trip, 1, { "Maya Ortiz": 80 });

    await callAs(maya, renameTripCallable, { tripId: trip.id, name: "Bandon" });

    const { cards } = await readDocument(
      getPersonalHandicapReference({ groupId: trip.groupId, isSim: false }, maya.id),
    );
    expect(cards).toMatchObject([{ outingName: "Day 1 · Bandon" }]);
  });

  test("stays when a captain chose it", async () => {
    const { id } = await openTestDay(trip, 1, { details: { name: "The Opener" } });

    await callAs(maya, moveTripDayCallable, { tripId: trip.id, dayId: "day2", targetIndex: 0 });

    expect((await readOuting(id)).name).toBe("The Opener");
  });
});
