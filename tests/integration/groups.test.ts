import { randomUUID } from "node:crypto";
import { readGroup } from "@turncard/functions/access/roles";
import { openCollection, readDocuments } from "@turncard/functions/database/documents";
import { readMembers } from "@turncard/functions/groups/members";
import { readOuting } from "@turncard/functions/outings/outingDocuments";
import { claimGuestCallable } from "@turncard/lib/callables/claims";
import {
  createGroupCallable,
  deleteCourseCallable,
  removeGroupUserCallable,
  renameGroupCallable,
  setCaptainCallable,
} from "@turncard/lib/callables/groups";
import { getCourseCollection } from "@turncard/lib/schema/course";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import {
  joinCaptainGroup,
  playTestOuting,
  readGroupHandicap,
  readMemberByName,
  readPersonalIndex,
} from "../../dev/fixtures/groups";
import { callAs } from "../../dev/fixtures/server";

let maya: User;
let sam: User;
let outing: Outing;
let groupId: string;

beforeEach(async () => {
  maya = await createAccount("Maya Ortiz");
  sam = await createAccount("Sam Whitlock");
  outing = await joinCaptainGroup(maya, sam);
  groupId = outing.groupId;
});

function leaveGroup(user: User): Promise<null> {
  return callAs(user, removeGroupUserCallable, { groupId, userId: user.id });
}

describe("createGroup", () => {
  test("creates one group and one member for a request sent twice", async () => {
    const request = { groupId: randomUUID(), name: "Tuesday Nine" };

    await Promise.all([callAs(sam, createGroupCallable, request), callAs(sam, createGroupCallable, request)]);

    expect(await readGroup(request.groupId)).toMatchObject({ name: "Tuesday Nine", captainIds: [sam.id] });
    expect(await readMembers(request.groupId)).toMatchObject([{ userId: sam.id }]);
  });

  test("refuses a blank name", async () => {
    const request = callAs(sam, createGroupCallable, { groupId: randomUUID(), name: "  " });

    await expect(request).rejects.toMatchObject({ code: "invalidRequest" });
  });
});

describe("a captain", () => {
  test("renames the group", async () => {
    await callAs(maya, renameGroupCallable, { groupId, name: "Saturday Regulars" });

    expect(await readGroup(groupId)).toMatchObject({ name: "Saturday Regulars" });
  });

  test("deletes a saved course", async () => {
    const courses = openCollection(getCourseCollection(groupId));
    const [course] = await readDocuments(courses);

    await callAs(maya, deleteCourseCallable, { groupId, courseId: course?.id ?? "" });

    expect(await readDocuments(courses)).toEqual([]);
  });

  test("appoints another captain", async () => {
    await callAs(maya, setCaptainCallable, { groupId, userId: sam.id, isCaptain: true });

    expect(await readGroup(groupId)).toMatchObject({ captainIds: [maya.id, sam.id] });
  });

  test("cannot appoint an account outside the group", async () => {
    const request = callAs(maya, setCaptainCallable, { groupId, userId: "outsider", isCaptain: true });

    await expect(request).rejects.toMatchObject({ code: "notFound" });
  });

  test("cannot step down as the only captain", async () => {
    const request = callAs(maya, setCaptainCallable, { groupId, userId: maya.id, isCaptain: false });

    await expect(request).rejects.toMatchObject({ code: "lastCaptain" });
  });
});

test.each([
  ["replace the group", () => callAs(sam, createGroupCallable, { groupId, name: "Mine" })],
  ["rename the group", () => callAs(sam, renameGroupCallable, { groupId, name: "Mine" })],
  ["delete a course", () => callAs(sam, deleteCourseCallable, { groupId, courseId: "course" })],
  ["appoint a captain", () => callAs(sam, setCaptainCallable, { groupId, userId: sam.id, isCaptain: true })],
  ["remove another account", () => callAs(sam, removeGroupUserCallable, { groupId, userId: maya.id })],
])("a member who is not a captain cannot %s", async (_title, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({ code: "notCaptain" });
});

describe("leaving", () => {
  test("ends access to the group and its outings", async () => {
    await leaveGroup(sam);

    const { participantUserIds, foursomeByUserId } = await readOuting(outing.id);
    expect(await readGroup(groupId)).toMatchObject({ userIds: [maya.id] });
    expect(participantUserIds).toEqual([maya.id]);
    expect(foursomeByUserId).toEqual({ [maya.id]: 1 });
  });

  test("hands the group and its outings to the next captain", async () => {
    await leaveGroup(maya);

    expect(await readGroup(groupId)).toMatchObject({ captainIds: [sam.id] });
    expect(await readOuting(outing.id)).toMatchObject({ createdBy: sam.id, participantUserIds: [sam.id] });
  });

  test("leaves the rounds with the group and takes them out of the personal handicap", async () => {
    await playTestOuting({ captain: maya }, { "Sam Whitlock": 84 });

    await leaveGroup(sam);

    expect(await readGroupHandicap(groupId, "Sam Whitlock")).toMatchObject({ index: 12 });
    expect(await readPersonalIndex(sam)).toBeNull();
  });

  test("lets the user claim their rounds back after joining again", async () => {
    await playTestOuting({ captain: maya }, { "Sam Whitlock": 84 });
    const { id: guestId } = await readMemberByName(groupId, "Sam Whitlock");
    await leaveGroup(sam);
    await joinCaptainGroup(maya, sam);

    await callAs(sam, claimGuestCallable, { groupId, guestId });

    expect(await readPersonalIndex(sam)).toBe(12);
  });

  test("gives a removed account no way back in through a claim", async () => {
    const { id: guestId } = await readMemberByName(groupId, "Sam Whitlock");
    await callAs(maya, removeGroupUserCallable, { groupId, userId: sam.id });

    await expect(callAs(sam, claimGuestCallable, { groupId, guestId })).rejects.toMatchObject({
      code: "claimNotOffered",
    });
  });
});
