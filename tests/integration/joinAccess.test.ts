import { readGroup } from "@turncard/functions/access/roles";
import { runGroupTransaction } from "@turncard/functions/groups/groupDocuments";
import { addGuestMember } from "@turncard/functions/groups/members";
import { readOuting } from "@turncard/functions/outings/outingDocuments";
import { readTrip } from "@turncard/functions/trips/tripDocuments";
import { claimGuestCallable, linkGuestCallable } from "@turncard/lib/callables/claims";
import { removeGroupUserCallable } from "@turncard/lib/callables/groups";
import { previewCodeCallable, replaceJoinCodeCallable } from "@turncard/lib/callables/join";
import type { ClaimKey } from "@turncard/lib/schema/claim";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { joinCaptainGroup, readMemberByName } from "../../dev/fixtures/groups";
import { createTestOuting, joinGuestSpot } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";
import { createTestTrip, joinTestTrip, openTestDay } from "../../dev/fixtures/trips";

let maya: User;
let sam: User;
let outing: Outing;

beforeEach(async () => {
  [maya, sam] = await Promise.all([createAccount("Maya Ortiz"), createAccount("Sam Whitlock")]);
  outing = await joinCaptainGroup(maya, sam);
});

function removeSam(caller: User): Promise<null> {
  return callAs(caller, removeGroupUserCallable, { groupId: outing.groupId, userId: sam.id });
}

/** Lists a guest in a new outing, and returns the key of Sam's claim on that guest. */
async function addGuest(name: string, email: string | null): Promise<ClaimKey> {
  const { groupId } = await createTestOuting({ captain: maya, players: [{ name, email }] });
  return { groupId, guestId: (await readMemberByName(groupId, name)).id, userId: sam.id };
}

async function readGroupUserIds(): Promise<string[]> {
  return (await readGroup(outing.groupId)).userIds;
}

describe("an account that a captain removed", () => {
  beforeEach(async () => {
    await removeSam(maya);
  });

  test("cannot preview the group's outing", async () => {
    const preview = callAs(sam, previewCodeCallable, { code: outing.code });

    await expect(preview).rejects.toMatchObject({ code: "removedFromGroup" });
  });

  test("cannot take its former spot", async () => {
    await expect(joinGuestSpot(outing, sam)).rejects.toMatchObject({ code: "removedFromGroup" });

    expect(await readGroupUserIds()).toEqual([maya.id]);
  });

  test("cannot join an outing that was created later", async () => {
    await expect(joinCaptainGroup(maya, sam)).rejects.toMatchObject({ code: "removedFromGroup" });
  });

  test("cannot join the group's trip", async () => {
    const trip = await createTestTrip({ captain: maya });

    await expect(joinTestTrip(trip, sam)).rejects.toMatchObject({ code: "removedFromGroup" });
  });

  test("cannot clear the removal by asking to leave", async () => {
    await removeSam(sam);

    await expect(joinGuestSpot(outing, sam)).rejects.toMatchObject({ code: "removedFromGroup" });
  });

  test("joins another group", async () => {
    const cal = await createAccount("Cal Foster");

    const { groupId } = await joinCaptainGroup(cal, sam);

    expect((await readGroup(groupId)).userIds).toEqual([cal.id, sam.id]);
  });

  test("joins again once a captain lists a player with its email", async () => {
    await addGuest("Sam Whitlock", sam.email);

    await joinGuestSpot(outing, sam);

    expect(await readGroupUserIds()).toEqual([maya.id, sam.id]);
  });

  test("is refused again after a second removal", async () => {
    await addGuest("Sam Whitlock", sam.email);
    await joinGuestSpot(outing, sam);

    await removeSam(maya);

    await expect(joinGuestSpot(outing, sam)).rejects.toMatchObject({ code: "removedFromGroup" });
  });

  test("uses the group's codes once a captain approves its claim", async () => {
    const { groupId } = outing;
    const namesake = await runGroupTransaction(groupId, async (transaction) =>
      addGuestMember(transaction, groupId, "Sam Whitlock"),
    );
    const key = { groupId, guestId: namesake.id, userId: sam.id };
    await callAs(sam, claimGuestCallable, key);

    await callAs(maya, linkGuestCallable, key);

    expect(await callAs(sam, previewCodeCallable, { code: outing.code })).toMatchObject({ outingId: outing.id });
  });
});

test("a removed account cannot claim a guest by an email that was entered before the removal", async () => {
  const key = await addGuest("Sammy W", sam.email);

  await removeSam(maya);

  await expect(callAs(sam, claimGuestCallable, key)).rejects.toMatchObject({ code: "claimNotOffered" });
});

test("an account that left by itself joins again", async () => {
  await removeSam(sam);

  await joinGuestSpot(outing, sam);

  expect(await readGroupUserIds()).toEqual([maya.id, sam.id]);
});

describe("replaceJoinCode", () => {
  function replaceOutingCode(caller: User): Promise<null> {
    return callAs(caller, replaceJoinCodeCallable, { scope: { kind: "outing", id: outing.id } });
  }

  test("makes the old code unknown", async () => {
    await replaceOutingCode(maya);

    const preview = callAs(sam, previewCodeCallable, { code: outing.code });

    await expect(preview).rejects.toMatchObject({ code: "unknownCode" });
  });

  test("gives an outing a code that opens it", async () => {
    await replaceOutingCode(maya);

    const { code } = await readOuting(outing.id);
    expect(await callAs(sam, previewCodeCallable, { code })).toMatchObject({ outingId: outing.id, hasJoined: true });
  });

  test("gives a trip a new code that opens it", async () => {
    const trip = await createTestTrip({ captain: maya });

    await callAs(maya, replaceJoinCodeCallable, { scope: { kind: "trip", id: trip.id } });

    const { code } = await readTrip(trip.id);
    expect(code).not.toBe(trip.code);
    expect(await callAs(sam, previewCodeCallable, { code })).toMatchObject({ tripId: trip.id });
  });

  test("makes the old code of a trip's opened day unknown", async () => {
    const trip = await createTestTrip({ captain: maya });
    const { code } = await openTestDay(trip, 1);

    await callAs(maya, replaceJoinCodeCallable, { scope: { kind: "trip", id: trip.id } });

    await expect(callAs(sam, previewCodeCallable, { code })).rejects.toMatchObject({ code: "unknownCode" });
  });

  test("refuses a member who is not a captain", async () => {
    await expect(replaceOutingCode(sam)).rejects.toMatchObject({ code: "notCaptain" });
  });
});
