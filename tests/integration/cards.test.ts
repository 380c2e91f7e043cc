import { randomUUID } from "node:crypto";
import { getCardReference } from "@turncard/functions/cards/cardDocuments";
import type { CardServices } from "@turncard/functions/cards/cardServices";
import { readCard } from "@turncard/functions/cards/readCard";
import { readImage } from "@turncard/functions/media/imageStorage";
import { type CardKey, confirmCardCallable, discardCardCallable } from "@turncard/lib/callables/cards";
import { getCardMediaKey } from "@turncard/lib/schema/media";
import type { User } from "@turncard/lib/schema/user";
import { buildCardReading } from "@turncard/lib/testing/buildCardReading";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { createScanOuting, readStoredCard, type ScanOuting, storeCardPhoto } from "../../dev/fixtures/cards";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { readEntryByName } from "../../dev/fixtures/outings";
import { recordRateLimitEvents } from "../../dev/fixtures/rateLimits";
import { writeScores } from "../../dev/fixtures/scores";
import { callAs, DEVELOPMENT_SERVICES } from "../../dev/fixtures/server";

const CLEAR_READING = buildCardReading([{ cells: [4, 5, 3] }]);

let shared: ScanOuting;
beforeAll(async () => {
  shared = await createScanOuting();
});

function readCardAs(
  user: User,
  key: CardKey,
  readScorecard: CardServices["readScorecard"] = async () => CLEAR_READING,
): Promise<unknown> {
  const services = { ...DEVELOPMENT_SERVICES, readScorecard };
  return readCard.handleRequest({ ...key, foursome: 1 }, { userId: user.id, services });
}

function confirmCardAs(user: User, key: CardKey, entryIds: string[] = [], foursome = 1): Promise<unknown> {
  return callAs(user, confirmCardCallable, { ...key, foursome, entryIds });
}

function storeSamPhoto(): Promise<CardKey> {
  return storeCardPhoto(shared.outing, shared.sam);
}

async function storeReadCard(): Promise<CardKey> {
  const key = await storeSamPhoto();
  await readCardAs(shared.sam, key);
  return key;
}

async function storePhotoAndFinish(): Promise<{ key: CardKey; sam: User }> {
  const { outing, sam } = await createScanOuting();
  const key = await storeCardPhoto(outing, sam);
  await writeScores(outing, { "Sam Whitlock": [4] });
  await finishTestOuting(outing);
  return { key, sam };
}

describe("readCard", () => {
  test("stores a clear reading as read", async () => {
    const { status, readJson } = await readStoredCard(await storeReadCard());

    expect([status, JSON.parse(readJson ?? "null")]).toEqual(["read", CLEAR_READING]);
  });

  test("marks a card with an unsure digit as needing review", async () => {
    const key = await storeSamPhoto();

    await readCardAs(shared.sam, key, async () => buildCardReading([{ cells: [{ strokes: 4, confidence: 0.6 }] }]));

    expect(await readStoredCard(key)).toMatchObject({ status: "needsReview" });
  });

  test("marks the card failed when the reader throws", async () => {
    const key = await storeSamPhoto();

    await readCardAs(shared.sam, key, () => Promise.reject(new Error("scripted failure")));

    expect(await readStoredCard(key)).toMatchObject({ status: "failed", failureCode: "readFailed" });
  });

  test("marks a card with no rows as blank", async () => {
    const key = await storeSamPhoto();

    await readCardAs(shared.sam, key, async () => buildCardReading([]));

    expect(await readStoredCard(key)).toMatchObject({ status: "failed", failureCode: "blankScorecard" });
  });

  test("asks the reader for one row in a scramble", async () => {
    const { outing, sam } = await createScanOuting({ format: "scramble" });
    const readScorecard = vi.fn(async () => CLEAR_READING);

    await readCardAs(sam, await storeCardPhoto(outing, sam), readScorecard);

    expect(readScorecard).toHaveBeenCalledWith(expect.objectContaining({ playerCount: 1 }), outing.id);
  });

  test("reads once for simultaneous requests", async () => {
    const key = await storeSamPhoto();
    const readScorecard = vi.fn(async () => CLEAR_READING);

    await Promise.all([1, 2, 3].map(() => readCardAs(shared.sam, key, readScorecard)));

    expect(readScorecard).toHaveBeenCalledOnce();
  });

  test("lets a captain repeat a read that never ended", async () => {
    const key = await storeReadCard();
    await getCardReference(key).update({ status: "uploaded", readJson: null, updatedAt: 0 });

    await readCardAs(shared.maya, key);

    expect(await readStoredCard(key)).toMatchObject({ status: "read", ownerId: shared.sam.id });
  });

  test("keeps a confirmation that arrives during the read", async () => {
    const key = await storeSamPhoto();

    await readCardAs(shared.sam, key, () => confirmCardAs(shared.maya, key).then(() => CLEAR_READING));

    expect(await readStoredCard(key)).toMatchObject({ status: "confirmed" });
  });

  test("refuses a player of another foursome", async () => {
    const key = await storeCardPhoto(shared.outing, shared.lena);

    await expect(readCardAs(shared.lena, key)).rejects.toMatchObject({ code: "notInFoursome" });
  });

  test("refuses a first read of another user's upload", async () => {
    await expect(readCardAs(shared.maya, await storeSamPhoto())).rejects.toMatchObject({ code: "notAllowed" });
  });

  test("refuses a card with no uploaded photo", async () => {
    const key = { outingId: shared.outing.id, cardId: randomUUID() };

    await expect(readCardAs(shared.sam, key)).rejects.toMatchObject({ code: "notFound" });
  });

  test("refuses a card id that contains a path separator", async () => {
    const key = { outingId: shared.outing.id, cardId: "a/b" };

    await expect(readCardAs(shared.sam, key)).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a finished outing", async () => {
    const { key, sam } = await storePhotoAndFinish();

    await expect(readCardAs(sam, key)).rejects.toMatchObject({ code: "outingFinished" });
  });

  test("refuses the 121st read in an hour", async () => {
    const { outing, sam } = await createScanOuting();
    await recordRateLimitEvents(`cardRead:${sam.id}`, 119);
    await readCardAs(sam, await storeCardPhoto(outing, sam));

    await expect(readCardAs(sam, await storeCardPhoto(outing, sam))).rejects.toMatchObject({
      code: "tooManyCardReads",
    });
  });
});

describe("confirmCard", () => {
  test("attaches the photo only to entries of the foursome", async () => {
    const key = await storeReadCard();
    const cal = await readEntryByName(shared.outing, "Cal Foster");
    const lena = await readEntryByName(shared.outing, "Lena Park");

    await confirmCardAs(shared.sam, key, [cal.id, lena.id]);

    expect(await readStoredCard(key)).toMatchObject({ status: "confirmed", entryIds: [cal.id] });
  });

  test("a second confirmation detaches nobody", async () => {
    const key = await storeReadCard();
    const cal = await readEntryByName(shared.outing, "Cal Foster");

    await Promise.all([confirmCardAs(shared.sam, key, [cal.id]), confirmCardAs(shared.maya, key, [])]);

    expect(await readStoredCard(key)).toMatchObject({ entryIds: [cal.id] });
  });

  test("accepts an unread photo after the outing is finished", async () => {
    const { key, sam } = await storePhotoAndFinish();

    await confirmCardAs(sam, key);

    expect(await readStoredCard(key)).toMatchObject({ status: "confirmed" });
  });

  test("refuses more entries than a foursome holds", async () => {
    const confirmation = confirmCardAs(shared.sam, await storeSamPhoto(), ["a", "b", "c", "d", "e", "f"]);

    await expect(confirmation).rejects.toMatchObject({ code: "invalidRequest" });
  });

  test("refuses a player who claims another foursome's card for their own", async () => {
    await expect(confirmCardAs(shared.lena, await storeReadCard(), [], 2)).rejects.toMatchObject({
      code: "notInFoursome",
    });
  });
});

describe("discardCard", () => {
  test.each([
    ["a read card", storeReadCard],
    ["an unread upload", storeSamPhoto],
  ])("deletes the photo of %s", async (_, storeCard) => {
    const key = await storeCard();

    await callAs(shared.sam, discardCardCallable, key);

    await expect(readImage(getCardMediaKey(key))).rejects.toMatchObject({ code: "notFound" });
  });

  test("keeps another user's unread upload", async () => {
    const key = await storeSamPhoto();

    await callAs(shared.lena, discardCardCallable, key);

    await expect(readImage(getCardMediaKey(key))).resolves.toBeInstanceOf(Buffer);
  });

  test("keeps a confirmed card", async () => {
    const key = await storeReadCard();
    await confirmCardAs(shared.sam, key);

    await callAs(shared.sam, discardCardCallable, key);

    expect(await readStoredCard(key)).toMatchObject({ status: "confirmed" });
  });

  test("refuses a player of another foursome", async () => {
    const key = await storeReadCard();

    await expect(callAs(shared.lena, discardCardCallable, key)).rejects.toMatchObject({ code: "notInFoursome" });
  });
});
