import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import {
  findBoardRow,
  findButton,
  findText,
  openCurrentOuting,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "../e2e/support/actions";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

test("a live outing", async ({ openPhone }) => {
  const { maya } = await seedSaturdaySkins();
  const phone = await openPhone({ user: maya });
  await expect(findButton(phone, "Score hole 15")).toBeVisible();
  await captureScreen(phone, "home-live");

  await openCurrentOuting(phone);
  await captureScreen(phone, "leaderboard-live");

  await phone.getByRole("switch", { name: "Foursomes" }).click();
  await captureScreen(phone, "leaderboard-foursomes");
  await phone.getByRole("switch", { name: "Foursomes" }).click();

  await findBoardRow(phone, "Sam Whitlock").click();
  await captureScreen(phone, "player-card");
  await tapButton(phone, "Back");

  await tapButton(phone, /^Invite and share/);
  await captureScreen(phone, "invite");
  await tapButton(phone, "Back");

  await tapTab(phone, "Score");
  await tapButton(phone, "Decrease score for Sam Whitlock");
  await tapButton(phone, "Increase score for Cal Foster");
  await captureScreen(phone, "manual-card");

  await tapButton(phone, /Change foursome/);
  await captureScreen(phone, "manual-card-foursomes");
  await tapButton(phone, "Close");

  await tapButton(phone, "Type a whole card");
  await tapButton(phone, "4");
  await captureScreen(phone, "keypad-card");
  await tapButton(phone, "Back");

  await setAirplaneMode(phone, true);
  await tapButton(phone, "Save hole 15");
  await tapTab(phone, "Leaderboard");
  await expect(findText(phone, "Offline · 4 scores saved on this phone")).toBeVisible();
  await captureScreen(phone, "leaderboard-offline");
});
