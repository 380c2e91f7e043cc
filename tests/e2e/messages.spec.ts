import { range } from "es-toolkit";
import { createSharedOuting, writeMessage } from "../../dev/fixtures/messages";
import {
  findButton,
  findLabel,
  findText,
  openCurrentOuting,
  restartApp,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import { denyNotifications, findComposer, openMessages, sendMessage } from "./support/messages";
import { expect, test } from "./support/test";

test("a message shows as unread on another phone until the thread is opened", async ({ openPhone }) => {
  const { maya, sam } = await createSharedOuting();
  const mayaPhone = await openPhone({ user: maya });
  const samPhone = await openPhone({ user: sam });
  await openCurrentOuting(mayaPhone);
  await openMessages(samPhone);

  await sendMessage(samPhone, "Anyone find a wedge?");

  await findLabel(mayaPhone, "Messages, 1 new").click();
  await expect(findButton(mayaPhone, "Sam Whitlock: Anyone find a wedge?")).toBeVisible();
  await expect(findLabel(mayaPhone, "Messages, 1 new")).toBeHidden();
});

test("a message written offline is delivered after reconnecting", async ({ openPhone }) => {
  const { maya, sam } = await createSharedOuting();
  const mayaPhone = await openPhone({ user: maya });
  const samPhone = await openPhone({ user: sam });
  await openMessages(mayaPhone);
  await openMessages(samPhone);
  await setAirplaneMode(samPhone, true);
  await sendMessage(samPhone, "No signal on 12");
  await expect(findText(samPhone, "Sends when you have signal")).toBeVisible();

  await setAirplaneMode(samPhone, false);

  await expect(findButton(mayaPhone, "Sam Whitlock: No signal on 12")).toBeVisible();
  await expect(findButton(samPhone, "You: No signal on 12")).toHaveCount(1);
});

test("a draft survives a restart", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createSharedOuting()).sam });
  await openMessages(phone);
  await findComposer(phone).fill("Who has the");

  await restartApp(phone);
  await openMessages(phone);

  await expect(findComposer(phone)).toHaveValue("Who has the");
});

test("scrolling back loads earlier messages", async ({ openPhone }) => {
  const { scope, maya, sam } = await createSharedOuting();
  const startTime = Date.now() - 60_000;
  await Promise.all(range(1, 91).map((number) => writeMessage(scope, maya, `Update ${number}`, startTime + number)));
  const phone = await openPhone({ user: sam });
  await openMessages(phone);
  await findButton(phone, "Maya Ortiz: Update 90").hover();

  await expect(async () => {
    await phone.mouse.wheel(0, -3000);
    await expect(findButton(phone, "Maya Ortiz: Update 1")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a captain pins a notice on every leaderboard and clears it", async ({ openPhone }) => {
  const { scope, maya, sam } = await createSharedOuting();
  await writeMessage(scope, maya, "Cart path only on 15");
  const mayaPhone = await openPhone({ user: maya });
  const samPhone = await openPhone({ user: sam });
  await openCurrentOuting(samPhone);
  await openMessages(mayaPhone);

  await tapButton(mayaPhone, "You: Cart path only on 15");
  await tapButton(mayaPhone, "Pin as the notice");
  await expect(findButton(samPhone, "Cart path only on 15")).toBeVisible();

  await tapTab(mayaPhone, "Leaderboard");
  await tapButton(mayaPhone, "Cart path only on 15");
  await tapButton(mayaPhone, "Clear the notice");
  await expect(findButton(samPhone, "Cart path only on 15")).toBeHidden();
});

test("a player deletes their own message", async ({ openPhone }) => {
  const { scope, sam } = await createSharedOuting();
  await writeMessage(scope, sam, "Wrong group");
  const phone = await openPhone({ user: sam });
  await openMessages(phone);

  await tapButton(phone, "You: Wrong group");
  await tapButton(phone, "Delete message");
  await tapButton(phone, "Delete");

  await expect(findText(phone, "No messages yet")).toBeVisible();
});

test("a captain removes a message that a player reported", async ({ openPhone }) => {
  const { scope, maya, sam } = await createSharedOuting();
  await writeMessage(scope, maya, "Cheap drivers for sale");
  // The report's alert would cover the banner.
  const mayaPhone = await openPhone({ user: maya, preparePage: denyNotifications });
  const samPhone = await openPhone({ user: sam });
  await openMessages(mayaPhone);
  await openMessages(samPhone);

  await tapButton(samPhone, "Maya Ortiz: Cheap drivers for sale");
  await tapButton(samPhone, "Report to the captains");
  await tapButton(mayaPhone, "1 reported message to review");
  await tapButton(mayaPhone, "Delete it");
  await tapButton(mayaPhone, "Delete");

  await expect(findText(samPhone, "No messages yet")).toBeVisible();
});

test("a player hides another's messages and shows them again", async ({ openPhone }) => {
  const { scope, maya, sam } = await createSharedOuting();
  await writeMessage(scope, maya, "Nice putt, Sam");
  const phone = await openPhone({ user: sam });
  await openMessages(phone);

  await tapButton(phone, "Maya Ortiz: Nice putt, Sam");
  await tapButton(phone, "Hide messages from Maya");
  await expect(findButton(phone, "Maya Ortiz: Nice putt, Sam")).toBeHidden();

  await tapButton(phone, "1 hidden message");
  await tapButton(phone, "Show messages from Maya Ortiz");
  await expect(findButton(phone, "Maya Ortiz: Nice putt, Sam")).toBeVisible();
});

test("a beer-cart call shows its banner and its wait on another phone", async ({ openPhone }) => {
  const { maya, sam } = await createSharedOuting();
  const mayaPhone = await openPhone({ user: maya });
  const samPhone = await openPhone({ user: sam });
  await openCurrentOuting(mayaPhone);
  await tapTab(mayaPhone, "Score");
  await openCurrentOuting(samPhone);

  await tapButton(samPhone, "Beer cart");

  await expect(findText(mayaPhone, "The beer cart is coming")).toBeVisible();
  await tapTab(mayaPhone, "Leaderboard");
  await expect(findButton(mayaPhone, /^Beer cart, available in \d:\d\d$/)).toBeDisabled();
});
