import type { Locator, Page } from "@playwright/test";
import { readUser } from "@turncard/functions/access/roles";
import { setNoticeCallable } from "@turncard/lib/callables/messages";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { Outing } from "@turncard/lib/schema/outing";
import { buildPublicLink, type OutingPageKind } from "@turncard/lib/web/publicPages";
import { writeMessage } from "../../../dev/fixtures/messages";
import { callAs } from "../../../dev/fixtures/server";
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
  const scope: EventScope = { kind: "outing", id: outing.id };
  const captain = await readUser(outing.createdBy);
  const { id: messageId } = await writeMessage(scope, captain, text);
  await callAs(captain, setNoticeCallable, { scope, messageId });
}
