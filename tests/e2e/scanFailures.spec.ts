import { buildCardReading } from "@turncard/lib/testing/buildCardReading";
import { createPlainImage, createScanOuting } from "../../dev/fixtures/cards";
import { scriptReader } from "../../dev/functions/cardServices";
import { findButton, findText, tapButton } from "./support/actions";
import { buildRows, createScriptedOuting, expectPostedStrokes, readCards, test } from "./support/scanFixtures";
import { findPhoto, scanCard, setPhoneFault } from "./support/scanning";
import { expect } from "./support/test";

test("a denied camera offers Settings and Manual Card", async ({ openLeaderboard }) => {
  const phone = await openLeaderboard((await createScanOuting()).sam);
  await setPhoneFault(phone, "cameraDenied");

  await tapButton(phone, "Scan card");
  await tapButton(phone, "Take photo");

  await expect(findButton(phone, "Open Settings")).toBeVisible();
  await tapButton(phone, "Use Manual Card");
  await expect(findButton(phone, "Save hole 1")).toBeVisible();
});

test("a slow upload shows its progress", async ({ openLeaderboard }) => {
  const phone = await openLeaderboard((await createScriptedOuting()).sam);
  await setPhoneFault(phone, "slowUpload");

  await scanCard(phone);

  await expect(phone.getByRole("progressbar", { name: "Upload" })).toHaveText("40%");
});

test("a failed upload succeeds on Retry", async ({ openLeaderboard }) => {
  const phone = await openLeaderboard((await createScriptedOuting()).sam);
  await setPhoneFault(phone, "failingUpload");
  await scanCard(phone);
  await expect(findText(phone, "Couldn't upload this card")).toBeVisible();

  await setPhoneFault(phone, null);
  await tapButton(phone, "Retry");

  await expect(findButton(phone, "These rows are right")).toBeVisible();
});

test("a reader failure marks the card failed, and Retry reads it", async ({ openLeaderboard }) => {
  const { outing, sam } = await createScanOuting();
  await scriptReader(outing.id, "failure");
  const phone = await openLeaderboard(sam);
  await scanCard(phone);
  await expect(findText(phone, "Couldn't read this card")).toBeVisible();
  expect(await readCards(outing)).toMatchObject([{ status: "failed" }]);

  await scriptReader(outing.id, buildCardReading(buildRows()));
  await tapButton(phone, "Retry");

  await expect(findButton(phone, "These rows are right")).toBeVisible();
});

test("scores typed beside an unread photo post, and the photo is attached", async ({ openLeaderboard }) => {
  const { outing, sam } = await createScanOuting();
  await scriptReader(outing.id, "failure");
  const phone = await openLeaderboard(sam);
  await scanCard(phone);
  await findButton(phone, "Retry").waitFor();

  await tapButton(phone, "Type the scores");
  await expect(findPhoto(phone)).toBeVisible();
  await tapButton(phone, "4");
  await tapButton(phone, "Save 1 score");

  await expectPostedStrokes(outing, "Maya Ortiz", [4]);
  await expect.poll(() => readCards(outing)).toMatchObject([{ status: "confirmed" }]);
});

test("a photo with no scorecard asks for another", async ({ openLeaderboard }) => {
  const phone = await openLeaderboard((await createScanOuting()).sam);

  await scanCard(phone);

  await expect(findText(phone, "We couldn't find a scorecard in this photo.")).toBeVisible({ timeout: 120_000 });
  await tapButton(phone, "Take another photo");
  await expect(findButton(phone, "Take photo")).toBeVisible();
});

test("a corrupt file gets its own message", async ({ openLeaderboard }) => {
  const phone = await openLeaderboard((await createScanOuting()).sam);

  await scanCard(phone, Buffer.from("not a JPEG"));

  await expect(findText(phone, "That file is damaged or isn't a photo.")).toBeVisible();
});

test("a photo over 50 megapixels gets its own message", async ({ openLeaderboard }) => {
  const phone = await openLeaderboard((await createScanOuting()).sam);

  await scanCard(phone, await createPlainImage(8000, 6300).jpeg().toBuffer());

  await expect(findText(phone, "That photo is too large.")).toBeVisible();
});
