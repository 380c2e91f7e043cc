import { randomUUID } from "node:crypto";
import { findSharedBoard } from "@turncard/functions/board/findSharedBoard";
import { readOuting } from "@turncard/functions/outings/outingDocuments";
import { createOutingCallable } from "@turncard/lib/callables/outings";
import { removeSponsorCallable, saveSponsorCallable } from "@turncard/lib/callables/sponsors";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { FUNCTIONS_URL } from "../../dev/backend/environment";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestOuting, joinGuestSpot } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";
import { buildSponsor, saveTestSponsor, storeTestLogo } from "../../dev/fixtures/sponsors";

let captain: User;
let outing: Outing;

beforeEach(async () => {
  captain = await createAccount("Maya Ortiz");
  outing = await createTestOuting({ captain, players: ["Sam Whitlock"] });
});

async function joinAsPlayer(): Promise<User> {
  const player = await createAccount("Sam Whitlock");
  await joinGuestSpot(outing, player);
  return player;
}

function removeSponsor(user: User, sponsorId: string): Promise<null> {
  return callAs(user, removeSponsorCallable, { outingId: outing.id, sponsorId });
}

describe("saveSponsor", () => {
  test("puts a sponsor and its logo on the shared board", async () => {
    const logoUrl = await storeTestLogo("badge", captain.id);

    await saveTestSponsor(outing, { name: "Bakery", logoUrl });

    expect((await findSharedBoard(outing.shareToken))?.outing.sponsors).toMatchObject([{ name: "Bakery", logoUrl }]);
  });

  test("edits the sponsor with the same id, keeping the order", async () => {
    const bakery = await saveTestSponsor(outing, { name: "Bakery" });
    await saveTestSponsor(outing, { name: "Bank" });

    await saveTestSponsor(outing, { ...bakery, tier: 3 });

    expect((await readOuting(outing.id)).sponsors).toMatchObject([{ name: "Bakery", tier: 3 }, { name: "Bank" }]);
  });

  test("keeps 30 of 31 concurrent sponsors and refuses one", async () => {
    const results = await Promise.allSettled(range(31).map(() => saveTestSponsor(outing)));

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([{ reason: { code: "sponsorLimit" } }]);
    expect((await readOuting(outing.id)).sponsors).toHaveLength(30);
  });

  test("refuses a player", async () => {
    const save = callAs(await joinAsPlayer(), saveSponsorCallable, { outingId: outing.id, sponsor: buildSponsor() });

    await expect(save).rejects.toMatchObject({ code: "notCaptain" });
  });

  test.each<object>([{ name: " " }, { name: "a".repeat(61) }, { tier: 4 }])("refuses %o", async (fields) => {
    await expect(saveTestSponsor(outing, fields)).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a stored logo's path on another host", async () => {
    const logoUrl = (await storeTestLogo("badge", captain.id)).replace(FUNCTIONS_URL, "https://other.example");

    await expect(saveTestSponsor(outing, { logoUrl })).rejects.toMatchObject({ code: "invalidLogo" });
  });

  test.each(["logos/missing", "cards/outing/card"])("refuses the media path %s", async (path) => {
    const save = saveTestSponsor(outing, { logoUrl: `${FUNCTIONS_URL}/media/${path}` });

    await expect(save).rejects.toMatchObject({ code: "invalidLogo" });
  });
});

describe("removeSponsor", () => {
  test("removes only that sponsor, also when repeated", async () => {
    const bakery = await saveTestSponsor(outing, { name: "Bakery" });
    await saveTestSponsor(outing, { name: "Bank" });

    await Promise.all([removeSponsor(captain, bakery.id), removeSponsor(captain, bakery.id)]);

    expect((await findSharedBoard(outing.shareToken))?.outing.sponsors).toMatchObject([{ name: "Bank" }]);
  });

  test("deletes the sponsor's logo", async () => {
    const logoUrl = await storeTestLogo("badge", captain.id);
    const sponsor = await saveTestSponsor(outing, { logoUrl });

    await removeSponsor(captain, sponsor.id);

    expect((await fetch(logoUrl)).status).toBe(404);
  });

  test("refuses a player", async () => {
    const sponsor = await saveTestSponsor(outing);

    await expect(removeSponsor(await joinAsPlayer(), sponsor.id)).rejects.toMatchObject({ code: "notCaptain" });
  });
});

test("createOuting refuses a logo on another host", async () => {
  const sponsors = [buildSponsor({ logoUrl: "https://other.example/logo.png" })];

  const creation = callAs(captain, createOutingCallable, {
    outingId: randomUUID(),
    groupId: null,
    details: outing,
    players: [],
    sponsors,
  });

  await expect(creation).rejects.toMatchObject({ code: "invalidLogo" });
});
