import type { Page } from "@playwright/test";
import { findButton, findText, openCurrentOuting, tapButton, tapTab } from "./actions";

/** From Home, opens the Games tab of the outing in play. */
export async function openGamesTab(phone: Page): Promise<void> {
  await openCurrentOuting(phone);
  await findButton(phone, /^Format: /).waitFor();
  await tapTab(phone, "Games");
}

/** From Home, opens the final Settle Up of a finished outing that the user played in. */
export async function openSettleUp(phone: Page): Promise<void> {
  await findButton(phone, /Saturday Skins/)
    .first()
    .click();
  await tapButton(phone, "Settle up");
  await findText(phone, "How you got there").waitFor();
}
