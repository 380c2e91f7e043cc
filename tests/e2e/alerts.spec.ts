import type { Locator, Page } from "@playwright/test";
import { readDeviceTokens } from "@turncard/functions/alerts/readDeviceTokens";
import { openCollection, readDocuments } from "@turncard/functions/database/documents";
import { reportMessageCallable } from "@turncard/lib/callables/messages";
import { getAlertPreferenceCollection } from "@turncard/lib/schema/alerts";
import type { User } from "@turncard/lib/schema/user";
import { createAccount } from "../../dev/fixtures/accounts";
import { createSharedOuting, writeMessage } from "../../dev/fixtures/messages";
import { joinGuestSpot } from "../../dev/fixtures/outings";
import { readPushes } from "../../dev/fixtures/pushes";
import { callAs } from "../../dev/fixtures/server";
import {
  findBoardRow,
  findButton,
  findText,
  openCurrentOuting,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import { denyNotifications, findSystemAlert } from "./support/messages";
import { completeSignUp } from "./support/signUp";
import { expect, test } from "./support/test";

function findBell(phone: Page): Locator {
  return phone.getByRole("switch", { name: "Alerts" });
}

function expectTokenCount(user: User, expectedCount: number): Promise<void> {
  return expect.poll(() => readDeviceTokens([user.id])).toHaveLength(expectedCount);
}

/** Opens the leaderboard, which asks for the permission, and returns to Home once the token is saved. */
async function registerPhone(phone: Page, user: User): Promise<void> {
  await openCurrentOuting(phone);
  await expect(findBell(phone)).toBeChecked();
  await expectTokenCount(user, 1);
  await tapButton(phone, "Back");
}

async function signOutPhone(phone: Page): Promise<void> {
  await tapButton(phone, "Account");
  await tapButton(phone, "Sign out");
  await tapButton(phone, "Yes, sign out");
  await findButton(phone, "Email me a code").waitFor();
}

async function saveBirdie(mayaPhone: Page): Promise<void> {
  await openCurrentOuting(mayaPhone);
  await tapTab(mayaPhone, "Score");
  await tapButton(mayaPhone, "Decrease score for Maya Ortiz");
  await tapButton(mayaPhone, "Save hole 1");
}

test("another player's birdie arrives as an alert that opens the board", async ({ openPhone }) => {
  const { maya, sam } = await createSharedOuting();
  const samPhone = await openPhone({ user: sam });
  await registerPhone(samPhone, sam);

  await saveBirdie(await openPhone({ user: maya }));

  await findSystemAlert(samPhone).filter({ hasText: "Birdie for Maya Ortiz" }).click();
  await expect(findBoardRow(samPhone, "Maya Ortiz")).toContainText("−1");
});

test("no alert arrives after one tap turns the bell off", async ({ openPhone }) => {
  const { outing, maya, sam } = await createSharedOuting(["Lena Park"]);
  const lena = await createAccount("Lena Park");
  await joinGuestSpot(outing, lena);
  const samPhone = await openPhone({ user: sam });
  await openCurrentOuting(samPhone);
  await findBell(samPhone).click();
  await expect(findBell(samPhone)).not.toBeChecked();
  await expect.poll(() => readDocuments(openCollection(getAlertPreferenceCollection(outing.id)))).toHaveLength(1);

  await saveBirdie(await openPhone({ user: maya }));

  await expect.poll(() => readPushes(lena)).toMatchObject([{ title: "Birdie for Maya Ortiz" }]);
  expect(await readPushes(sam)).toEqual([]);
});

test("a denied permission is shown until it is granted in Settings", async ({ openPhone }) => {
  const { sam } = await createSharedOuting();
  const phone = await openPhone({ user: sam, preparePage: denyNotifications });
  await openCurrentOuting(phone);
  await expect(findText(phone, "Alerts are blocked")).toBeVisible();

  await tapButton(phone, "Allow");

  await expect(findText(phone, "Alerts are blocked")).toBeHidden();
  await expectTokenCount(sam, 1);
});

test("a report arrives as an alert that opens the captain's thread", async ({ openPhone }) => {
  const { scope, maya, sam } = await createSharedOuting();
  const { id: messageId } = await writeMessage(scope, sam, "Cheap drivers for sale");
  const phone = await openPhone({ user: maya });
  await registerPhone(phone, maya);

  await callAs(sam, reportMessageCallable, { scope, messageId });

  await findSystemAlert(phone).filter({ hasText: "A message was reported" }).click();
  await expect(findButton(phone, "Sam Whitlock: Cheap drivers for sale")).toBeVisible();
});

test("signing out removes this phone's token", async ({ openPhone }) => {
  const { sam } = await createSharedOuting();
  const phone = await openPhone({ user: sam });
  await registerPhone(phone, sam);

  await signOutPhone(phone);

  await expectTokenCount(sam, 0);
});

test("the next account takes the token of one that signed out offline", async ({ openPhone }) => {
  const { maya, sam } = await createSharedOuting();
  const phone = await openPhone({ user: sam });
  await registerPhone(phone, sam);
  await setAirplaneMode(phone, true);
  await signOutPhone(phone);
  await setAirplaneMode(phone, false);

  await completeSignUp(phone, maya);

  await expectTokenCount(maya, 1);
  await expectTokenCount(sam, 0);
});
