import { createAccount } from "../../dev/fixtures/accounts";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { createTestOuting } from "../../dev/fixtures/outings";
import { seedField } from "../../dev/seed/seedField";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import {
  findBoardRow,
  findButton,
  findLabel,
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

test("a simulator outing before play", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  const players = [
    { name: "Maya Ortiz", handicapIndex: 9.2 },
    { name: "Maximiliana Featherstonehaugh-Cholmondeley", handicapIndex: 27 },
    { name: "Tom Becker", playingHandicapOverride: -2 },
    "Cal Foster",
  ];
  await createTestOuting({ captain, players, details: { name: "Winter League", isSim: true } });
  const phone = await openPhone({ user: captain });
  await openCurrentOuting(phone);
  await captureScreen(phone, "leaderboard-before-play");

  await tapButton(phone, /See who gets strokes/);
  await captureScreen(phone, "strokes-preview");
});

test("an outing with no players", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  await createTestOuting({ captain, players: [] });
  const phone = await openPhone({ user: captain });
  await openCurrentOuting(phone);
  await captureScreen(phone, "leaderboard-empty");
});

test("a field of 144, live and final", async ({ openPhone }) => {
  const { outing, player } = await seedField(144, 18);
  const phone = await openPhone({ user: player });
  await openCurrentOuting(phone);
  await findButton(phone, "Search players").waitFor();
  await captureScreen(phone, "leaderboard-144");

  await tapButton(phone, "Search players");
  await findLabel(phone, "Player name").fill("cleo");
  await captureScreen(phone, "leaderboard-search");
  await tapButton(phone, "Close search");

  await finishTestOuting(outing);
  await expect(findButton(phone, "Share results")).toBeVisible();
  await captureScreen(phone, "leaderboard-final");
});

for (const format of ["scramble", "stableford"] as const) {
  test(`the ${format} format`, async ({ openPhone }) => {
    const phone = await openPhone({ user: (await seedField(24, 11, { format })).player });
    await openCurrentOuting(phone);
    await findButton(phone, "Search players").waitFor();
    await captureScreen(phone, `leaderboard-${format}`);
  });
}
