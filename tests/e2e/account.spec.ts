import type { Page } from "@playwright/test";
import { createAccount } from "../../dev/fixtures/accounts";
import { enablePersonalHandicap, playTestOuting } from "../../dev/fixtures/groups";
import {
  findBoardRow,
  findButton,
  findLabel,
  findText,
  openCurrentOuting,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import { createTwosome } from "./support/createTwosome";
import { findHandicap, openGroup } from "./support/groupActions";
import { completeSignUp } from "./support/signUp";
import { expect, test } from "./support/test";

function readUserStorageKeys(phone: Page): Promise<string[]> {
  return phone.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("turncard:user:")));
}

test("a second phone finds the same spot, rounds and handicap", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  await playTestOuting({ captain: maya, details: { name: "Opening Day" } }, { "Sam Whitlock": 86 });
  await enablePersonalHandicap(sam);
  const phone = await openPhone();

  await completeSignUp(phone, sam);

  await expect(findButton(phone, /^Opening Day/)).toBeVisible();
  await tapTab(phone, "My Handicap");
  await expect(findHandicap(phone, "Personal handicap")).toHaveText("14.0");
  await tapTab(phone, "Home");
  await openCurrentOuting(phone);
  await expect(findBoardRow(phone, "Sam Whitlock")).toContainText("You · Foursome 1");
});

test("a saved name and Venmo username reach another phone", async ({ openPhone }) => {
  const user = await createAccount("Sam Whitlock");
  const phone = await openPhone({ user });
  await tapButton(phone, "Account");

  await findLabel(phone, "First name").fill("Samuel");
  await findLabel(phone, "Venmo username").fill("@sam-whitlock");
  await tapButton(phone, "Save");

  const otherPhone = await openPhone({ user });
  await tapButton(otherPhone, "Account");
  await expect(findLabel(otherPhone, "First name")).toHaveValue("Samuel");
  await expect(findLabel(otherPhone, "Venmo username")).toHaveValue("sam-whitlock");
  await expect(findButton(phone, "Save")).toBeDisabled();
});

test("Back asks before discarding an edited name", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Sam Whitlock") });
  await tapButton(phone, "Account");
  await findLabel(phone, "First name").fill("Samuel");

  await tapButton(phone, "Back");

  await expect(findText(phone, "Discard your changes?")).toBeVisible();
});

test("signing out warns about unsent scores, which post after the next sign-in", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  const phone = await openPhone({ user: sam });
  await tapButton(phone, "Score hole 1");
  await findButton(phone, "Save hole 1").waitFor();
  await setAirplaneMode(phone, true);
  await tapButton(phone, "Save hole 1");
  await findButton(phone, "Save hole 2").waitFor();
  await tapTab(phone, "Leaderboard");
  await tapButton(phone, "Back");
  await tapButton(phone, "Account");

  await tapButton(phone, /^Sign out/);

  await expect(findText(phone, "2 scores not sent yet")).toBeVisible();
  await tapButton(phone, "Sign out anyway");
  await findButton(phone, "Email me a code").waitFor();
  await setAirplaneMode(phone, false);
  await completeSignUp(phone, sam);
  const captainPhone = await openPhone({ user: maya });
  await expect(findButton(captainPhone, "Score hole 2")).toBeVisible();
});

test("deleting an account clears the phone, keeps the results and hands over captaincy", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  await playTestOuting({ captain: maya, details: { name: "Opening Day" } }, { "Maya Ortiz": 75, "Sam Whitlock": 96 });
  const phone = await openPhone({ user: maya });
  await tapButton(phone, "Account");

  await tapButton(phone, "Delete account");
  await tapButton(phone, "Delete my account");
  await tapButton(phone, "Delete for good");

  await expect(findButton(phone, "Email me a code")).toBeVisible();
  await expect.poll(() => readUserStorageKeys(phone)).toEqual([]);
  const samPhone = await openPhone({ user: sam });
  await openGroup(samPhone, "Golf group");
  await expect(findText(samPhone, "Captain Sam Whitlock")).toBeVisible();
  await tapButton(samPhone, /^Opening Day/);
  await expect(findBoardRow(samPhone, "Former player")).toHaveAccessibleName(/^1, Former player, 3 over/);
  await expect(findBoardRow(samPhone, "Sam Whitlock")).toHaveAccessibleName(/^2, Sam Whitlock, 6 over/);
});
