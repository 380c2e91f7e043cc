import type { Page } from "@playwright/test";
import { openCollection } from "@turncard/functions/database/documents";
import { deleteOutingCallable } from "@turncard/lib/callables/outings";
import { GROUP_COLLECTION } from "@turncard/lib/schema/group";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { noop } from "es-toolkit";
import { getUrl } from "../../dev/backend/environment";
import { createAccount } from "../../dev/fixtures/accounts";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { createScoredOuting, playTestOuting } from "../../dev/fixtures/groups";
import { callAs } from "../../dev/fixtures/server";
import { findText, openCurrentOuting, setAirplaneMode, tapTab } from "../e2e/support/actions";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

async function createOuting(): Promise<{ captain: User; outing: Outing }> {
  const captain = await createAccount("Maya Ortiz");
  return { captain, outing: await createScoredOuting({ captain }, { "Maya Ortiz": 84 }) };
}

async function captureWithText(phone: Page, text: string, name: string): Promise<void> {
  await expect(findText(phone, text)).toBeVisible();
  await captureScreen(phone, name);
}

test("an outing that is loading, and then offline with nothing saved", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  const outing = await playTestOuting({ captain, details: { date: "2026-05-02" } }, { "Maya Ortiz": 84 });
  const phone = await openPhone({ user: captain });
  await findText(phone, outing.name).waitFor();

  await phone.route(`${getUrl("firestore")}/**`, noop);
  await findText(phone, outing.name).click();
  await phone.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureScreen(phone, "state-loading");

  await setAirplaneMode(phone, true);
  await captureWithText(phone, "You're offline", "state-offline");
});

test("an outing that the user may no longer read", async ({ openPhone }) => {
  const { captain, outing } = await createOuting();
  const phone = await openPhone({ user: captain });
  await openCurrentOuting(phone);

  await openCollection(GROUP_COLLECTION).doc(outing.groupId).update({ userIds: [] });

  await captureWithText(phone, "Couldn't load this", "state-error");
});

test("an outing that is finished, and then deleted", async ({ openPhone }) => {
  const { captain, outing } = await createOuting();
  const phone = await openPhone({ user: captain });
  await openCurrentOuting(phone);
  await tapTab(phone, "Score");

  await finishTestOuting(outing);
  await captureWithText(phone, "The cards are in", "state-finished");

  await callAs(captain, deleteOutingCallable, { outingId: outing.id });
  await captureWithText(phone, "Nothing here", "state-deleted");
});
