import { randomUUID } from "node:crypto";
import { findDocument, openCollection, readDocuments } from "@turncard/functions/database/documents";
import { getOutingReference, readOuting } from "@turncard/functions/outings/outingDocuments";
import { getOutingResultReference } from "@turncard/functions/outings/outingResults";
import { previewCodeCallable } from "@turncard/lib/callables/join";
import { createOutingCallable, deleteOutingCallable, updateOutingCallable } from "@turncard/lib/callables/outings";
import { getCourseCollection } from "@turncard/lib/schema/course";
import { getGroupHandicapCollection } from "@turncard/lib/schema/groupHandicap";
import type { Outing, OutingDetails } from "@turncard/lib/schema/outing";
import { describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { generatePlayers } from "../../dev/fixtures/generatePlayers";
import { createTestOuting, readEntryByName } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { callAs } from "../../dev/fixtures/server";

async function createOuting(): Promise<Outing> {
  const players = [
    { name: "Sam", handicapIndex: 10 },
    { name: "Cal", handicapIndex: 10 },
  ];
  return createTestOuting({ captain: await createAccount("Maya Ortiz"), players });
}

function updateDetails(outing: Outing, changes: Partial<OutingDetails>, userId = outing.createdBy): Promise<null> {
  return callAs({ id: userId }, updateOutingCallable, { outingId: outing.id, details: { ...outing, ...changes } });
}

function deleteOuting(outing: Outing, userId = outing.createdBy): Promise<null> {
  return callAs({ id: userId }, deleteOutingCallable, { outingId: outing.id });
}

describe("createOuting", () => {
  test("saves the course for the group", async () => {
    const { groupId } = await createOuting();

    expect(await readDocuments(openCollection(getCourseCollection(groupId)))).toMatchObject([HERON_POINT]);
  });

  test("simultaneous requests with one outingId create one outing", async () => {
    const details = await createOuting();
    const request = { outingId: randomUUID(), groupId: null, details, players: [] };
    const sendRequest = (): Promise<unknown> => callAs({ id: details.createdBy }, createOutingCallable, request);

    const [firstResponse, secondResponse] = await Promise.all([sendRequest(), sendRequest()]);

    expect(secondResponse).toEqual(firstResponse);
  });

  test("a returning guest gets the handicap typed last time", async () => {
    const captain = await createAccount("Maya Ortiz");
    await createTestOuting({ captain, players: [{ name: "Sam", handicapIndex: 12.4 }] });

    const outing = await createTestOuting({ captain, players: ["Sam"] });

    expect(await readEntryByName(outing, "Sam")).toMatchObject({ handicapIndex: 12.4, playingHandicap: 12 });
  });

  test("refuses another captain's group", async () => {
    const { groupId } = await createOuting();

    await expect(createTestOuting({ captain: await createAccount("Tom Becker"), groupId })).rejects.toMatchObject({
      code: "notCaptain",
    });
  });

  test("refuses 289 players", async () => {
    const creation = createTestOuting({
      captain: await createAccount("Maya Ortiz"),
      players: generatePlayers(HERON_POINT, 289),
    });

    await expect(creation).rejects.toThrow("An outing can have up to 288 players.");
  });
});

describe("updateOuting", () => {
  test("changes the details and nothing else", async () => {
    const outing = await createOuting();

    await updateDetails(outing, { name: "Spring Open", date: "2027-05-15" });

    expect(await readOuting(outing.id)).toEqual({ ...outing, name: "Spring Open", date: "2027-05-15" });
  });

  test("a new rating changes the strokes of only the players with no score", async () => {
    const outing = await createOuting();
    await writeScores(outing, { Sam: [4] });

    await updateDetails(outing, { course: { ...HERON_POINT, rating: 74 } });

    expect([await readEntryByName(outing, "Sam"), await readEntryByName(outing, "Cal")]).toMatchObject([
      { playingHandicap: 10 },
      { playingHandicap: 12 },
    ]);
  });

  test.each<[Partial<OutingDetails>, string]>([
    [{ holeRange: "back" }, "scoredHolesExcluded"],
    [{ format: "scramble" }, "formatLocked"],
    [{ isSim: true }, "notAllowed"],
    [{ name: " " }, "invalidRequest"],
  ])("refuses %j after a score on hole 1", async (changes, code) => {
    const outing = await createOuting();
    await writeScores(outing, { Sam: [4] });

    await expect(updateDetails(outing, changes)).rejects.toMatchObject({ code });
  });

  test("refuses a finished outing", async () => {
    const outing = await finishTestOuting(await createOuting());

    await expect(updateDetails(outing, { name: "Spring Open" })).rejects.toMatchObject({ code: "outingFinished" });
  });

  test("refuses a user who is not a captain", async () => {
    const { id: userId } = await createAccount("Tom Becker");

    await expect(updateDetails(await createOuting(), {}, userId)).rejects.toMatchObject({ code: "notCaptain" });
  });
});

describe("deleteOuting", () => {
  async function createDeletedOuting(): Promise<Outing> {
    const outing = await createOuting();
    await writeScores(outing, { Sam: HERON_POINT.pars });
    await deleteOuting(await finishTestOuting(outing));
    return outing;
  }

  test("leaves no outing, result or subcollection", async () => {
    const outing = await createDeletedOuting();

    expect({
      outing: await findDocument(getOutingReference(outing.id)),
      result: await findDocument(getOutingResultReference(outing)),
      collections: (await getOutingReference(outing.id).listCollections()).map((collection) => collection.id),
    }).toEqual({ outing: undefined, result: undefined, collections: [] });
  });

  test("takes the round out of the handicaps", async () => {
    const { groupId } = await createDeletedOuting();

    const handicaps = await readDocuments(openCollection(getGroupHandicapCollection(groupId)));

    expect(handicaps.map((handicap) => handicap.roundCount)).toEqual([0, 0]);
  });

  test("frees the join code", async () => {
    const { code, createdBy } = await createDeletedOuting();

    await expect(callAs({ id: createdBy }, previewCodeCallable, { code })).rejects.toMatchObject({
      code: "unknownCode",
    });
  });

  test("a repeated request succeeds", async () => {
    expect(await deleteOuting(await createDeletedOuting())).toBeNull();
  });

  test("refuses a user who is not a captain", async () => {
    const { id: userId } = await createAccount("Tom Becker");

    await expect(deleteOuting(await createOuting(), userId)).rejects.toMatchObject({ code: "notCaptain" });
  });
});
