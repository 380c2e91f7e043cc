import { recomputeHandicaps } from "@turncard/functions/handicaps/recomputeHandicaps";
import { seedHandicapCallable } from "@turncard/lib/callables/handicaps";
import { deleteOutingCallable } from "@turncard/lib/callables/outings";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { finishTestOuting, reopenTestOuting } from "../../dev/fixtures/finishOuting";
import {
  createScoredOuting,
  joinCaptainGroup,
  playTestOuting,
  readGroupHandicap,
  readMemberByName,
  readPersonalIndex,
} from "../../dev/fixtures/groups";
import { createTestOuting, readEntryByName } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { callAs } from "../../dev/fixtures/server";

let captain: User;

beforeEach(async () => {
  captain = await createAccount("Maya Ortiz");
});

async function seedCal(
  { groupId }: Outing,
  seedIndex: number | null,
  { isSim = false, caller = captain } = {},
): Promise<void> {
  const { id: memberId } = await readMemberByName(groupId, "Cal");
  await callAs(caller, seedHandicapCallable, { groupId, memberId, isSim, seedIndex });
}

describe("recomputation", () => {
  test("gives a guest a handicap at Finish", async () => {
    const { groupId } = await playTestOuting({ captain }, { Cal: 90 });

    expect(await readGroupHandicap(groupId, "Cal")).toMatchObject({ index: 18, roundCount: 1 });
  });

  test("counts a round once however often it runs", async () => {
    const { groupId } = await playTestOuting({ captain }, { Cal: 90 });

    await recomputeHandicaps({ groupId, isSim: false, memberIds: [(await readMemberByName(groupId, "Cal")).id] });

    expect(await readGroupHandicap(groupId, "Cal")).toMatchObject({ index: 18, roundCount: 1 });
  });

  test("counts both of two outings finished at once", async () => {
    const firstOuting = await createScoredOuting({ captain }, { Cal: 85 });
    const secondOuting = await createScoredOuting({ captain }, { Cal: 95 });

    await Promise.all([finishTestOuting(firstOuting), finishTestOuting(secondOuting)]);

    expect(await readGroupHandicap(firstOuting.groupId, "Cal")).toMatchObject({ index: 13, roundCount: 2 });
  });

  test("removes the round at Reopen", async () => {
    const outing = await playTestOuting({ captain }, { "Maya Ortiz": 90 });

    await reopenTestOuting(outing);

    expect(await readGroupHandicap(outing.groupId, "Maya Ortiz")).toMatchObject({ index: null, roundCount: 0 });
    expect(await readPersonalIndex(captain)).toBeNull();
  });

  test("removes the round of a deleted outing", async () => {
    await playTestOuting({ captain }, { Cal: 90 });
    const { id: outingId, groupId } = await playTestOuting({ captain }, { Cal: 80 });

    await callAs(captain, deleteOutingCallable, { outingId });

    expect(await readGroupHandicap(groupId, "Cal")).toMatchObject({ index: 18, roundCount: 1 });
  });

  test("changes only Sim records for a Sim round", async () => {
    const { groupId } = await playTestOuting({ captain }, { "Maya Ortiz": 90 });

    await playTestOuting({ captain, details: { isSim: true } }, { "Maya Ortiz": 76 });

    expect(await readGroupHandicap(groupId, "Maya Ortiz")).toMatchObject({ index: 18 });
    expect(await readGroupHandicap(groupId, "Maya Ortiz", { isSim: true })).toMatchObject({ index: 4 });
    expect(await readPersonalIndex(captain)).toBe(18);
    expect(await readPersonalIndex(captain, { isSim: true })).toBe(4);
  });

  test("uses another group's rounds in the personal handicap only", async () => {
    const { groupId } = await playTestOuting({ captain }, { "Maya Ortiz": 90 });
    const otherCaptain = await createAccount("Ann Reyes");
    await joinCaptainGroup(otherCaptain, captain);

    await playTestOuting({ captain: otherCaptain }, { "Maya Ortiz": 80 });

    expect(await readPersonalIndex(captain)).toBe(8);
    expect(await readGroupHandicap(groupId, "Maya Ortiz")).toMatchObject({ index: 18 });
  });

  test("gives a new entry strokes from the group index", async () => {
    await playTestOuting({ captain }, { Cal: 86 });

    const outing = await createTestOuting({ captain, players: ["Cal"] });

    expect(await readEntryByName(outing, "Cal")).toMatchObject({ handicapIndex: 14, playingHandicap: 14 });
  });
});

describe("an index typed for an entry", () => {
  test("seeds a member with no handicap", async () => {
    const { groupId } = await createTestOuting({ captain, players: [{ name: "Cal", handicapIndex: 19.8 }] });

    expect(await readGroupHandicap(groupId, "Cal")).toMatchObject({ index: 19.8, isSeeded: true });
  });

  test("leaves an existing handicap unchanged", async () => {
    const { groupId } = await playTestOuting({ captain }, { Cal: 90 });

    await createTestOuting({ captain, players: [{ name: "Cal", handicapIndex: 5 }] });

    expect(await readGroupHandicap(groupId, "Cal")).toMatchObject({ index: 18, isSeeded: false });
  });
});

describe("seedHandicap", () => {
  let outing: Outing;

  beforeEach(async () => {
    outing = await createTestOuting({ captain, players: ["Cal"] });
  });

  test("reaches an open entry with no score", async () => {
    await seedCal(outing, 12.4);

    expect(await readEntryByName(outing, "Cal")).toMatchObject({ handicapIndex: 12.4, playingHandicap: 12 });
  });

  test("leaves strokes that a score has frozen", async () => {
    await writeScores(outing, { Cal: [5] });

    await seedCal(outing, 12.4);

    expect(await readEntryByName(outing, "Cal")).toMatchObject({ playingHandicap: 0 });
  });

  test.each([
    ["a captain's override", { playingHandicapOverride: 7 }],
    ["an index typed for that outing", { handicapIndex: 7 }],
  ])("leaves %s", async (_title, fields) => {
    await seedCal(outing, 20);
    const laterOuting = await createTestOuting({ captain, players: [{ name: "Cal", ...fields }] });

    await seedCal(outing, 12.4);

    expect(await readEntryByName(laterOuting, "Cal")).toMatchObject({ playingHandicap: 7 });
  });

  test("keeps a Sim seed out of outdoor records and entries", async () => {
    await seedCal(outing, 12.4, { isSim: true });

    expect(await readGroupHandicap(outing.groupId, "Cal")).toMatchObject({ index: null });
    expect(await readEntryByName(outing, "Cal")).toMatchObject({ handicapIndex: null });
  });

  test("removes the seed when given null", async () => {
    await seedCal(outing, 12.4);

    await seedCal(outing, null);

    expect(await readGroupHandicap(outing.groupId, "Cal")).toMatchObject({ index: null, isSeeded: false });
  });

  test("refuses an index above 54", async () => {
    await expect(seedCal(outing, 54.1)).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a member who is not a captain", async () => {
    const caller = await createAccount("Sam Whitlock");
    await joinCaptainGroup(captain, caller);

    await expect(seedCal(outing, 12.4, { caller })).rejects.toMatchObject({ code: "notCaptain" });
  });
});
