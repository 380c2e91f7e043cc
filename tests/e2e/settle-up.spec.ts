import type { Page } from "@playwright/test";
import { parseDollarAmount } from "@turncard/lib/text/dollarAmounts";
import { finishTestOuting, reopenTestOuting } from "../../dev/fixtures/finishOuting";
import { writeScores } from "../../dev/fixtures/scores";
import { createSkinsOuting } from "../../dev/fixtures/skinsOuting";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { findButton, findLabel, findText, setAirplaneMode, tapButton } from "./support/actions";
import { openGamesTab, openSettleUp } from "./support/gameActions";
import { expect, test } from "./support/test";

const TRANSFER_LABEL = /^(.+) pays (.+) (\$[\d,.]+)$/;
const BALANCE_LABEL = /^(.+): ([+−]?)(\$[\d,.]+)$/;

async function readLabelGroups(phone: Page, pattern: RegExp): Promise<string[][]> {
  const labels = await findLabel(phone, pattern).evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel ?? ""),
  );
  return labels.map((label) => pattern.exec(label)?.slice(1) ?? []);
}

/** Returns each listed player's balance in cents, after paying and receiving every listed transfer. */
async function readSettledBalances(phone: Page): Promise<number[]> {
  const centsByName = new Map<string, number>();
  const addCents = (name: string, cents: number): unknown =>
    centsByName.set(name, (centsByName.get(name) ?? 0) + cents);
  for (const [name = "", sign, amount = ""] of await readLabelGroups(phone, BALANCE_LABEL)) {
    addCents(name, parseDollarAmount(amount) * (sign === "−" ? -1 : 1));
  }
  for (const [payer = "", payee = "", amount = ""] of await readLabelGroups(phone, TRANSFER_LABEL)) {
    addCents(payer, parseDollarAmount(amount));
    addCents(payee, -parseDollarAmount(amount));
  }
  return [...centsByName.values()];
}

test("a finished $5 skins outing lists transfers that leave every player at zero", async ({ openPhone }) => {
  const { maya } = await seedSaturdaySkins();
  const phone = await openPhone({ user: maya });
  await openGamesTab(phone);
  await tapButton(phone, "Preview Settle Up");

  await tapButton(phone, "Finish outing");
  await tapButton(phone, "Finish and post results");
  await tapButton(phone, "Settle up");

  await expect(findText(phone, "Saturday Skins · Final")).toBeVisible();
  await expect(findText(phone, /^Everyone · \d+ payments$/)).toBeVisible();
  expect(await readSettledBalances(phone)).toEqual(new Array(16).fill(0));
});

test("the preview shows a player's balance and offers no way to pay", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createSkinsOuting()).sam });
  await openGamesTab(phone);

  await tapButton(phone, "Preview Settle Up");

  await expect(findLabel(phone, "Sam Whitlock pays Maya Ortiz $15")).toBeVisible();
  await expect(findButton(phone, /^(Pay with Venmo|Finish outing)$/)).toHaveCount(0);
});

test("a payment that the payer marks reaches the payee, who can undo it", async ({ openPhone }) => {
  const { outing, maya, sam } = await createSkinsOuting();
  await finishTestOuting(outing);
  const [payerPhone, payeePhone] = await Promise.all([openPhone({ user: sam }), openPhone({ user: maya })]);
  await Promise.all([openSettleUp(payerPhone), openSettleUp(payeePhone)]);

  await tapButton(payerPhone, "I paid another way");
  await expect(findText(payerPhone, "All square")).toBeVisible();
  await tapButton(payeePhone, "Sam Whitlock paid Maya Ortiz $15");
  await tapButton(payeePhone, "Mark as not paid");

  await expect(findLabel(payerPhone, "You pay Maya Ortiz $15")).toBeVisible();
});

test("a reopened outing previews only what is left after a payment", async ({ openPhone }) => {
  const { outing, sam } = await createSkinsOuting();
  await finishTestOuting(outing);
  const phone = await openPhone({ user: sam });
  await openSettleUp(phone);
  await tapButton(phone, "I paid another way");
  await expect(findText(phone, "All square")).toBeVisible();

  await reopenTestOuting(outing);
  await writeScores(outing, { "Maya Ortiz": [3, 5, 2, 4] });

  await expect(findLabel(phone, "Sam Whitlock pays Maya Ortiz $5")).toBeVisible();
  await expect(findText(phone, "Left to pay")).toBeVisible();
});

test("the Venmo username that a winner gives reaches the payer", async ({ openPhone }) => {
  const { outing, maya, sam } = await createSkinsOuting();
  await finishTestOuting(outing);
  const payeePhone = await openPhone({ user: maya });
  await openSettleUp(payeePhone);

  await findLabel(payeePhone, "Your Venmo username").fill("@Maya-Ortiz");
  await tapButton(payeePhone, "Save");

  const payerPhone = await openPhone({ user: sam });
  await openSettleUp(payerPhone);
  // The emulator runs triggers one at a time, so this one waits behind those of the fixture's scores.
  await expect(findText(payerPhone, "@Maya-Ortiz")).toBeVisible({ timeout: 120_000 });
});

test("a payment waits for signal, and can then be marked", async ({ openPhone }) => {
  const { outing, sam } = await createSkinsOuting();
  await finishTestOuting(outing);
  const phone = await openPhone({ user: sam });
  await openSettleUp(phone);
  await expect(findButton(phone, "Pay with Venmo")).toBeVisible();
  await setAirplaneMode(phone, true);
  await expect(findText(phone, /^Come back with signal/)).toBeVisible();

  await setAirplaneMode(phone, false);
  await tapButton(phone, "I paid another way");

  await expect(findText(phone, "All square")).toBeVisible();
});
