import { CALLABLES, dispatchRequest } from "@turncard/functions/callables/dispatchRequest";
import { buildOuting } from "@turncard/lib/testing/buildDocuments";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { DEVELOPMENT_SERVICES } from "../../dev/fixtures/server";

/** No document has these ids, so a request that passes validation is refused with another code. */
const UNKNOWN_IDS = {
  groupId: "none",
  outingId: "none",
  tripId: "none",
  dayId: "none",
  seasonId: "none",
  ladderId: "none",
};

function sendRequest(name: string, request: unknown): Promise<unknown> {
  return dispatchRequest({ name, request }, { userId: "none", services: DEVELOPMENT_SERVICES });
}

function buildName(length: number): object {
  return { name: "a".repeat(length), isSim: false };
}

function buildPlayers(playerCount: number): object {
  const players = range(playerCount).map((index) => ({ name: `Guest ${index}`, foursome: 1, startHole: 1 }));
  return { details: buildOuting(), players };
}

function buildStake(stakeCents: number): object {
  return { details: { ...buildOuting(), game: { type: "skins", stakeCents } }, players: [] };
}

function buildRungs(rungCount: number): object {
  return { name: "Saturday Ladder", memberIds: range(rungCount).map(String), baseMemberIds: [] };
}

test("refuses an unknown callable name", async () => {
  await expect(sendRequest("constructor", null)).rejects.toMatchObject({ code: "invalidRequest" });
});

test.each(CALLABLES)("$name refuses a request with no fields", async ({ name }) => {
  await expect(sendRequest(name, {})).rejects.toMatchObject({ code: "invalidRequest" });
});

describe.each([
  ["createGroup", "name length", 60, buildName],
  ["renameGroup", "name length", 60, buildName],
  ["renameTrip", "name length", 60, buildName],
  ["createSeason", "name length", 60, buildName],
  ["updateSeason", "name length", 60, buildName],
  ["openTripDay", "player count", 288, buildPlayers],
  ["createOuting", "stakeCents", 100_000, buildStake],
  ["updateOuting", "stakeCents", 100_000, buildStake],
  ["openTripDay", "stakeCents", 100_000, buildStake],
  ["createLadder", "rung count", 1000, buildRungs],
  ["updateLadder", "rung count", 1000, buildRungs],
] as const)("%s, with a %s limit of %i,", (name, _field, limit, buildFields) => {
  test("validates a request at the limit", async () => {
    const request = sendRequest(name, { ...UNKNOWN_IDS, ...buildFields(limit) });

    await expect(request).rejects.toMatchObject({ code: expect.stringMatching(/^(notFound|signedOut)$/) });
  });

  test("refuses a request past the limit", async () => {
    const request = sendRequest(name, { ...UNKNOWN_IDS, ...buildFields(limit + 1) });

    await expect(request).rejects.toMatchObject({ code: "invalidRequest" });
  });
});
