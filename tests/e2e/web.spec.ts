import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";
import { findSharedBoard } from "@turncard/functions/board/findSharedBoard";
import { deleteOutingCallable } from "@turncard/lib/callables/outings";
import type { Outing } from "@turncard/lib/schema/outing";
import { PAR_FOUR_COURSE } from "@turncard/lib/testing/buildRound";
import { createAccount } from "../../dev/fixtures/accounts";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { generatePlayers } from "../../dev/fixtures/generatePlayers";
import { createTestOuting, type OutingFixture } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { callAs } from "../../dev/fixtures/server";
import { saveTestSponsor } from "../../dev/fixtures/sponsors";
import { startWebServer } from "../../dev/fixtures/webServer";
import { WEB_URL } from "../../dev/functions/webServices";
import { SATURDAY_PLAYERS } from "../../dev/seed/seedSaturdaySkins";
import { seedSponsors } from "../../dev/seed/seedSponsors";
import { findButton, tapButton } from "./support/actions";
import { advanceTv, findWebRows, openPausedTv, openWebPage, postTestNotice } from "./support/webPages";

/** After two holes Maya is even, and Sam, with a stroke a hole, is 1 over gross and 1 under net. */
async function createLiveOuting(details?: OutingFixture["details"]): Promise<Outing> {
  const players = ["Maya Ortiz", { name: "Sam Whitlock", playingHandicapOverride: 18 }];
  const outing = await createTestOuting({
    captain: await createAccount("Maya Ortiz"),
    players,
    details: { course: PAR_FOUR_COURSE, ...details },
  });
  await writeScores(outing, { "Maya Ortiz": [4, 4], "Sam Whitlock": [4, 5] });
  return outing;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function setTabHidden(page: Page, isHidden: boolean): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, "hidden", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, isHidden);
}

test.describe("the share link", () => {
  test("shows the net leaderboard to a browser that is not signed in", async ({ page }) => {
    await openWebPage(page, "board", await createLiveOuting());

    await expect(page.getByRole("heading", { name: "Saturday Skins" })).toBeVisible();
    await expect(findButton(page, "1, Sam Whitlock, 1 under, thru 2")).toBeVisible();
    await expect(findButton(page, "2, Maya Ortiz, even par, thru 2")).toBeVisible();
  });

  test("switches to gross", async ({ page }) => {
    await openWebPage(page, "board", await createLiveOuting());

    await tapButton(page, "Gross");

    await expect(findButton(page, "2, Sam Whitlock, 1 over, thru 2")).toBeVisible();
  });

  test("shows each foursome's progress", async ({ page }) => {
    await openWebPage(page, "board", await createLiveOuting());

    await tapButton(page, "Foursomes");

    await expect(page.getByRole("region", { name: "Foursome 1" })).toContainText("On hole 3Thru 2");
  });

  test("expands a row to its scorecard", async ({ page }) => {
    await openWebPage(page, "board", await createLiveOuting());

    await tapButton(page, /Sam Whitlock/);

    await expect(page.getByRole("row", { name: "Score 4 5 – – – – – – – 9" })).toBeVisible();
  });

  test("finds a player in a big field, ignoring accents", async ({ page }) => {
    const players = [...generatePlayers(PAR_FOUR_COURSE, 19), "José Núñez"];
    await openWebPage(page, "board", await createTestOuting({ captain: await createAccount("Maya Ortiz"), players }));

    await page.getByRole("searchbox", { name: "Find a player" }).fill("nunez");

    await expect(findWebRows(page)).toHaveText([/José Núñez/]);
  });

  test("ranks a scramble team as one row", async ({ page }) => {
    await openWebPage(page, "board", await createLiveOuting({ format: "scramble" }));

    await expect(findWebRows(page)).toHaveText([/Maya & Sam/]);
  });

  test("gives a scramble team's full names on its scorecard", async ({ page }) => {
    await openWebPage(page, "board", await createLiveOuting({ format: "scramble" }));

    await tapButton(page, /Maya & Sam/);

    await expect(page.getByText("Maya Ortiz and Sam Whitlock")).toBeVisible();
  });

  test("marks a simulator round", async ({ page }) => {
    await openWebPage(page, "board", await createLiveOuting({ isSim: true }));

    await expect(page.getByRole("img", { name: "Simulator round" })).toBeVisible();
  });

  test("follows an outing from not started to final without a reload", async ({ page }) => {
    const outing = await createTestOuting({
      captain: await createAccount("Maya Ortiz"),
      details: { course: PAR_FOUR_COURSE },
    });
    await openWebPage(page, "board", outing);
    await expect(page.getByText("Play hasn't started.")).toBeVisible();

    await writeScores(outing, { "Maya Ortiz": [3] });
    await expect(findButton(page, "1, Maya Ortiz, 1 under, thru 1")).toBeVisible();

    await finishTestOuting(outing);
    await expect(page.getByText("Net winner: Maya Ortiz")).toBeVisible();
  });

  test("keeps the last board with a mark while offline, and catches up", async ({ page, context }) => {
    const outing = await createLiveOuting();
    await openWebPage(page, "board", outing);

    await context.setOffline(true);
    await expect(page.getByText("Reconnecting. Showing the last update.")).toBeVisible();
    await expect(findWebRows(page)).toHaveCount(2);

    await writeScores(outing, { "Maya Ortiz": [4, 4, 2] });
    await context.setOffline(false);
    await expect(findButton(page, "1, Maya Ortiz, 2 under, thru 3")).toBeVisible();
    await expect(page.getByText("Reconnecting.")).toBeHidden();
  });

  test("polls only while its tab is visible", async ({ page }) => {
    await page.clock.install();
    await openWebPage(page, "board", await createLiveOuting());
    await setTabHidden(page, true);
    const fetchCounter = await page.evaluateHandle(() => {
      const counter = { callCount: 0 };
      window.fetch = () => new Promise(() => counter.callCount++);
      return counter;
    });

    await page.clock.runFor(60_000);
    expect(await fetchCounter.jsonValue()).toEqual({ callCount: 0 });

    await setTabHidden(page, false);
    await expect.poll(() => fetchCounter.jsonValue()).toEqual({ callCount: 1 });
  });

  test("keeps markup in names and the notice as text, in the page and its link preview", async ({ page }) => {
    const markup = '"></title></script><em>A & B</em>';
    const captain = await createAccount("Maya Ortiz");
    const outing = await createTestOuting({ captain, players: [markup], details: { name: markup } });
    await saveTestSponsor(outing, { name: markup });
    await postTestNotice(outing, markup);

    await openWebPage(page, "board", outing);

    await expect(page.getByText(markup, { exact: true })).toHaveCount(4);
    await expect(page.locator("meta[property='og:title']")).toHaveAttribute("content", `${markup} · Leaderboard`);
    await expect(page.locator("em")).toHaveCount(0);
  });

  test("becomes the unknown-link page when the outing is deleted", async ({ page }) => {
    const outing = await createLiveOuting();
    await openWebPage(page, "board", outing);

    await callAs({ id: outing.createdBy }, deleteOutingCallable, { outingId: outing.id });

    await expect(page.getByRole("heading", { name: "No outing at this link" })).toBeVisible();
  });

  test("recovers by itself, at a domain's root, when it was opened during a database outage", async ({ page }) => {
    const { shareToken } = await createLiveOuting();
    let isDatabaseDown = true;
    const { webUrl, stopServer } = await startWebServer((token) =>
      isDatabaseDown ? Promise.reject(new Error("simulated Firestore failure")) : findSharedBoard(token),
    );
    await page.goto(`${webUrl}/board/${shareToken}`);
    await expect(page.getByRole("heading", { name: "We can't reach the scores" })).toBeVisible();

    isDatabaseDown = false;

    await expect(findWebRows(page)).toHaveCount(2);
    stopServer();
  });
});

test.describe("the clubhouse TV", () => {
  test.beforeEach(async ({ page }) => {
    const outing = await createTestOuting({ captain: await createAccount("Maya Ortiz"), players: SATURDAY_PLAYERS });
    await writeScores(outing, { "Maya Ortiz": [3] });
    await saveTestSponsor(outing, { name: "Corner Bakery", tier: 3 });
    await saveTestSponsor(outing, { name: "Harbor Bank", tier: 1 });
    await openPausedTv(page, outing);
  });

  test("turns the page and keeps the leader posted", async ({ page }) => {
    await expect(findWebRows(page)).toHaveCount(9);

    await advanceTv(page, 1);

    await expect(page.getByText("Page 2 of 2")).toBeVisible();
    await expect(findWebRows(page)).toHaveCount(7);
    await expect(page.getByRole("region", { name: "First place" })).toContainText("Maya Ortiz");
  });

  test("gives the top sponsor the full screen, then returns to the standings", async ({ page }) => {
    await advanceTv(page, 5);
    await expect(page.getByRole("region", { name: "Top sponsor" })).toContainText("Harbor Bank");
    await expect(findWebRows(page)).toHaveCount(0);

    await advanceTv(page, 1);
    await expect(page.getByRole("img", { name: "QR code of the leaderboard link" })).toBeVisible();
  });

  test("switches to gross without leaving full screen", async ({ page }) => {
    await tapButton(page, "Full screen");

    await tapButton(page, "Show gross");

    await expect(page.locator(":fullscreen").getByRole("list", { name: "Gross leaderboard" })).toBeVisible();
  });

  test("keeps the gross view across a reload", async ({ page }) => {
    await tapButton(page, "Show gross");

    await page.reload();

    await expect(page.getByRole("list", { name: "Gross leaderboard" })).toBeVisible();
  });

  test("keeps rotating through a network drop", async ({ page, context }) => {
    await context.setOffline(true);

    await advanceTv(page, 1);
    await expect(page.getByText("Page 2 of 2")).toBeVisible();

    await page.clock.resume();
    await expect(page.getByText("Offline")).toBeVisible();
  });
});

test("the strip leads to the sponsors page, which groups sponsors by tier with their logos", async ({ page }) => {
  const outing = await createLiveOuting();
  await seedSponsors(outing);
  await openWebPage(page, "board", outing);

  await page.getByRole("link", { name: /^Presented by/ }).click();

  const titleTier = page.getByRole("region", { name: "Title sponsor" });
  await expect(titleTier).toContainText("Alder & Pine Brewing");
  await expect(titleTier.locator("img")).toHaveJSProperty("naturalWidth", 400);
  await expect(page.getByRole("region", { name: "Supporting sponsors" })).toContainText("Nolan's Hardware");
});

test("a join link shows its code and links to the app", async ({ page }) => {
  await page.goto(`${WEB_URL}/join/k7rm4x`);

  await expect(page.getByText("K7RM4X", { exact: true })).toBeVisible();
  await expect(page.getByRole("link", { name: "Open in Turncard" })).toHaveAttribute("href", "turncard://join/K7RM4X");
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`no page has a serious accessibility violation in the ${colorScheme} theme`, async ({ page }) => {
    const outing = await createLiveOuting({ isSim: true });
    await seedSponsors(outing);
    await postTestNotice(outing, "Lunch is at 1:30.");
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });

    await openWebPage(page, "board", outing);
    for (const buttonName of [/Sam Whitlock/, "Foursomes"]) {
      await tapButton(page, buttonName);
      expect(await findSeriousViolations(page)).toEqual([]);
    }
    for (const path of [`tv/${outing.shareToken}`, `sponsors/${outing.shareToken}`, "join/K7RM4X", "board/unknown"]) {
      await page.goto(`${WEB_URL}/${path}`);
      await page.getByRole("heading", { level: 1 }).waitFor();
      expect(await findSeriousViolations(page)).toEqual([]);
    }
  });
}
