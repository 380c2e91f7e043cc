import type { Locator, Page } from "@playwright/test";
import { refreshBoard } from "@turncard/functions/board/refreshBoard";
import { getOutingReference } from "@turncard/functions/outings/outingDocuments";
import type { Outing } from "@turncard/lib/schema/outing";
import { buildPublicLink, type OutingPageKind } from "@turncard/lib/web/publicPages";
import { WEB_URL } from "../../../dev/functions/webServices";
import { TV_STEP_DURATION_MS } from "../../../packages/web/src/board/tvRotation";

/** Opens a public page and waits for its first poll, by which time its timers have started. */
export async function openWebPage(page: Page, kind: OutingPageKind, { shareToken }: Outing): Promise<void> {
  await Promise.all([
    page.waitForResponse(buildPublicLink(WEB_URL, "data", shareToken), { timeout: 0 }),
    page.goto(buildPublicLink(WEB_URL, kind, shareToken)),
  ]);
}

/** Opens the TV page with its clock paused, so that only `advanceTv` changes the slide. */
export async function openPausedTv(page: Page, outing: Outing): Promise<void> {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());
  await openWebPage(page, "tv", outing);
}

export function advanceTv(page: Page, stepCount: number): Promise<void> {
  return page.clock.runFor(stepCount * TV_STEP_DURATION_MS);
}

export function findWebRows(page: Page): Locator {
  return page.getByRole("list", { name: /leaderboard$/ }).getByRole("listitem");
}

export async function postTestNotice(outing: Outing, text: string): Promise<void> {
  await getOutingReference(outing.id).update({
    notice: {
      id: "notice",
      ownerId: outing.createdBy,
      authorName: "Captain",
      text,
      kind: "notice",
      sentAt: Date.now(),
    },
  });
  await refreshBoard(outing.id);
}
