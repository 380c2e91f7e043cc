import type { Page } from "@playwright/test";
import { tapButton, tapTab } from "./actions";

export async function openGroup(phone: Page, groupName = "Maya's group"): Promise<void> {
  await tapTab(phone, "Groups");
  await tapButton(phone, groupName);
}
