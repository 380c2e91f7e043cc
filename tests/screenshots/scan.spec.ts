import { readFile } from "node:fs/promises";
import type { CardReading } from "@turncard/lib/review/cardReading";
import { merge } from "es-toolkit";
import sharp from "sharp";
import { createScanOuting } from "../../dev/fixtures/cards";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { writeScores } from "../../dev/fixtures/scores";
import { DEVELOPMENT_SERVICES } from "../../dev/fixtures/server";
import { scriptReader } from "../../dev/functions/cardServices";
import { SAMPLE_CARD_PATH } from "../../dev/reader/paths";
import {
  findBoardRow,
  findButton,
  findText,
  openCurrentOuting,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "../e2e/support/actions";
import { acceptRows, choosePhoto, scanCard, setPhoneFault } from "../e2e/support/scanning";
import { test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

/** Returns the real reading of `photo` with Cal's 6 on hole 5 misread as a 5, and one of Jo's digits unsure. */
async function readWithErrors(photo: Buffer): Promise<CardReading> {
  const reading = await DEVELOPMENT_SERVICES.readScorecard({ photo, ...HERON_POINT, playerCount: 4 }, "screenshots");
  const findCells = (out: number, fifthStrokes: number) =>
    reading.rows
      .map(({ interpretations }) => interpretations.strokes)
      .find(({ writtenOut, cells }) => writtenOut === out && cells[4]?.strokes === fifthStrokes)?.cells ?? [];
  merge(findCells(45, 5), { 7: { confidence: 0.6 } });
  merge(findCells(45, 6), { 4: { strokes: 5, confidence: 0.7, alternatives: [{ strokes: 6, confidence: 0.3 }] } });
  return reading;
}

test("a scan from the photo to Player Card", async ({ openPhone }) => {
  const { outing, maya } = await createScanOuting();
  const photo = await readFile(SAMPLE_CARD_PATH);
  await scriptReader(outing.id, await readWithErrors(photo));
  const phone = await openPhone({ user: maya });
  await openCurrentOuting(phone);
  await tapButton(phone, "Scan card");
  await captureScreen(phone, "scan-card");

  await setPhoneFault(phone, "slowUpload");
  await choosePhoto(phone, photo);
  await findText(phone, "40%").waitFor();
  await captureScreen(phone, "scan-uploading");

  await phone.route("**/readCard", (route) => captureScreen(phone, "scan-reading").then(() => route.continue()));
  await setPhoneFault(phone, null);
  await acceptRows(phone);
  await captureScreen(phone, "scan-review");

  await tapButton(phone, "Change rows");
  await captureScreen(phone, "scan-rows");
  await tapButton(phone, /^Cal Foster.*Change row$/);
  await captureScreen(phone, "scan-row-sheet");
  await tapButton(phone, "Close");
  await acceptRows(phone);

  await tapButton(phone, /^Check \d/);
  await captureScreen(phone, "scan-question");
  await tapButton(phone, "6, Adds up");
  await tapButton(phone, "Another score");
  await captureScreen(phone, "scan-question-keypad");
  await tapButton(phone, "6");
  await captureScreen(phone, "scan-review-checked");

  await tapButton(phone, "Confirm");
  await findBoardRow(phone, "Sam Whitlock").click();
  await findButton(phone, /^Card photo from/).scrollIntoViewIfNeeded();
  await captureScreen(phone, "scan-player-card");
  await tapButton(phone, /^Card photo from/);
  await captureScreen(phone, "scan-photo");
});

test("a second scan, photographed sideways", async ({ openPhone }) => {
  const { outing, sam } = await createScanOuting();
  await writeScores(outing, { "Sam Whitlock": [5, 5, 3, 5, 6, 4, 3, 6, 5], "Cal Foster": [5, 6, 4, 5, "X", 5] });
  const phone = await openPhone({ user: sam });
  await openCurrentOuting(phone);
  await scanCard(phone, await sharp(SAMPLE_CARD_PATH).rotate(90).toBuffer());
  await acceptRows(phone);
  await captureScreen(phone, "scan-differences");
  await tapButton(phone, /^Sam, hole 2/);
  await captureScreen(phone, "scan-difference-sheet");
});

test("scan failures", async ({ openPhone }) => {
  const { outing, sam } = await createScanOuting();
  await scriptReader(outing.id, "failure");
  const phone = await openPhone({ user: sam });
  await openCurrentOuting(phone);
  await setPhoneFault(phone, "cameraDenied");
  await tapButton(phone, "Scan card");
  await tapButton(phone, "Take photo");
  await captureScreen(phone, "scan-camera-denied");

  await setAirplaneMode(phone, true);
  await choosePhoto(phone, SAMPLE_CARD_PATH, "Choose from library");
  await findButton(phone, "Back to leaderboard").waitFor();
  await captureScreen(phone, "scan-offline");
  await tapButton(phone, "Back to leaderboard");
  await captureScreen(phone, "scan-reminder");

  await tapTab(phone, "Manage");
  await findButton(phone, /^Foursome 1's card/).scrollIntoViewIfNeeded();
  await captureScreen(phone, "scan-unconfirmed");

  await tapButton(phone, /^Foursome 1's card/);
  await setAirplaneMode(phone, false);
  await findButton(phone, "Retry").waitFor();
  await captureScreen(phone, "scan-failed");
  await tapButton(phone, "Type the scores");
  await captureScreen(phone, "scan-type-scores");
});
