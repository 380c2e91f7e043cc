import type { Locator, Page } from "@playwright/test";
import { openCurrentOuting, tapButton, tapTab } from "./actions";

export async function openMessages(phone: Page): Promise<void> {
  await openCurrentOuting(phone);
  await tapTab(phone, "Messages");
}

export function findComposer(phone: Page): Locator {
  return phone.getByRole("textbox", { name: "Message" });
}

export async function sendMessage(phone: Page, text: string): Promise<void> {
  await findComposer(phone).fill(text);
  await tapButton(phone, "Send");
}

/** Finds the notification that the preview draws in place of the system's. */
export function findSystemAlert(phone: Page): Locator {
  return phone.getByTitle("Notification").contentFrame().getByRole("button");
}

/** A `preparePage` for a phone whose user refused notifications. */
export function denyNotifications(page: Page): Promise<unknown> {
  return page.addInitScript(() => localStorage.setItem("preview:pushPermission", "denied"));
}
