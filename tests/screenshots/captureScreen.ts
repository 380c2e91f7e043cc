import type { Page } from "@playwright/test";
import { PHONE_VIEWPORT } from "../../dev/fixtures/phones";

const TRANSITION_DURATION_MS = 500;

const VARIANTS = [
  { suffix: "narrow", colorScheme: "light", viewport: { width: 320, height: 640 } },
  { suffix: "dark", colorScheme: "dark", viewport: { width: 430, height: 860 } },
  { suffix: "light", colorScheme: "light", viewport: PHONE_VIEWPORT },
] as const;

// A browser has no system text size. This also enlarges text whose scale the app caps, so it shows a worst case.
const LARGE_TEXT_STYLE = "[dir=auto]:not([aria-hidden]) { zoom: 1.3 }";

/** Applies `styleText`, and waits for an open sheet to take its new height. */
async function setPageStyle(phone: Page, styleText: string): Promise<void> {
  await phone.evaluate(async (text) => {
    document.adoptedStyleSheets = [await new CSSStyleSheet().replace(text)];
  }, styleText);
  await phone.waitForTimeout(TRANSITION_DURATION_MS);
}

/** Saves `screenshots/{name}-{light,dark,narrow}.png`, at 390, 430 and 320 points wide, and `-large` with 130% text. */
export async function captureScreen(phone: Page, name: string): Promise<void> {
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await phone.emulateMedia({ colorScheme });
    await phone.setViewportSize(viewport);
    await phone.waitForTimeout(TRANSITION_DURATION_MS);
    await phone.screenshot({ path: `screenshots/${name}-${suffix}.png` });
  }
  await setPageStyle(phone, LARGE_TEXT_STYLE);
  await phone.screenshot({ path: `screenshots/${name}-large.png` });
  await setPageStyle(phone, "");
}
