import { runGroupTransaction } from "@turncard/functions/groups/groupDocuments";
import { addGuestMember } from "@turncard/functions/groups/members";
import { getOutingReference, readEntries, readOuting } from "@turncard/functions/outings/outingDocuments";
import { joinOutingCallable, previewCodeCallable, type SpotChoice } from "@turncard/lib/callables/join";
import { joinTripCallable } from "@turncard/lib/callables/trips";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { getFullName } from "@turncard/lib/text/names";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestOuting, joinGuestSpot, type PlayerFixture, readEntryByName } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";
import { createTestTrip, joinTestTrip, openTestDay } from "../../dev/fixtures/trips";

async function createOutingWith(...guests: PlayerFixture[]): Promise<Outing> {
  return createTestOuting({ captain: await createAccount("Maya Ortiz"), players: ["Maya Ortiz", ...guests] });
}

function joinOuting(user: User, outing: Outing, spot: SpotChoice, displayName = getFullName(user)): Promise<unknown> {
  return callAs(user, joinOutingCallable, { code: outing.code, displayName, spot });
}

describe("previewCode", () => {
  test("accepts a code in lower case with spaces", async () => {
    const outing = await createOutingWith();
    const code = [...outing.code.toLowerCase()].join(" ");

    const preview = await callAs(await createAccount("Sam Whitlock"), previewCodeCallable, { code });

    expect(preview).toMatchObject({ name: "Saturday Skins", captainName: "Maya Ortiz", hasJoined: false });
  });

  test("offers a guest spot whose name differs only in case and accents", async () => {
    const { code } = await createOutingWith({ name: "JOSE nunez", handicapIndex: 12 });

    const preview = await callAs(await createAccount("José Núñez"), previewCodeCallable, { code });

    expect(preview).toMatchObject({ guestSpots: [{ foursome: 1, playingHandicap: 12, playerNames: ["Maya Ortiz"] }] });
  });

  test("refuses an unknown code", async () => {
    const preview = callAs(await createAccount("Sam Whitlock"), previewCodeCallable, { code: "000000" });

    await expect(preview).rejects.toMatchObject({ code: "unknownCode" });
  });

  test("refuses a right code after 20 wrong ones", async () => {
    const { code } = await createOutingWith();
    const sam = await createAccount("Sam Whitlock");
    await Promise.allSettled(range(20).map(() => callAs(sam, previewCodeCallable, { code: "000000" })));

    await expect(callAs(sam, previewCodeCallable, { code })).rejects.toMatchObject({ code: "wrongCodeLimit" });
  });

  test("refuses a finished outing", async () => {
    const { id, code } = await createOutingWith();
    await getOutingReference(id).update({ status: "finished" });

    const preview = callAs(await createAccount("Sam Whitlock"), previewCodeCallable, { code });

    await expect(preview).rejects.toMatchObject({ code: "joinClosed" });
  });

  test("refuses an outing with 288 players", async () => {
    const { code } = await createOutingWith(...range(287).map((index) => `Guest ${index}`));

    const preview = callAs(await createAccount("Sam Whitlock"), previewCodeCallable, { code });

    await expect(preview).rejects.toMatchObject({ code: "outingFull" });
  });
});

describe("joinOuting", () => {
  test("takes a guest spot without adding an entry", async () => {
    const outing = await createOutingWith({ name: "Sam Whitlock", handicapIndex: 12 });
    const sam = await createAccount("Sam Whitlock");

    await joinGuestSpot(outing, sam);

    expect(await readEntries(outing.id)).toMatchObject([{}, { userId: sam.id, playingHandicap: 12 }]);
  });

  test("refuses a guest spot under another name", async () => {
    const outing = await createOutingWith("Cal Foster");
    const { id: entryId } = await readEntryByName(outing, "Cal Foster");

    const join = joinOuting(await createAccount("Sam Whitlock"), outing, { kind: "guestSpot", entryId });

    await expect(join).rejects.toMatchObject({ code: "spotTaken" });
  });

  test("refuses an edited name that belongs to a guest", async () => {
    const outing = await createOutingWith("Cal Foster");

    const join = joinOuting(await createAccount("Sam Whitlock"), outing, { kind: "newFoursome" }, "cal foster");

    await expect(join).rejects.toMatchObject({ code: "nameReserved" });
  });

  test("refuses another guest's name for a guest spot, and leaves the spot unclaimed", async () => {
    const outing = await createOutingWith("Sam Whitlock", "Cal Foster");
    const { id: entryId } = await readEntryByName(outing, "Sam Whitlock");

    const join = joinOuting(await createAccount("Sam Whitlock"), outing, { kind: "guestSpot", entryId }, "Cal Foster");

    await expect(join).rejects.toMatchObject({ code: "nameReserved" });
    expect(await readEntryByName(outing, "Sam Whitlock")).toMatchObject({ userId: null });
  });

  test("refuses a finished outing", async () => {
    const outing = await createOutingWith();
    await getOutingReference(outing.id).update({ status: "finished" });

    const join = joinOuting(await createAccount("Sam Whitlock"), outing, { kind: "newFoursome" });

    await expect(join).rejects.toMatchObject({ code: "joinClosed" });
  });

  test("refuses a 289th player", async () => {
    const outing = await createOutingWith(...range(287).map((index) => `Guest ${index}`));

    const join = joinOuting(await createAccount("Sam Whitlock"), outing, { kind: "newFoursome" });

    await expect(join).rejects.toMatchObject({ code: "outingFull" });
  });

  test("refuses a new foursome after foursome 288", async () => {
    const outing = await createOutingWith({ name: "Cal Foster", foursome: 288 });

    const join = joinOuting(await createAccount("Sam Whitlock"), outing, { kind: "newFoursome" });

    await expect(join).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a group's 1,001st member", async () => {
    const outing = await createOutingWith();
    await runGroupTransaction(outing.groupId, async (transaction) => {
      for (const index of range(999)) addGuestMember(transaction, outing.groupId, `Guest ${index}`);
    });

    const join = joinOuting(await createAccount("Sam Whitlock"), outing, { kind: "newFoursome" });

    await expect(join).rejects.toMatchObject({ code: "groupFull" });
  });

  test("gives a new entry its foursome's starting hole", async () => {
    const outing = await createOutingWith({ name: "Cal Foster", foursome: 2, startHole: 7 });

    await joinOuting(await createAccount("Sam Whitlock"), outing, { kind: "foursome", foursome: 2 });

    expect(await readEntryByName(outing, "Sam Whitlock")).toMatchObject({ foursome: 2, startHole: 7 });
  });

  test("records the foursome that the user may score for", async () => {
    const outing = await createOutingWith();
    const sam = await createAccount("Sam Whitlock");

    await joinOuting(sam, outing, { kind: "newFoursome" });

    expect((await readOuting(outing.id)).foursomeByUserId[sam.id]).toBe(2);
  });

  test("creates one entry when a user joins twice at once", async () => {
    const outing = await createOutingWith();
    const sam = await createAccount("Sam Whitlock");

    await Promise.all(range(2).map(() => joinOuting(sam, outing, { kind: "newFoursome" })));

    expect(await readEntries(outing.id)).toHaveLength(2);
  });

  test("fills a foursome to five under simultaneous joins", async () => {
    const outing = await createOutingWith();
    const users = await Promise.all(range(8).map((index) => createAccount(`Player ${index}`)));

    await Promise.allSettled(users.map((user) => joinOuting(user, outing, { kind: "foursome", foursome: 1 })));

    expect(await readEntries(outing.id)).toHaveLength(5);
  });
});

describe("joinTrip", () => {
  test("gives a guest spot's entry in the open day the edited name", async () => {
    const trip = await createTestTrip({ captain: await createAccount("Maya Ortiz"), players: ["Sam Whitlock"] });
    const outing = await openTestDay(trip, 1);
    const { memberId: guestMemberId } = await readEntryByName(outing, "Sam Whitlock");
    const sam = await createAccount("Sam Whitlock");

    await callAs(sam, joinTripCallable, { code: trip.code, displayName: "Sammy", guestMemberId });

    expect(await readEntryByName(outing, "Sammy")).toMatchObject({ userId: sam.id });
  });

  test("refuses a guest's name in a repeated request", async () => {
    const trip = await createTestTrip({ captain: await createAccount("Maya Ortiz"), players: ["Cal Foster"] });
    const sam = await createAccount("Sam Whitlock");
    await joinTestTrip(trip, sam);

    const join = callAs(sam, joinTripCallable, { code: trip.code, displayName: "Cal Foster", guestMemberId: null });

    await expect(join).rejects.toMatchObject({ code: "nameReserved" });
  });
});
