import { createScanOuting } from "../../dev/fixtures/cards";
import { SAMPLE_CARD_PATH } from "../../dev/reader/paths";
import {
  findBoardRow,
  findText,
  openCurrentOuting,
  restartApp,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import {
  buildCalCells,
  buildRows,
  CAL_STROKES,
  createScriptedOuting,
  expectPostedStrokes,
  JO_STROKES,
  MAYA_STROKES,
  readCards,
  readHoleScores,
  SAM_STROKES,
  test,
} from "./support/scanFixtures";
import { acceptRows, choosePhoto, findPhoto, findReviewCells, scanCard, setPhoneFault } from "./support/scanning";
import { expect } from "./support/test";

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

test("a photo is scanned for its foursome after Android destroys the app behind the camera", async ({
  openLeaderboard,
}) => {
  const { outing, maya } = await createScriptedOuting([{ cells: JO_STROKES }]);
  const phone = await openLeaderboard(maya);
  await tapButton(phone, "Scan card");
  await tapButton(phone, /^Foursome 1/);
  await phone.getByRole("radio", { name: "Foursome 2" }).click();
  await setPhoneFault(phone, "activityDestroyed");

  await Promise.all([phone.waitForEvent("load"), choosePhoto(phone)]);
  await acceptRows(phone);
  await tapButton(phone, "Confirm");

  await expectPostedStrokes(outing, "Lena Park", JO_STROKES);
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
