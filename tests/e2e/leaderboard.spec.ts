import { writeScores } from "../../dev/fixtures/scores";
import { seedField } from "../../dev/seed/seedField";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import {
  findBoardRow,
  findBoardRows,
  findButton,
  findLabel,
  findText,
  openCurrentOuting,
  restartApp,
  tapButton,
  tapTab,
} from "./support/actions";
import { createTwosome } from "./support/createTwosome";
import { expect, test } from "./support/test";

test("a score saved on one phone appears on another", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  const scorerPhone = await openPhone({ user: sam });
  const otherPhone = await openPhone({ user: maya });
  await openCurrentOuting(otherPhone);

  await tapButton(scorerPhone, "Score hole 1");
  await tapButton(scorerPhone, "Decrease score for Sam Whitlock");
  await tapButton(scorerPhone, "Save hole 1");

  await expect(findBoardRows(otherPhone).first()).toHaveAccessibleName("1, Sam Whitlock, 2 under, thru 1");
});

test("a swipe changes the net board to gross", async ({ openPhone }) => {
  const { outing, maya } = await createTwosome();
  await writeScores(outing, { "Maya Ortiz": [4, 5], "Sam Whitlock": [5, 5] });
  const phone = await openPhone({ user: maya });
  await openCurrentOuting(phone);
  await expect(findBoardRows(phone).first()).toHaveAccessibleName("1, Sam Whitlock, 1 under, thru 2");

  await phone.mouse.move(60, 500);
  await phone.mouse.down();
  await phone.mouse.move(320, 500);
  await phone.mouse.up();

  await expect(findBoardRows(phone).first()).toHaveAccessibleName("1, Maya Ortiz, even par, thru 2");
});

test("the foursome view shows each foursome's holes completed", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await seedSaturdaySkins()).sam });
  await openCurrentOuting(phone);

  await phone.getByRole("switch", { name: "Foursomes" }).click();

  await expect(findLabel(phone, "Foursome 1")).toContainText("On hole 15Thru 14");
  await expect(findLabel(phone, "Foursome 2")).toContainText("On hole 14Thru 13");
});

test("search narrows a big field", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await seedField(24, 0)).player });
  await openCurrentOuting(phone);

  await tapButton(phone, "Search players");
  await findLabel(phone, "Player name").fill("cleo CÁS");

  await expect(findBoardRows(phone)).toHaveText([/Cleo Castro/]);
});

test("the user's row is pinned while it is off screen", async ({ openPhone }) => {
  const { outing, player } = await seedField(16, 1);
  await writeScores(outing, { "Ben Brandt": [15] });
  const phone = await openPhone({ user: player });

  await openCurrentOuting(phone);

  await expect(findLabel(phone, "Your position")).toContainText("16Ben Brandt");
});

test("a row opens the player's card with its source", async ({ openPhone }) => {
  const { outing, maya } = await createTwosome();
  await writeScores(outing, { "Sam Whitlock": [5, "X", 2] });
  const phone = await openPhone({ user: maya });
  await openCurrentOuting(phone);

  await findBoardRow(phone, "Sam Whitlock").click();

  await expect(findLabel(phone, "Gross +3")).toBeVisible();
  await expect(findText(phone, "Holes 1–3 · typed")).toBeVisible();
});

test("the strokes are one tap away before play", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).sam });
  await openCurrentOuting(phone);

  await tapButton(phone, "No scores yet. See who gets strokes.");

  await expect(findLabel(phone, "Holes 1–18")).toBeVisible();
  await expect(findText(phone, "No handicap yet")).toBeVisible();
});

test("the keypad posts a typed card", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).maya });
  await tapButton(phone, "Score hole 1");
  await tapButton(phone, "Type a whole card");

  for (const key of ["4", "10+", "11", "Pickup"]) await tapButton(phone, key);
  await tapButton(phone, "Save 3 scores");
  await tapTab(phone, "Leaderboard");

  await expect(findBoardRow(phone, "Maya Ortiz")).toHaveAccessibleName("1, Maya Ortiz, 8 over, thru 3");
});

test("the Score tab reopens on the foursome's next hole", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).sam });
  await tapButton(phone, "Score hole 1");
  await tapButton(phone, "Save hole 1");
  await findButton(phone, "Save hole 2").waitFor();
  await tapButton(phone, "Next hole");

  await tapTab(phone, "Leaderboard");
  await tapTab(phone, "Score");

  await expect(findButton(phone, "Save hole 2")).toBeVisible();
});

test("another scorer's save does not change the hole being entered", async ({ openPhone }) => {
  const { outing, sam } = await createTwosome();
  const phone = await openPhone({ user: sam });
  await tapButton(phone, "Score hole 1");
  await findButton(phone, "Save hole 1").waitFor();

  await writeScores(outing, { "Maya Ortiz": [7], "Sam Whitlock": [5] });

  await expect(findLabel(phone, "score for Maya Ortiz: 7")).toBeVisible();
  await expect(findButton(phone, "Save hole 1")).toBeVisible();
});

test("an unsaved stepper value survives a restart", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).sam });
  await tapButton(phone, "Score hole 1");
  await tapButton(phone, "Increase score for Sam Whitlock");

  await restartApp(phone);
  await tapButton(phone, "Score hole 1");

  await expect(findLabel(phone, "score for Sam Whitlock: 5")).toBeVisible();
});
