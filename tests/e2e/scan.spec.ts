import type { Locator, Page } from "@playwright/test";
import { openCollection, readDocuments } from "@turncard/functions/database/documents";
import { readScores } from "@turncard/functions/outings/outingDocuments";
import { type CardPhoto, getCardCollection } from "@turncard/lib/schema/cardPhoto";
import type { Outing } from "@turncard/lib/schema/outing";
import type { HoleScore } from "@turncard/lib/schema/score";
import type { User } from "@turncard/lib/schema/user";
import { buildCardReading, type CellFixture, type RowFixture } from "@turncard/lib/testing/buildCardReading";
import { compact } from "es-toolkit";
import { createPlainImage, createScanOuting, type ScanOuting } from "../../dev/fixtures/cards";
import { type OutingFixture, readEntryByName } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { scriptReader } from "../../dev/functions/cardServices";
import { SAMPLE_CARD_PATH } from "../../dev/reader/paths";
import { SAMPLE_STROKES_BY_NAME } from "../../dev/reader/sampleCard";
import {
  findBoardRow,
  findButton,
  findText,
  openCurrentOuting,
  restartApp,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import { acceptRows, choosePhoto, findReviewCells, scanCard, setPhoneFault } from "./support/scanning";
import { test as baseTest, expect } from "./support/test";

const { Maya: MAYA_STROKES, Sam: SAM_STROKES, Cal: CAL_STROKES, Jo: JO_STROKES } = SAMPLE_STROKES_BY_NAME;

const test = baseTest.extend<{ openLeaderboard(user: User): Promise<Page> }>({
  openLeaderboard: ({ openPhone }, provideFixture) =>
    provideFixture(async (user) => {
      const phone = await openPhone({ user });
      await openCurrentOuting(phone);
      return phone;
    }),
});

/** Returns the sample card's rows, with `calRow` as the third. */
function buildRows(calRow: RowFixture = { cells: CAL_STROKES }): RowFixture[] {
  return [{ cells: MAYA_STROKES }, { cells: SAM_STROKES }, calRow, { cells: JO_STROKES }];
}

/** The other eight holes add up to 39. */
function buildCalCells(fifthHole: CellFixture): CellFixture[] {
  return [5, 6, 4, 5, fifthHole, 5, 3, 6, 5];
}

async function createScriptedOuting(rows = buildRows(), details?: OutingFixture["details"]): Promise<ScanOuting> {
  const scanOuting = await createScanOuting(details);
  await scriptReader(scanOuting.outing.id, buildCardReading(rows));
  return scanOuting;
}

async function readHoleScores(outing: Outing, name: string): Promise<HoleScore[]> {
  const { id } = await readEntryByName(outing, name);
  return compact((await readScores(outing.id)).get(id) ?? []);
}

async function expectPostedStrokes(outing: Outing, name: string, expectedStrokes: number[]): Promise<void> {
  await expect
    .poll(async () => (await readHoleScores(outing, name)).map(({ strokes }) => strokes))
    .toEqual(expectedStrokes);
}

function readCards(outing: Outing): Promise<CardPhoto[]> {
  return readDocuments(openCollection(getCardCollection(outing.id)));
}

function findPhoto(phone: Page): Locator {
  return phone.getByRole("img", { name: "Photo of the scorecard" });
}

test("the real reader posts the sample card's foursome from one photo", async ({ openLeaderboard }) => {
  const { outing, sam } = await createScanOuting();
  const phone = await openLeaderboard(sam);

  await tapButton(phone, "Scan card");
  await choosePhoto(phone, SAMPLE_CARD_PATH, "Choose from library");
  await acceptRows(phone);
  await tapButton(phone, "Confirm");

  await expectPostedStrokes(outing, "Maya Ortiz", MAYA_STROKES);
  await expectPostedStrokes(outing, "Sam Whitlock", SAM_STROKES);
  await expectPostedStrokes(outing, "Cal Foster", CAL_STROKES);
  await expectPostedStrokes(outing, "Jo Lindqvist", JO_STROKES);
});

test.describe("checking the scores", () => {
  test("highlights only a digit read at 0.6 confidence, and Confirm posts the card", async ({ openLeaderboard }) => {
    const cells = buildCalCells({ strokes: 6, confidence: 0.6 });
    const { outing, sam } = await createScriptedOuting(buildRows({ cells, writtenOut: 45 }));
    const phone = await openLeaderboard(sam);

    await scanCard(phone);
    await acceptRows(phone);
    await expect(findReviewCells(phone)).toHaveAccessibleName("Cal Foster, hole 5: 6, needs a check");
    await expect(findText(phone, "35 of 36 scores read · 1 to check")).toBeVisible();
    await tapButton(phone, "Confirm");

    await expect(findBoardRow(phone, "Cal Foster")).toHaveAccessibleName(/9 over, thru 9/);
    await expectPostedStrokes(outing, "Cal Foster", CAL_STROKES);
    const [card] = await readCards(outing);
    expect((await readHoleScores(outing, "Cal Foster"))[4]).toMatchObject({ source: "scan", cardId: card?.id });
  });

  test("flags holes that add up to 44 under an OUT of 45, and offers the balancing value", async ({
    openLeaderboard,
  }) => {
    const cells = buildCalCells({ strokes: 5, confidence: 0.9 });
    const { outing, sam } = await createScriptedOuting(buildRows({ cells, writtenOut: 45 }));
    const phone = await openLeaderboard(sam);
    await scanCard(phone);
    await acceptRows(phone);
    await expect(findReviewCells(phone)).toHaveCount(9);

    await tapButton(phone, "Cal's front nine adds up to 44, but the card says 45.");
    await expect(phone.getByRole("dialog", { name: "Cal, hole 5" })).toContainText("A 6 here makes it match.");
    await tapButton(phone, "6, Adds up");

    await expect(findReviewCells(phone)).toHaveCount(0);
    await tapButton(phone, "Confirm");
    await expectPostedStrokes(outing, "Cal Foster", CAL_STROKES);
  });

  test("keeps the holes as read when the total on the card is wrong", async ({ openLeaderboard }) => {
    const { outing, sam } = await createScriptedOuting(buildRows({ cells: CAL_STROKES, writtenOut: 46 }));
    const phone = await openLeaderboard(sam);
    await scanCard(phone);
    await acceptRows(phone);

    await tapButton(phone, "Check 1 score");
    await tapButton(phone, "The total on the card is wrong");

    await expect(findText(phone, "36 scores read · Nothing to check")).toBeVisible();
    await tapButton(phone, "Confirm");
    await expectPostedStrokes(outing, "Cal Foster", CAL_STROKES);
  });

  test("asks about each missing cell in turn", async ({ openLeaderboard }) => {
    const { outing, sam } = await createScriptedOuting(buildRows({ cells: [5, null, 4, 5, null, 5, 3, 6, 5] }));
    const phone = await openLeaderboard(sam);
    await scanCard(phone);
    await acceptRows(phone);

    await tapButton(phone, "Check 2 scores");
    await tapButton(phone, "7");
    await tapButton(phone, "Another score");
    await tapButton(phone, "9");
    await tapButton(phone, "Confirm");

    await expectPostedStrokes(outing, "Cal Foster", [5, 7, 4, 5, 9, 5, 3, 6, 5]);
  });

  test("keeps an edit to a clear cell across a restart", async ({ openLeaderboard }) => {
    const phone = await openLeaderboard((await createScriptedOuting()).sam);
    await scanCard(phone);
    await acceptRows(phone);
    await tapButton(phone, "Maya Ortiz, hole 1: 4");
    await tapButton(phone, "3");

    await restartApp(phone);
    await openCurrentOuting(phone);
    await tapButton(phone, "Your card · Ready to review");

    await expect(findButton(phone, "Maya Ortiz, hole 1: 3")).toBeVisible();
  });

  test("lists a second scan's differences, and its blanks erase nothing", async ({ openLeaderboard }) => {
    const { outing, sam } = await createScriptedOuting(buildRows({ cells: buildCalCells(null) }));
    await writeScores(outing, { "Cal Foster": [4, 6, 4, 5, 6, 5, 3, 6, 5, 7] });
    const phone = await openLeaderboard(sam);

    await scanCard(phone);
    await acceptRows(phone);

    await expect(findButton(phone, /changes to/)).toHaveAccessibleName("Cal, hole 1: posted 4, changes to 5");
    await tapButton(phone, "Confirm");
    await expectPostedStrokes(outing, "Cal Foster", [5, 6, 4, 5, 6, 5, 3, 6, 5, 7]);
  });
});

test.describe("matching the rows", () => {
  test("swaps two players' rows", async ({ openLeaderboard }) => {
    const { outing, sam } = await createScriptedOuting();
    const phone = await openLeaderboard(sam);
    await scanCard(phone);

    await tapButton(phone, /^Maya Ortiz.*Change row$/);
    await phone.getByRole("radio", { name: "Swap with Sam" }).click();
    await acceptRows(phone);
    await tapButton(phone, "Confirm");

    await expectPostedStrokes(outing, "Maya Ortiz", SAM_STROKES);
    await expectPostedStrokes(outing, "Sam Whitlock", MAYA_STROKES);
  });

  test("posts nothing for a player who is not on the card", async ({ openLeaderboard }) => {
    const phone = await openLeaderboard((await createScriptedOuting()).sam);
    await scanCard(phone);

    await tapButton(phone, /^Jo Lindqvist.*Change row$/);
    await phone.getByRole("radio", { name: "Not on this card" }).click();
    await acceptRows(phone);
    await tapButton(phone, "Confirm");

    await expect(findBoardRow(phone, "Cal Foster")).toHaveAccessibleName(/thru 9/);
    await expect(findBoardRow(phone, "Jo Lindqvist")).not.toHaveAccessibleName(/thru 9/);
  });

  test("switches a row to to-par notation", async ({ openLeaderboard }) => {
    const calRow = { cells: [1, 1, 1, 1, 2, 1, null, 1, 1], toParCells: CAL_STROKES };
    const { outing, sam } = await createScriptedOuting(buildRows(calRow));
    const phone = await openLeaderboard(sam);
    await scanCard(phone);

    await tapButton(phone, /^Cal Foster.*Change row$/);
    await tapTab(phone, "To par");
    await tapButton(phone, "Close");
    await acceptRows(phone);
    await tapButton(phone, "Confirm");

    await expectPostedStrokes(outing, "Cal Foster", CAL_STROKES);
  });

  test("posts a scramble's one row to every teammate", async ({ openLeaderboard }) => {
    const { outing, sam } = await createScriptedOuting([{ cells: MAYA_STROKES }], { format: "scramble" });
    const phone = await openLeaderboard(sam);

    await scanCard(phone);
    await acceptRows(phone);
    await tapButton(phone, "Confirm");

    await expectPostedStrokes(outing, "Jo Lindqvist", MAYA_STROKES);
  });
});

test.describe("after the scan", () => {
  test("a player in another foursome opens the photo from Player Card", async ({ openLeaderboard }) => {
    const { sam, lena } = await createScriptedOuting();
    const samPhone = await openLeaderboard(sam);
    await scanCard(samPhone);
    await acceptRows(samPhone);
    await tapButton(samPhone, "Confirm");

    const lenaPhone = await openLeaderboard(lena);
    await findBoardRow(lenaPhone, "Cal Foster").click();
    await tapButton(lenaPhone, /^Card photo from/);

    await expect(findPhoto(lenaPhone)).toHaveJSProperty("naturalWidth", 800);
  });

  test("a captain confirms a player's unconfirmed scan from Manage", async ({ openLeaderboard }) => {
    const { maya, sam } = await createScriptedOuting();
    const samPhone = await openLeaderboard(sam);
    await scanCard(samPhone);

    const mayaPhone = await openLeaderboard(maya);
    await tapTab(mayaPhone, "Manage");
    await tapButton(mayaPhone, /^Foursome 1's card/);
    await acceptRows(mayaPhone);
    await tapButton(mayaPhone, "Confirm");

    await expect(findText(samPhone, "This card is posted")).toBeVisible();
  });

  test("Confirm leads on to the junk in an outing that has it", async ({ openLeaderboard }) => {
    const { sam } = await createScriptedOuting(buildRows(), { junk: [{ type: "greenie", valueCents: 200 }] });
    const phone = await openLeaderboard(sam);

    await scanCard(phone);
    await acceptRows(phone);
    await tapButton(phone, "Confirm");

    await expect(phone.getByRole("heading", { name: /junk/i })).toBeVisible();
  });

  test("discarding a scan deletes its card", async ({ openLeaderboard }) => {
    const { outing, sam } = await createScriptedOuting();
    const phone = await openLeaderboard(sam);
    await scanCard(phone);
    await acceptRows(phone);

    await tapButton(phone, "Discard scan");
    await tapButton(phone, "Discard");

    await expect.poll(() => readCards(outing)).toEqual([]);
  });
});

test.describe("failures", () => {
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

  test("a photo taken offline survives a restart and is read on reconnection", async ({ openLeaderboard }) => {
    const { outing, sam } = await createScriptedOuting();
    const phone = await openLeaderboard(sam);
    await findBoardRow(phone, "Cal Foster").waitFor();
    await setAirplaneMode(phone, true);
    await scanCard(phone);
    await tapButton(phone, "Back to leaderboard");

    await restartApp(phone);
    await openCurrentOuting(phone);
    await setAirplaneMode(phone, false);
    await tapButton(phone, "Your card · Ready to review");
    await acceptRows(phone);
    await tapButton(phone, "Confirm");

    await expectPostedStrokes(outing, "Sam Whitlock", SAM_STROKES);
  });
});
