import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { generatePlayers } from "../../dev/fixtures/generatePlayers";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { findButton, findLabel, findText, restartApp, tapButton } from "../e2e/support/actions";
import {
  closeSheet,
  findRosterRow,
  pastePlayers,
  selectOption,
  tapKeys,
  waitForSheetToClose,
} from "../e2e/support/outingActions";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

test("a first outing", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Maya Ortiz") });
  await tapButton(phone, "New outing");
  await expect(findButton(phone, "Add a course")).toBeVisible();
  await captureScreen(phone, "create-course-step");

  await tapButton(phone, "Add a course");
  await captureScreen(phone, "create-course-empty");
  await findLabel(phone, "Course name").fill(HERON_POINT.name);
  await tapKeys(phone, "Par", HERON_POINT.pars);
  await tapKeys(phone, "Stroke index", [7, 13, 17, 1, 5, 9, 15, 11, 3, 8, 7]);
  await captureScreen(phone, "create-course-duplicate");
  await tapButton(phone, "Paste");
  await findLabel(phone, "Scorecard rows").fill(`HCP ${HERON_POINT.strokeIndexes.join(" ")}`);
  await captureScreen(phone, "create-course-paste");
  await tapButton(phone, "Fill the card");
  await tapButton(phone, "Use this course");

  await tapButton(phone, "Next: the game");
  await selectOption(phone, "Vegas");
  await captureScreen(phone, "create-game-step");
  await tapButton(phone, "Next: the players");
  await captureScreen(phone, "create-players-alone");

  await tapButton(phone, "Add by name");
  await findLabel(phone, "Name").fill("Maximiliana Featherstonehaugh-Cholmondeley");
  await tapButton(phone, "Add player");
  await captureScreen(phone, "create-add-by-name");
  await closeSheet(phone);

  await tapButton(phone, "Paste a list");
  await phone
    .getByRole("textbox", { name: "Players" })
    .fill("1. Sam Whitlock (12.4)\n2. Cal Foster +1\n3. Jo Lindqvist - 16");
  await captureScreen(phone, "create-paste-list");
  await tapButton(phone, "Add 3 players");
  await waitForSheetToClose(phone);
  await captureScreen(phone, "create-players");

  await findRosterRow(phone, "Sam Whitlock").click();
  await captureScreen(phone, "create-player-menu");
  await tapButton(phone, /^Move or swap/);
  await captureScreen(phone, "create-player-move");
  await closeSheet(phone);
  await tapButton(phone, "Foursome 1 starts on hole 1");
  await captureScreen(phone, "create-start-hole");

  await restartApp(phone);
  await tapButton(phone, "New outing");
  await expect(findButton(phone, "Continue setting up")).toBeVisible();
  await captureScreen(phone, "create-resume");
});

test("a later outing, with 144 players", async ({ openPhone }) => {
  const { maya } = await seedSaturdaySkins();
  const phone = await openPhone({ user: maya });
  await tapButton(phone, "New outing");
  await expect(findButton(phone, "Same as last time")).toBeEnabled();
  await selectOption(phone, HERON_POINT.name);
  await captureScreen(phone, "create-same-as-last-time");

  await tapButton(phone, "Next: the game");
  await tapButton(phone, "Next: the players");
  await tapButton(phone, "From group");
  await tapButton(phone, "Select all");
  await captureScreen(phone, "create-from-group");
  await tapButton(phone, "Add 15 players");
  await waitForSheetToClose(phone);

  const rows = generatePlayers(HERON_POINT, 128).map(({ name, handicapIndex }) => `${name}\t${handicapIndex}`);
  await pastePlayers(phone, rows.join("\n"));
  await findLabel(phone, "Shotgun start").click();
  await expect(findText(phone, /144 players/)).toBeVisible();
  await captureScreen(phone, "create-players-144");
});
