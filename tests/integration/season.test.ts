import { readOuting } from "@turncard/functions/outings/outingDocuments";
import { getOutingResultReference } from "@turncard/functions/outings/outingResults";
import { deleteOutingCallable, updateOutingCallable } from "@turncard/lib/callables/outings";
import {
  createSeasonCallable,
  deleteSeasonCallable,
  listSeasonRoundsCallable,
  setOutingSeasonCallable,
  updateSeasonCallable,
} from "@turncard/lib/callables/seasons";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { finishTestOuting, reopenTestOuting } from "../../dev/fixtures/finishOuting";
import { joinCaptainGroup, playTestOuting, readMemberByName } from "../../dev/fixtures/groups";
import { createTestOuting } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { createTestSeason, readSeason, type TestSeason } from "../../dev/fixtures/seasons";
import { callAs } from "../../dev/fixtures/server";

let season: TestSeason;
beforeEach(async () => {
  season = await createTestSeason(await createAccount("Maya Ortiz"));
});

describe("standings", () => {
  test("include both of two outings that finish simultaneously", async () => {
    const outings = [await createTestOuting(season), await createTestOuting(season)];
    for (const outing of outings) await writeScores(outing, { "Maya Ortiz": HERON_POINT.pars });

    await Promise.all(outings.map((outing) => finishTestOuting(outing)));

    expect(await readSeason(season)).toMatchObject({
      finishedOutingCount: 2,
      players: [{ roundCount: 2, holeCount: 36 }],
    });
  });

  test("exclude a reopened outing", async () => {
    await reopenTestOuting(await playTestOuting(season, { "Maya Ortiz": 80 }));

    expect(await readSeason(season)).toMatchObject({ finishedOutingCount: 0, players: [] });
  });

  test("follow a correction", async () => {
    const outing = await reopenTestOuting(await playTestOuting(season, { "Maya Ortiz": 80 }));

    await writeScores(outing, { "Maya Ortiz": HERON_POINT.pars });
    await finishTestOuting(outing);

    expect((await readSeason(season)).players).toMatchObject([{ roundCount: 1, grossToPar: 0 }]);
  });

  test("exclude a deleted outing", async () => {
    const { id: outingId } = await playTestOuting(season, { "Maya Ortiz": 80 });

    await callAs(season.captain, deleteOutingCallable, { outingId });

    expect((await readSeason(season)).players).toEqual([]);
  });
});

describe("attaching an outing", () => {
  test("moves a finished outing's round from one season to another", async () => {
    const otherSeason = await createTestSeason(season.captain);
    const { id: outingId } = await playTestOuting(season, { "Maya Ortiz": 80 });

    await callAs(season.captain, setOutingSeasonCallable, { outingId, seasonId: otherSeason.seasonId });

    expect((await readSeason(season)).players).toEqual([]);
    expect((await readSeason(otherSeason)).players).toMatchObject([{ name: "Maya Ortiz", grossToPar: 8 }]);
  });

  test("removes the round from its season when a failed detachment is retried", async () => {
    const { id: outingId } = await playTestOuting(season, { "Maya Ortiz": 80 });
    const resultReference = getOutingResultReference(await playTestOuting(season, { "Maya Ortiz": 90 }));
    const detachOuting = () => callAs(season.captain, setOutingSeasonCallable, { outingId, seasonId: null });
    // An unparsable result makes the rebuild of the standings fail.
    await resultReference.update({ date: "invalid" });
    await expect(detachOuting()).rejects.toThrow();
    await resultReference.update({ date: "2026-05-08" });

    await detachOuting();

    expect((await readSeason(season)).players).toMatchObject([{ roundCount: 1, grossToPar: 18 }]);
  });

  test("counts both of two outings that are attached simultaneously", async () => {
    const { captain, seasonId } = season;
    const outings = [
      await playTestOuting({ captain }, { "Maya Ortiz": 80 }),
      await playTestOuting({ captain }, { "Maya Ortiz": 90 }),
    ];

    await Promise.all(outings.map(({ id }) => callAs(captain, setOutingSeasonCallable, { outingId: id, seasonId })));

    expect((await readSeason(season)).finishedOutingCount).toBe(2);
  });

  test.each([
    ["a Sim round in an outdoor season", { isSim: true }, "seasonKindMismatch"],
    ["a scramble", { format: "scramble" }, "seasonExcludesScramble"],
  ] as const)("refuses %s", async (_, details, code) => {
    await expect(createTestOuting({ ...season, details })).rejects.toMatchObject({ code });
  });

  test("refuses a season that has ended", async () => {
    await callAs(season.captain, updateSeasonCallable, { ...season, status: "ended" });

    await expect(createTestOuting(season)).rejects.toMatchObject({ code: "seasonEnded" });
  });

  test("refuses another group's season", async () => {
    const request = createTestOuting({ captain: await createAccount("Dev Raman"), seasonId: season.seasonId });

    await expect(request).rejects.toMatchObject({ code: "notFound" });
  });
});

test("an outing in an ended season can still be edited", async () => {
  const outing = await createTestOuting(season);
  await callAs(season.captain, updateSeasonCallable, { ...season, status: "ended" });

  await callAs(season.captain, updateOutingCallable, { outingId: outing.id, details: { ...outing, name: "Finale" } });

  expect((await readOuting(outing.id)).name).toBe("Finale");
});

describe("deleteSeason", () => {
  test("detaches its outings", async () => {
    const outing = await createTestOuting(season);

    await callAs(season.captain, deleteSeasonCallable, season);

    expect((await readOuting(outing.id)).seasonId).toBeNull();
  });

  test("leaves another group's outings attached when it is given their season's id", async () => {
    const outing = await createTestOuting(season);
    const { captain, groupId } = await createTestSeason(await createAccount("Dev Raman"));

    await callAs(captain, deleteSeasonCallable, { groupId, seasonId: season.seasonId });

    expect((await readOuting(outing.id)).seasonId).toBe(season.seasonId);
  });
});

describe("listSeasonRounds", () => {
  test("returns one player's rounds, newest first", async () => {
    await playTestOuting({ ...season, details: { date: "2026-05-08" } }, { "Cal Foster": 90, "Maya Ortiz": 80 });
    await playTestOuting({ ...season, details: { date: "2026-05-15" } }, { "Cal Foster": 85 });
    const { id: memberId } = await readMemberByName(season.groupId, "Cal Foster");

    const rounds = await callAs(season.captain, listSeasonRoundsCallable, { ...season, memberId });

    expect(rounds.map(({ grossStrokes }) => grossStrokes)).toEqual([85, 90]);
  });

  test("refuses someone outside the group", async () => {
    const request = callAs(await createAccount("Dev Raman"), listSeasonRoundsCallable, { ...season, memberId: "id" });

    await expect(request).rejects.toMatchObject({ code: "notMember" });
  });
});

test("updateSeason refuses a blank name", async () => {
  await expect(callAs(season.captain, updateSeasonCallable, { ...season, name: " " })).rejects.toMatchObject({
    code: "invalidRequest",
  });
});

test.each([createSeasonCallable, updateSeasonCallable, deleteSeasonCallable, setOutingSeasonCallable])(
  "$name refuses a player who is not a captain",
  async (callable) => {
    const sam = await createAccount("Sam Whitlock");
    const { id: outingId } = await joinCaptainGroup(season.captain, sam);

    const request = { ...season, outingId, name: "Mine", isSim: false };

    await expect(callAs(sam, callable, request)).rejects.toMatchObject({ code: "notCaptain" });
  },
);
