import type { Page } from "@playwright/test";
import { renderLogo } from "../../../dev/fixtures/sponsors";
import { findButton, tapButton } from "./actions";
import { openManageTab, selectOption, waitForSheetToClose } from "./outingActions";

/** Opens the current outing's sponsors from Home, as a captain. */
export async function openSponsors(phone: Page): Promise<void> {
  await openManageTab(phone);
  await tapButton(phone, /^Sponsors/);
}

/** Picks a logo 780 pixels wide in the open sponsor form, and waits for its upload. */
export async function chooseLogo(phone: Page): Promise<void> {
  const [fileChooser] = await Promise.all([phone.waitForEvent("filechooser"), tapButton(phone, "Choose logo")]);
  await fileChooser.setFiles({ name: "logo.png", mimeType: "image/png", buffer: await renderLogo("wide") });
  await findButton(phone, "Change logo").waitFor();
}

export async function saveSponsor(phone: Page): Promise<void> {
  await tapButton(phone, "Save sponsor");
  await waitForSheetToClose(phone);
}

/** Opens the step of Create Outing that has the sponsors. The captain's group must have played Heron Point. */
export async function openGameStep(phone: Page): Promise<void> {
  await tapButton(phone, "New outing");
  await selectOption(phone, "Heron Point");
  await tapButton(phone, "Next: the game");
}
