import type { Locator, Page } from "@playwright/test";
import { findButton, findLabel, openCurrentOuting, tapButton, tapTab } from "./actions";

export async function tapKeys(phone: Page, label: "Par" | "Stroke index", values: readonly number[]): Promise<void> {
  for (const value of values) await tapButton(phone, `${label} ${value}`);
}

export function selectOption(phone: Page, title: string): Promise<void> {
  return phone.getByRole("radio", { name: new RegExp(`^${title}`) }).click();
}

/** Finds a player's row in the roster editor. */
export function findRosterRow(phone: Page, name: string, foursome?: number): Locator {
  return findLabel(phone, foursome ? `Foursome ${foursome}` : /^Foursome \d+$/)
    .getByRole("button")
    .filter({ hasText: name });
}

export function waitForSheetToClose(phone: Page): Promise<void> {
  return phone.getByRole("dialog").waitFor({ state: "detached" });
}

export async function closeSheet(phone: Page): Promise<void> {
  await tapButton(phone, "Close");
  await waitForSheetToClose(phone);
}

export async function pastePlayers(phone: Page, text: string): Promise<void> {
  await tapButton(phone, "Paste a list");
  await phone.getByRole("textbox", { name: "Players" }).fill(text);
  await findButton(phone, /^Add \d+ players?$/).click();
  await waitForSheetToClose(phone);
}

export async function openManageTab(phone: Page): Promise<void> {
  await openCurrentOuting(phone);
  await tapTab(phone, "Manage");
}
