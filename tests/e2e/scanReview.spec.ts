import { writeScores } from "../../dev/fixtures/scores";
import {
  findBoardRow,
  findButton,
  findText,
  openCurrentOuting,
  restartApp,
  tapButton,
  tapTab,
} from "./support/actions";
import {
  buildCalCells,
  buildRows,
  CAL_STROKES,
  createScriptedOuting,
  expectPostedStrokes,
  MAYA_STROKES,
  SAM_STROKES,
  test,
} from "./support/scanFixtures";
import { acceptRows, scanCard } from "./support/scanning";
import { expect } from "./support/test";

test.describe("checking the scores", () => {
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
