import type { Locator, Page } from "@playwright/test";
import { tapButton, tapTab } from "./actions";

export async function openGroup(phone: Page, groupName = "Maya's group"): Promise<void> {
  await tapTab(phone, "Groups");
  await tapButton(phone, groupName);
}

/** Finds the large number of the handicap card titled `title`. */
export function findHandicap(phone: Page, title: "Personal handicap" | "Sim Handicap" | "Group handicap"): Locator {
  return phone.getByRole("heading", { name: new RegExp(`^${title} `) });
}
