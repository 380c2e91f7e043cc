import { randomUUID } from "node:crypto";
import { announceBeerCartCallable, reportMessageCallable } from "@turncard/lib/callables/messages";
import { createAccount } from "../../dev/fixtures/accounts";
import { createSharedOuting, writeMessage } from "../../dev/fixtures/messages";
import { createTestOuting } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";
import { seedMessages } from "../../dev/seed/seedMessages";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { findText, openCurrentOuting, setAirplaneMode, tapButton, tapTab } from "../e2e/support/actions";
import { denyNotifications, findComposer, findSystemAlert, openMessages, sendMessage } from "../e2e/support/messages";
import { expect, test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

test("a player's banners and thread", async ({ openPhone }) => {
  const saturdaySkins = await seedSaturdaySkins();
  await seedMessages(saturdaySkins);
  const phone = await openPhone({ user: saturdaySkins.sam, preparePage: denyNotifications });
  await openCurrentOuting(phone);
  await expect(findText(phone, "Alerts are blocked")).toBeVisible();
  await captureScreen(phone, "alerts-blocked");

  await tapButton(phone, "Allow");
  await tapButton(phone, "Beer cart");
  await expect(findText(phone, "The beer cart is coming")).toBeVisible();
  await captureScreen(phone, "messages-beer-cart");
  await tapButton(phone, "Dismiss: The beer cart is coming");

  await tapButton(phone, /^Cart path only/);
  await captureScreen(phone, "messages-notice");
  await tapButton(phone, "Open messages");
  await captureScreen(phone, "messages-thread");

  await tapButton(phone, "Maya Ortiz: It's in my bag.");
  await captureScreen(phone, "messages-actions");
  await tapButton(phone, "Hide messages from Maya");
  await tapButton(phone, "3 hidden messages");
  await captureScreen(phone, "messages-hidden");
  await tapButton(phone, "Show messages from Maya Ortiz");

  await setAirplaneMode(phone, true);
  await sendMessage(phone, "No signal down by the creek.");
  await findComposer(phone).fill("Fore left! ".repeat(47));
  await captureScreen(phone, "messages-offline");
});

test("a captain's thread", async ({ openPhone }) => {
  const { outing, scope, maya, sam } = await createSharedOuting();
  const phone = await openPhone({ user: maya });
  await openMessages(phone);
  await expect(findText(phone, "No messages yet")).toBeVisible();
  await captureScreen(phone, "messages-empty");

  const author = await createAccount("Bartholomew Featherstonehaugh-Montgomery");
  const message = await writeMessage(
    scope,
    author,
    "Cheap drivers at https://example.com/a-very-long-address-with-no-spaces-in-it",
  );
  await callAs(sam, reportMessageCallable, { scope, messageId: message.id });
  await tapButton(phone, "1 reported message to review");
  await captureScreen(phone, "messages-reports");
  await tapButton(phone, "Close");

  await callAs(sam, announceBeerCartCallable, { outingId: outing.id, messageId: randomUUID() });
  await expect(findSystemAlert(phone)).toBeVisible();
  await captureScreen(phone, "alerts-notification");
});

test("a group member who is not playing", async ({ openPhone }) => {
  const { outing, maya, sam } = await createSharedOuting();
  await createTestOuting({ captain: maya, groupId: outing.groupId, details: { name: "Twilight Nine" } });
  const phone = await openPhone({ user: sam });
  await tapTab(phone, "Groups");
  await tapButton(phone, /^Maya/);
  await tapButton(phone, /Twilight Nine/);
  await tapTab(phone, "Messages");
  await expect(findText(phone, "Players only")).toBeVisible();
  await captureScreen(phone, "messages-locked");
});
