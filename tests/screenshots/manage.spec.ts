import { createAccount } from "../../dev/fixtures/accounts";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { createTestOuting } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { findButton, findText, openCurrentOuting, setAirplaneMode, tapButton, tapTab } from "../e2e/support/actions";
import { closeSheet, findRosterRow, openManageTab, selectOption } from "../e2e/support/outingActions";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

test("a captain's day", async ({ openPhone }) => {
  const { maya } = await seedSaturdaySkins();
  const phone = await openPhone({ user: maya });
  await openManageTab(phone);
  await captureScreen(phone, "manage-live");
  await findButton(phone, "Delete outing").scrollIntoViewIfNeeded();
  await captureScreen(phone, "manage-links");

  await tapButton(phone, /^Invite and share/);
  await captureScreen(phone, "invite-captain");
  await tapButton(phone, "Get a new code");
  await captureScreen(phone, "invite-replace-code");
  await tapButton(phone, "Cancel");
  await tapButton(phone, "Back");

  await tapButton(phone, "Details");
  await captureScreen(phone, "manage-edit-details");
  await tapButton(phone, "Back");

  await tapButton(phone, "Players");
  await captureScreen(phone, "manage-players");
  await findRosterRow(phone, "Sam Whitlock").click();
  await captureScreen(phone, "manage-player-menu");
  await tapButton(phone, /^Name, handicap and strokes/);
  await captureScreen(phone, "manage-player-edit");
  await closeSheet(phone);
  await findRosterRow(phone, "Sam Whitlock").click();
  await tapButton(phone, /^Tee order/);
  await tapButton(phone, "Move Sam Whitlock up");
  await expect(findButton(phone, "Move Sam Whitlock up")).toBeDisabled();
  await captureScreen(phone, "manage-tee-order");
  await closeSheet(phone);
  await tapButton(phone, "Back");

  await tapButton(phone, "Finish outing");
  await selectOption(phone, "Only holes everyone finished");
  await captureScreen(phone, "manage-finish");
  await tapButton(phone, "Withdraw Sam Whitlock");
  await selectOption(phone, "Stay in the bets");
  await captureScreen(phone, "manage-withdraw");
  await closeSheet(phone);

  await tapButton(phone, "Finish on 11 holes");
  await tapTab(phone, "Manage");
  await findText(phone, "Cards in").scrollIntoViewIfNeeded();
  await captureScreen(phone, "manage-finished");
});

test("players with no team and pending scores", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  const outing = await createTestOuting({
    captain,
    players: ["Maya Ortiz", "Sam Whitlock", "Cal Foster", "Maximiliana Featherstonehaugh-Cholmondeley"],
    details: { game: { type: "vegas", stakeCents: 25 } },
  });
  await writeScores(outing, { "Maya Ortiz": [4, 5, 3], "Sam Whitlock": [5, 5, 4], "Cal Foster": [6] });
  const phone = await openPhone({ user: captain });
  await openManageTab(phone);
  await captureScreen(phone, "manage-no-teams");
});

test("a player's late scores", async ({ openPhone }) => {
  const { outing, sam } = await seedSaturdaySkins();
  const phone = await openPhone({ user: sam });
  await openCurrentOuting(phone);
  await tapTab(phone, "Score");
  await setAirplaneMode(phone, true);
  await tapButton(phone, "Save hole 15");
  await tapTab(phone, "Manage");
  await captureScreen(phone, "manage-offline");

  await finishTestOuting(outing);
  await setAirplaneMode(phone, false);
  await expect(findText(phone, "4 updates didn't post")).toBeVisible();
  await expect(findButton(phone, "Ask the captain to reopen")).toBeVisible();
  await captureScreen(phone, "manage-rejected");
});
