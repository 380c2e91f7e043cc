import type { Locator, Page } from "@playwright/test";

/** Widens the preview, which shows the watch that is paired with `phone`, and returns its face. */
export async function openWatch(phone: Page): Promise<Locator> {
  await phone.setViewportSize({ width: 900, height: 800 });
  return phone.getByRole("region", { name: "Watch face" });
}

export function setWatchConnected(watch: Locator, isConnected: boolean): Promise<void> {
  return watch.page().getByLabel("Connected to the phone").setChecked(isConnected);
}

export function tapWatchButton(watch: Locator, name: string): Promise<void> {
  return watch.getByRole("button", { name, exact: true }).click();
}

export function swipeToNextPage(watch: Locator): Promise<void> {
  return watch.dragTo(watch, { sourcePosition: { x: 150, y: 36 }, targetPosition: { x: 60, y: 36 } });
}
