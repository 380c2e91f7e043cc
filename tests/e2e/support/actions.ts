import type { Locator, Page } from "@playwright/test";
import { getUrl } from "../../../dev/backend/environment";

// Screens under the current one and inactive tabs stay mounted, marked `aria-hidden`.
const ACTIVE_SCREEN_SELECTOR = ":not([aria-hidden='true'] *):visible";

/** Finds text on the current screen. */
export function findText(phone: Page, text: string | RegExp): Locator {
  return phone.getByText(text).and(phone.locator(ACTIVE_SCREEN_SELECTOR));
}

/** Finds an element on the current screen by its exact accessibility label. */
export function findLabel(phone: Page, label: string | RegExp): Locator {
  return phone.getByLabel(label, { exact: true }).and(phone.locator(ACTIVE_SCREEN_SELECTOR));
}

export function findButton(phone: Page, name: string | RegExp): Locator {
  return phone.getByRole("button", { name, exact: true });
}

export function tapButton(phone: Page, name: string | RegExp): Promise<void> {
  return findButton(phone, name).click();
}

export function tapTab(phone: Page, name: string): Promise<void> {
  return phone.getByRole("tab", { name }).click();
}

/** Opens the leaderboard of the outing on Home's live card. */
export async function openCurrentOuting(phone: Page): Promise<void> {
  await findButton(phone, /^Open /)
    .first()
    .click();
  await phone.getByRole("tab", { name: "Leaderboard" }).waitFor();
}

/** Each row's accessible name reads "T3, Sam Whitlock, 1 under, thru 14". */
export function findBoardRows(phone: Page): Locator {
  return findLabel(phone, /^(Gross|Net) leaderboard$/).getByRole("button");
}

export function findBoardRow(phone: Page, playerName: string): Locator {
  return findBoardRows(phone).filter({ hasText: playerName });
}

/** Switches airplane mode. The app's own files stay reachable, as they do on a phone. */
export async function setAirplaneMode(phone: Page, isOn: boolean): Promise<void> {
  const appFiles = `${getUrl("app")}/**`;
  if (isOn) await phone.route(appFiles, async (route) => route.fulfill({ response: await route.fetch() }));
  else await phone.unroute(appFiles);
  await phone.context().setOffline(isOn);
}

/** Ends the app and starts it again, keeping its storage. */
export async function restartApp(phone: Page): Promise<void> {
  await phone.goto(getUrl("app"));
}
