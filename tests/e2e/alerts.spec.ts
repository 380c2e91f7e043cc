import type { Locator, Page } from "@playwright/test";
import { readDeviceTokens } from "@turncard/functions/alerts/readDeviceTokens";
import { openCollection, readDocuments } from "@turncard/functions/database/documents";
import { getAlertPreferenceCollection } from "@turncard/lib/schema/alerts";
import type { User } from "@turncard/lib/schema/user";
import { createAccount } from "../../dev/fixtures/accounts";
import { createSharedOuting } from "../../dev/fixtures/messages";
import { joinGuestSpot } from "../../dev/fixtures/outings";
import { readPushes } from "../../dev/fixtures/pushes";
import { findBoardRow, findText, openCurrentOuting, tapButton, tapTab } from "./support/actions";
import { denyNotifications, findSystemAlert } from "./support/messages";
import { expect, test } from "./support/test";

function findBell(phone: Page): Locator {
  return phone.getByRole("switch", { name: "Alerts" });
}

function expectTokenCount(user: User, expectedCount: number): Promise<void> {
  return expect.poll(() => readDeviceTokens([user.id])).toHaveLength(expectedCount);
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
  await openCurrentOuting(samPhone);
  await expect(findBell(samPhone)).toBeChecked();
  await expectTokenCount(sam, 1);
  await tapButton(samPhone, "Back");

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

test("signing out removes this phone's token", async ({ openPhone }) => {
  const { sam } = await createSharedOuting();
  const phone = await openPhone({ user: sam });
  await openCurrentOuting(phone);
  await expectTokenCount(sam, 1);
  await tapButton(phone, "Back");

  await tapButton(phone, "Account");
  await tapButton(phone, "Sign out");
  await phone.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();

  await expectTokenCount(sam, 0);
});
