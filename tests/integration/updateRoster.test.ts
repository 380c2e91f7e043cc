import { readMembers } from "@turncard/functions/groups/members";
import { readEntries, readOuting } from "@turncard/functions/outings/outingDocuments";
import type { CallableRequest } from "@turncard/lib/callables/defineCallable";
import { type EntryChange, updateRosterCallable } from "@turncard/lib/callables/outings";
import type { Outing } from "@turncard/lib/schema/outing";
import { expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { generatePlayers } from "../../dev/fixtures/generatePlayers";
import { playTestOuting } from "../../dev/fixtures/groups";
import { createTestOuting, joinGuestSpot, type OutingFixture, readEntryByName } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { callAs } from "../../dev/fixtures/server";
import { createTestTrip, openTestDay, playTestDay } from "../../dev/fixtures/trips";

type Changes = Omit<CallableRequest<typeof updateRosterCallable>, "outingId">;

const SAM = "Sam Whitlock";
const ADD_JO = { addedPlayers: [{ name: "Jo", foursome: 73, startHole: 1 }] };

async function createOuting(overrides: Partial<OutingFixture> = {}): Promise<Outing> {
  return createTestOuting({
    captain: await createAccount("Maya Ortiz"),
    players: [{ name: SAM, handicapIndex: 10 }, "Cal"],
    ...overrides,
  });
}

function updateRoster(outing: Outing, changes: Changes, userId = outing.createdBy): Promise<null> {
  return callAs({ id: userId }, updateRosterCallable, { outingId: outing.id, ...changes });
}

async function changeSam(outing: Outing, fields: Omit<EntryChange, "entryId">): Promise<null> {
  return updateRoster(outing, { entryChanges: [{ entryId: (await readEntryByName(outing, SAM)).id, ...fields }] });
}

async function readNames(outing: Outing): Promise<string[]> {
  return (await readEntries(outing.id)).map((entry) => entry.displayName);
}

test("a repeated request adds a player once", async () => {
  const outing = await createOuting();

  await Promise.all([updateRoster(outing, ADD_JO), updateRoster(outing, ADD_JO)]);

  expect(await readNames(outing)).toEqual([SAM, "Cal", "Jo"]);
});

test("simultaneous changes to different fields are both kept", async () => {
  const outing = await createOuting();

  await Promise.all([changeSam(outing, { foursome: 2 }), changeSam(outing, { isWithdrawn: true })]);

  expect(await readEntryByName(outing, SAM)).toMatchObject({ foursome: 2, status: "withdrawn" });
});

test("a new tee order is stored", async () => {
  const outing = await createOuting();
  const reorderedEntryIds = (await readEntries(outing.id)).map((entry) => entry.id).reverse();

  await updateRoster(outing, { reorderedEntryIds });

  expect(await readNames(outing)).toEqual(["Cal", SAM]);
});

test("strokes are frozen after the first score", async () => {
  const outing = await createOuting();
  await writeScores(outing, { [SAM]: [4] });

  await changeSam(outing, { handicapIndex: 20 });

  expect(await readEntryByName(outing, SAM)).toMatchObject({ handicapIndex: 20, playingHandicap: 10 });
});

test("a player added to a trip day plays off the trip's frozen index", async () => {
  const captain = await createAccount("Maya Ortiz");
  await playTestOuting({ captain }, { Jo: 92 });
  const trip = await createTestTrip({ captain, players: ["Jo"] });
  const { memberId } = await readEntryByName(await playTestDay(trip, 1, { Jo: 74 }), "Jo");
  const outing = await openTestDay(trip, 2, { sittingOutNames: ["Jo"] });

  await updateRoster(outing, { addedPlayers: [{ name: "Jo", memberId, foursome: 1, startHole: 1 }] });

  expect(await readEntryByName(outing, "Jo")).toMatchObject({ handicapIndex: 20 });
});

test("renaming a guest renames their member", async () => {
  const outing = await createOuting();

  await changeSam(outing, { name: "Samuel Whitlock" });

  expect(await readMembers(outing.groupId)).toContainEqual(expect.objectContaining({ nameKey: "samuelwhitlock" }));
});

test("a removed player can no longer score", async () => {
  const outing = await createOuting();
  await joinGuestSpot(outing, await createAccount(SAM));

  await updateRoster(outing, { removedEntryIds: [(await readEntryByName(outing, SAM)).id] });

  expect((await readOuting(outing.id)).foursomeByUserId).toEqual({});
});

test("one refused change cancels the others", async () => {
  const outing = await createOuting();

  const update = updateRoster(outing, { ...ADD_JO, entryChanges: [{ entryId: "removed", team: 1 }] });

  await expect(update).rejects.toMatchObject({ code: "playerRemoved" });
  expect(await readNames(outing)).toEqual([SAM, "Cal"]);
});

test.each([
  [{ startHole: 10 }, "invalidStartHole"],
  [{ handicapIndex: 55 }, "invalidRequest"],
])("refuses the change %j", async (fields, code) => {
  await expect(changeSam(await createOuting(), fields)).rejects.toMatchObject({ code });
});

test("refuses to move a scramble player who holds the team's scores", async () => {
  const outing = await createOuting({ details: { format: "scramble" } });
  await writeScores(outing, { [SAM]: [4], Cal: [4] });

  await expect(changeSam(outing, { foursome: 2 })).rejects.toMatchObject({ code: "scrambleTeamLocked" });
});

test("refuses a 289th player", async () => {
  const outing = await createOuting({ players: generatePlayers(HERON_POINT, 288).map(({ name }) => name) });

  await expect(updateRoster(outing, ADD_JO)).rejects.toMatchObject({ code: "outingFull" });
});

test("refuses a finished outing", async () => {
  const outing = await finishTestOuting(await createOuting());

  await expect(updateRoster(outing, ADD_JO)).rejects.toMatchObject({ code: "outingFinished" });
});

test("refuses a player who is not a captain", async () => {
  const [outing, sam] = [await createOuting(), await createAccount(SAM)];
  await joinGuestSpot(outing, sam);

  await expect(updateRoster(outing, ADD_JO, sam.id)).rejects.toMatchObject({ code: "notCaptain" });
});
