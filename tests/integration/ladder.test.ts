import { readDocument } from "@turncard/functions/database/documents";
import { getChallengeReference } from "@turncard/functions/ladders/ladderDocuments";
import { renameAccountCallable } from "@turncard/lib/callables/account";
import { linkGuestCallable, undoClaimCallable } from "@turncard/lib/callables/claims";
import {
  correctMatchCallable,
  createLadderCallable,
  crownChampionCallable,
  deleteLadderCallable,
  joinLadderCallable,
  type LadderKey,
  relaunchLadderCallable,
  updateLadderCallable,
  voidChallengeCallable,
} from "@turncard/lib/callables/ladders";
import { beforeAll, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { joinCaptainGroup, readMemberByName } from "../../dev/fixtures/groups";
import {
  CHALLENGER_WIN,
  challengeRungAbove,
  createGroupWithLadder,
  type GroupWithLadder,
  playLadderMatch,
  readChallengeStatuses,
  readLadder,
  readRungNames,
} from "../../dev/fixtures/ladders";
import { callAs } from "../../dev/fixtures/server";

async function readMemberIds(key: LadderKey): Promise<string[]> {
  return (await readLadder(key)).rungs.map(({ memberId }) => memberId);
}

describe("refusals", () => {
  let fixture: GroupWithLadder;
  beforeAll(async () => {
    fixture = await createGroupWithLadder();
  });

  test.each([
    createLadderCallable,
    updateLadderCallable,
    deleteLadderCallable,
    crownChampionCallable,
    relaunchLadderCallable,
    voidChallengeCallable,
    correctMatchCallable,
  ])("$name refuses a player who is not a captain", async (callable) => {
    const memberIds = await readMemberIds(fixture.key);
    const request = {
      ...fixture.key,
      name: "Mine",
      memberIds,
      baseMemberIds: memberIds,
      challengeId: "id",
      result: CHALLENGER_WIN,
    };

    await expect(callAs(fixture.sam, callable, request)).rejects.toMatchObject({ code: "notCaptain" });
  });

  test.each([
    ["one player", ["a"], "invalidRequest"],
    ["a player on two rungs", ["a", "a"], "invalidRequest"],
    ["players from outside the group", ["a", "b"], "notFound"],
  ])("createLadder refuses %s", async (_, memberIds, code) => {
    const request = { groupId: fixture.groupId, ladderId: "new", name: "Ladder", memberIds };

    await expect(callAs(fixture.maya, createLadderCallable, request)).rejects.toMatchObject({ code });
  });

  test("joinLadder refuses someone outside the group", async () => {
    const request = callAs(await createAccount("Jo Lindqvist"), joinLadderCallable, fixture.key);

    await expect(request).rejects.toMatchObject({ code: "notMember" });
  });
});

describe("updateLadder", () => {
  test("voids a challenge whose players it separates", async () => {
    const { key, maya, sam } = await createGroupWithLadder();
    await challengeRungAbove(key, sam);
    const baseMemberIds = await readMemberIds(key);

    await callAs(maya, updateLadderCallable, {
      ...key,
      name: "Ladder",
      baseMemberIds,
      memberIds: [...baseMemberIds].reverse(),
    });

    expect(await readChallengeStatuses(key)).toEqual(["void"]);
  });

  test("renumbers an open challenge when a rung above it is removed", async () => {
    const { key, maya, sam } = await createGroupWithLadder();
    const { challengeId } = await challengeRungAbove(key, sam);
    const baseMemberIds = await readMemberIds(key);

    await callAs(maya, updateLadderCallable, {
      ...key,
      name: "Ladder",
      baseMemberIds,
      memberIds: baseMemberIds.slice(1),
    });

    const challenge = await readDocument(getChallengeReference(await readLadder(key), challengeId));
    expect(challenge).toMatchObject({ status: "issued", rungNumber: 1 });
  });

  test("refuses an edit that would revert a result reported meanwhile", async () => {
    const { key, maya, sam } = await createGroupWithLadder();
    const baseMemberIds = await readMemberIds(key);
    await playLadderMatch(key, sam, CHALLENGER_WIN);

    const request = callAs(maya, updateLadderCallable, {
      ...key,
      name: "Ladder",
      baseMemberIds,
      memberIds: baseMemberIds,
    });

    await expect(request).rejects.toMatchObject({ code: "ladderChanged" });
  });
});

test("a newcomer who joins twice gets one rung, the last", async () => {
  const { key, dev } = await createGroupWithLadder(["Maya Ortiz", "Sam Whitlock"]);

  await Promise.all([callAs(dev, joinLadderCallable, key), callAs(dev, joinLadderCallable, key)]);

  expect(await readRungNames(key)).toEqual(["Maya", "Sam", "Dev"]);
});

describe("crownChampion", () => {
  test("crowns the top rung once when it is requested twice", async () => {
    const { key, maya } = await createGroupWithLadder();
    const [topMemberId] = await readMemberIds(key);

    await Promise.all([callAs(maya, crownChampionCallable, key), callAs(maya, crownChampionCallable, key)]);

    expect(await readLadder(key)).toMatchObject({ status: "crowned", champions: [{ memberId: topMemberId }] });
  });

  test("voids the open challenges", async () => {
    const { key, maya, sam } = await createGroupWithLadder();
    await challengeRungAbove(key, sam);

    await callAs(maya, crownChampionCallable, key);

    expect(await readChallengeStatuses(key)).toEqual(["void"]);
  });

  test("closes the ladder to new challenges", async () => {
    const { key, maya, sam } = await createGroupWithLadder();

    await callAs(maya, crownChampionCallable, key);

    await expect(challengeRungAbove(key, sam)).rejects.toMatchObject({ code: "ladderCrowned" });
  });
});

test("relaunchLadder starts one new edition and keeps the past champion", async () => {
  const { key, maya } = await createGroupWithLadder();
  await callAs(maya, crownChampionCallable, key);

  await Promise.all([callAs(maya, relaunchLadderCallable, key), callAs(maya, relaunchLadderCallable, key)]);

  expect(await readLadder(key)).toMatchObject({ status: "active", edition: 2, champions: { length: 1 } });
});

describe("member changes", () => {
  test("a rung follows its player's new name", async () => {
    const { key, sam } = await createGroupWithLadder();

    await callAs(sam, renameAccountCallable, { firstName: "Samuel", lastName: "Whitlock" });

    expect(await readRungNames(key)).toEqual(["Maya", "Dev", "Samuel", "Cal"]);
  });

  test("a guest's rung passes to the member who claims it, and back on undo", async () => {
    const { key, groupId, maya } = await createGroupWithLadder();
    const calvin = await createAccount("Calvin Foster");
    await joinCaptainGroup(maya, calvin);
    const claimKey = { groupId, guestId: (await readMemberByName(groupId, "Cal Foster")).id, userId: calvin.id };

    await callAs(maya, linkGuestCallable, claimKey);
    expect((await readLadder(key)).rungs[3]).toMatchObject({ name: "Calvin Foster", userId: calvin.id });

    await callAs(maya, undoClaimCallable, claimKey);
    expect((await readLadder(key)).rungs[3]).toMatchObject({ name: "Cal Foster", userId: null });
  });
});
