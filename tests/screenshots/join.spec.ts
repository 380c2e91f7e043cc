import { removeGroupUserCallable } from "@turncard/lib/callables/groups";
import { createAccount } from "../../dev/fixtures/accounts";
import { joinCaptainGroup } from "../../dev/fixtures/groups";
import { callAs } from "../../dev/fixtures/server";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { findLabel, findText, setAirplaneMode, tapButton } from "../e2e/support/actions";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

test("join with a saved spot", async ({ openPhone }) => {
  const { outing, lena } = await seedSaturdaySkins();
  const phone = await openPhone({ user: lena });
  await tapButton(phone, "Join with code");
  await captureScreen(phone, "join-empty");

  await findLabel(phone, "Join code").fill("K7RM40");
  await expect(findText(phone, "No outing with that code.")).toBeVisible();
  await captureScreen(phone, "join-unknown");

  await setAirplaneMode(phone, true);
  await findLabel(phone, "Join code").fill(outing.code);
  await captureScreen(phone, "join-offline");

  await setAirplaneMode(phone, false);
  await expect(findText(phone, "Maya saved you a spot")).toBeVisible();
  await captureScreen(phone, "join-saved-spot");
});

test("join by picking a foursome", async ({ openPhone }) => {
  const { outing } = await seedSaturdaySkins();
  const user = await createAccount("Maximiliana Featherstonehaugh-Cholmondeley");
  const phone = await openPhone({ user, path: `/join/${outing.code}` });
  await expect(findText(phone, "Pick your foursome")).toBeVisible();
  await captureScreen(phone, "join-pick-foursome");
});

test("join after being removed from the group", async ({ openPhone }) => {
  const [maya, sam] = [await createAccount("Maya Ortiz"), await createAccount("Sam Whitlock")];
  const { groupId, code } = await joinCaptainGroup(maya, sam);
  await callAs(maya, removeGroupUserCallable, { groupId, userId: sam.id });
  const phone = await openPhone({ user: sam, path: `/join/${code}` });
  await expect(findText(phone, /^A captain removed you/)).toBeVisible();
  await captureScreen(phone, "join-removed");
});
