import { randomBytes, randomUUID } from "node:crypto";
import { deleteOutingMedia, deleteUserPhotos } from "@turncard/functions/media/deleteMedia";
import { readOuting } from "@turncard/functions/outings/outingDocuments";
import { getCardMediaKey, type MediaKey } from "@turncard/lib/schema/media";
import type { User } from "@turncard/lib/schema/user";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { createPlainImage, createScanOuting, type ScanOuting, storeCardPhoto } from "../../dev/fixtures/cards";
import { createAuthorizationHeaders, fetchMedia, putMedia } from "../../dev/fixtures/media";
import { createTestOuting } from "../../dev/fixtures/outings";
import { recordRateLimitEvents } from "../../dev/fixtures/rateLimits";
import { buildSponsor, renderLogo, saveTestSponsor, storeTestLogo } from "../../dev/fixtures/sponsors";

let shared: ScanOuting;
beforeAll(async () => {
  shared = await createScanOuting();
});

function createCardKey(): MediaKey {
  return { kind: "card", outingId: shared.outing.id, id: randomUUID() };
}

async function uploadAs(user: User, key: MediaKey, image?: Buffer): Promise<Response> {
  return putMedia(key, image ?? (await createPlainImage().jpeg().toBuffer()), await createAuthorizationHeaders(user));
}

async function downloadAs(user: User, key: MediaKey): Promise<Response> {
  return fetchMedia(key, { headers: await createAuthorizationHeaders(user) });
}

/** Uploads `image` as one player's card photo and returns what a player of another foursome downloads. */
async function roundTripPhoto(image: Buffer): Promise<Buffer> {
  const key = createCardKey();
  await uploadAs(shared.sam, key, image);
  return Buffer.from(await (await downloadAs(shared.lena, key)).arrayBuffer());
}

async function describeResponse(response: Response): Promise<string> {
  return `${response.status} ${await response.text()}`;
}

describe("a card photo", () => {
  test("is stored upright and without its metadata", async () => {
    const image = createPlainImage(800, 400)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Sam" } });

    const { width, height, exif } = await sharp(await roundTripPhoto(await image.jpeg().toBuffer())).metadata();

    expect({ width, height, exif }).toEqual({ width: 400, height: 800, exif: undefined });
  });

  test("is stored under 900 KB even when it is random noise", async () => {
    const noise = sharp(randomBytes(2400 * 2400 * 3), { raw: { width: 2400, height: 2400, channels: 3 } });

    const { size } = await sharp(await roundTripPhoto(await noise.jpeg().toBuffer())).metadata();

    expect(size).toBeLessThan(900_000);
  });

  test("is not replaced by a repeated upload", async () => {
    const key = getCardMediaKey(await storeCardPhoto(shared.outing, shared.sam));

    const { status } = await uploadAs(shared.sam, key, await createPlainImage(50, 50).jpeg().toBuffer());

    const { width } = await sharp(await (await downloadAs(shared.sam, key)).arrayBuffer()).metadata();
    expect({ status, width }).toEqual({ status: 204, width: 800 });
  });

  test("cannot be uploaded again by another user", async () => {
    const key = getCardMediaKey(await storeCardPhoto(shared.outing, shared.sam));

    expect(await describeResponse(await uploadAs(shared.lena, key))).toBe("403 notAllowed");
  });

  test("is hidden from a signed-out request", async () => {
    const key = getCardMediaKey(await storeCardPhoto(shared.outing, shared.sam));

    expect(await describeResponse(await fetchMedia(key))).toBe("401 signedOut");
  });

  test("is hidden from a user outside the group", async () => {
    const key = getCardMediaKey(await storeCardPhoto(shared.outing, shared.sam));

    expect(await describeResponse(await downloadAs(await createAccount("Una Known"), key))).toBe("403 notMember");
  });

  test("cannot be uploaded by a user outside the group", async () => {
    expect(await describeResponse(await uploadAs(await createAccount("Una Known"), createCardKey()))).toBe(
      "403 notMember",
    );
  });
});

describe("an upload", () => {
  test.each([
    ["text", Buffer.from("not an image"), "400 photoCorrupt"],
    ["an empty body", Buffer.alloc(0), "400 photoCorrupt"],
    ["SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), "400 photoCorrupt"],
    ["over 10 MB", Buffer.alloc(10 * 1024 * 1024 + 1), "413 photoTooLarge"],
  ])("of %s is refused", async (_, body, expectedResponse) => {
    expect(await describeResponse(await uploadAs(shared.sam, createCardKey(), body))).toBe(expectedResponse);
  });

  test("of over 50 megapixels is refused", async () => {
    const image = await createPlainImage(8000, 6300).jpeg().toBuffer();

    expect(await describeResponse(await uploadAs(shared.sam, createCardKey(), image))).toBe("413 photoTooLarge");
  });

  test("is refused after 200 in an hour", async () => {
    const user = await createAccount("Una Known");
    await recordRateLimitEvents(`upload:${user.id}`, 200);

    expect(await describeResponse(await uploadAs(user, { kind: "logo", id: randomUUID() }))).toBe("429 tooManyUploads");
  });
});

describe("a logo", () => {
  test("is public and keeps its transparency", async () => {
    const key = { kind: "logo", id: randomUUID() } as const;
    await uploadAs(await createAccount("Una Known"), key, await renderLogo("badge"));

    const { isOpaque } = await sharp(await (await fetchMedia(key)).arrayBuffer()).stats();

    expect(isOpaque).toBe(false);
  });

  test("cannot be uploaded signed out", async () => {
    const response = await putMedia({ kind: "logo", id: randomUUID() }, await renderLogo("badge"), {});

    expect(await describeResponse(response)).toBe("401 signedOut");
  });
});

describe("deletion", () => {
  test("removes an outing's photos and logos", async () => {
    const { outing, maya, sam } = await createScanOuting();
    const photoKey = getCardMediaKey(await storeCardPhoto(outing, sam));
    const logoUrl = await storeTestLogo("badge", maya.id);
    await saveTestSponsor(outing, { logoUrl });

    await deleteOutingMedia(await readOuting(outing.id));

    expect([(await downloadAs(sam, photoKey)).status, (await fetch(logoUrl)).status]).toEqual([404, 404]);
  });

  test("keeps a logo that another outing of the group shows", async () => {
    const { outing, maya } = await createScanOuting();
    const logoUrl = await storeTestLogo("badge", maya.id);
    const sponsor = await saveTestSponsor(await createTestOuting({ captain: maya }), { logoUrl });

    await deleteOutingMedia({ ...outing, sponsors: [sponsor] });

    expect((await fetch(logoUrl)).status).toBe(200);
  });

  test("keeps a logo that another group's captain uploaded", async () => {
    const { outing } = await createScanOuting();
    const logoUrl = await storeTestLogo("badge", shared.maya.id);

    await deleteOutingMedia({ ...outing, sponsors: [buildSponsor({ logoUrl })] });

    expect((await fetch(logoUrl)).status).toBe(200);
  });

  test("removes one user's photos and nobody else's", async () => {
    const { outing, maya, sam } = await createScanOuting();
    const samKey = getCardMediaKey(await storeCardPhoto(outing, sam));
    const mayaKey = getCardMediaKey(await storeCardPhoto(outing, maya));

    await deleteUserPhotos(sam.id);

    expect([(await downloadAs(maya, samKey)).status, (await downloadAs(maya, mayaKey)).status]).toEqual([404, 200]);
  });
});
