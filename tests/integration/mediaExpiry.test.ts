import { randomUUID } from "node:crypto";
import { readCard } from "@turncard/functions/cards/readCard";
import { readDocument } from "@turncard/functions/database/documents";
import { getMediaReference } from "@turncard/functions/media/mediaDocuments";
import { confirmCardCallable } from "@turncard/lib/callables/cards";
import { createOutingCallable } from "@turncard/lib/callables/outings";
import { saveSponsorCallable } from "@turncard/lib/callables/sponsors";
import { findLogoKey, getCardMediaKey, type MediaKey } from "@turncard/lib/schema/media";
import { buildCardReading } from "@turncard/lib/testing/buildCardReading";
import { invariant } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { beforeAll, describe, expect, test } from "vitest";
import { createScanOuting, type ScanOuting, storeCardPhoto } from "../../dev/fixtures/cards";
import { callAs, DEVELOPMENT_SERVICES } from "../../dev/fixtures/server";
import { buildSponsor, saveTestSponsor, storeTestLogo } from "../../dev/fixtures/sponsors";

const DAY_MS = 86_400_000;

let shared: ScanOuting;
beforeAll(async () => {
  shared = await createScanOuting();
});

/** Returns null for an image that never expires. The emulator runs no TTL policy, so the tests read its field. */
async function readDaysUntilExpiry(key: MediaKey | undefined): Promise<number | null> {
  invariant(key, "key must identify an image");
  const { deleteAt } = await readDocument(getMediaReference(key));
  return deleteAt && Math.round((deleteAt.toMillis() - Date.now()) / DAY_MS);
}

function createOutingWithLogo(logoUrl: string): Promise<unknown> {
  const request = { outingId: randomUUID(), groupId: null, details: shared.outing, players: [] };
  return callAs(shared.maya, createOutingCallable, { ...request, sponsors: [buildSponsor({ logoUrl })] });
}

describe("a card photo", () => {
  test("expires in 30 days when no request follows its upload", async () => {
    const key = await storeCardPhoto(shared.outing, shared.sam);

    expect(await readDaysUntilExpiry(getCardMediaKey(key))).toBe(30);
  });

  test("is retained by a read, even one that fails", async () => {
    const key = await storeCardPhoto(shared.outing, shared.sam);
    const services = { ...DEVELOPMENT_SERVICES, readScorecard: async () => buildCardReading([]) };

    await readCard.handleRequest({ ...key, foursome: 1 }, { userId: shared.sam.id, services });

    expect(await readDaysUntilExpiry(getCardMediaKey(key))).toBeNull();
  });

  test("is retained by a confirmation without a read", async () => {
    const key = await storeCardPhoto(shared.outing, shared.sam);

    await callAs(shared.sam, confirmCardCallable, { ...key, foursome: 1, entryIds: [] });

    expect(await readDaysUntilExpiry(getCardMediaKey(key))).toBeNull();
  });

  test("from 1.0.0, which has no deleteAt, never expires", async () => {
    const key = getCardMediaKey(await storeCardPhoto(shared.outing, shared.sam));
    await getMediaReference(key).update({ deleteAt: FieldValue.delete() });

    expect(await readDaysUntilExpiry(key)).toBeNull();
  });
});

describe("a logo", () => {
  test("is retained by saveSponsor", async () => {
    const logoUrl = await storeTestLogo("badge", shared.maya.id);

    await saveTestSponsor(shared.outing, { logoUrl });

    expect(await readDaysUntilExpiry(findLogoKey(logoUrl))).toBeNull();
  });

  test("is retained by createOuting", async () => {
    const logoUrl = await storeTestLogo("badge", shared.maya.id);

    await createOutingWithLogo(logoUrl);

    expect(await readDaysUntilExpiry(findLogoKey(logoUrl))).toBeNull();
  });

  test.each([
    ["createOuting", createOutingWithLogo],
    ["saveSponsor", (logoUrl: string) => saveTestSponsor(shared.outing, { logoUrl })],
  ])("that has expired is refused by %s as invalidLogo", async (_, saveLogo) => {
    const logoUrl = await storeTestLogo("badge", shared.maya.id);
    const key = findLogoKey(logoUrl);
    invariant(key, "logoUrl must address a logo");
    await getMediaReference(key).delete();

    await expect(saveLogo(logoUrl)).rejects.toMatchObject({ code: "invalidLogo" });
  });

  test("still expires after a refused saveSponsor", async () => {
    const logoUrl = await storeTestLogo("badge", shared.sam.id);
    const request = { outingId: shared.outing.id, sponsor: buildSponsor({ logoUrl }) };

    await expect(callAs(shared.sam, saveSponsorCallable, request)).rejects.toMatchObject({ code: "notCaptain" });

    expect(await readDaysUntilExpiry(findLogoKey(logoUrl))).toBe(30);
  });
});
