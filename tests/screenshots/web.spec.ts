import { type Page, test } from "@playwright/test";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { createRandom, generatePlayers, generateScores } from "../../dev/fixtures/generatePlayers";
import { createTestOuting } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import { saveTestSponsor } from "../../dev/fixtures/sponsors";
import { WEB_URL } from "../../dev/functions/webServices";
import { SATURDAY_PLAYERS, seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { seedSponsors } from "../../dev/seed/seedSponsors";
import { tapButton } from "../e2e/support/actions";
import { advanceTv, findWebRows, openPausedTv, openWebPage, postTestNotice } from "../e2e/support/webPages";
import { captureScreen } from "./captureScreen";

const VIEWPORT_BY_SUFFIX = {
  phone: { width: 390, height: 780 },
  tablet: { width: 820, height: 1100 },
  desktop: { width: 1280, height: 860 },
  "720p": { width: 1280, height: 720 },
  "1080p": { width: 1920, height: 1080 },
  "4k": { width: 3840, height: 2160 },
};

async function captureViewport(page: Page, name: string, suffix: keyof typeof VIEWPORT_BY_SUFFIX): Promise<void> {
  await page.setViewportSize(VIEWPORT_BY_SUFFIX[suffix]);
  await page.evaluate(() => Promise.allSettled(Array.from(document.images, (image) => image.decode())));
  await page.screenshot({ path: `screenshots/${name}-${suffix}.png`, animations: "disabled" });
}

async function captureWebPage(page: Page, name: string): Promise<void> {
  await captureViewport(page, name, "desktop");
  await captureScreen(page, name);
}

test("web pages of a live outing", async ({ page, context }) => {
  const { outing } = await seedSaturdaySkins();
  await seedSponsors(outing);
  await postTestNotice(outing, "Cart path only on 15. Lunch is at 1:30.");

  await openWebPage(page, "sponsors", outing);
  await captureWebPage(page, "web-sponsors");

  await openWebPage(page, "board", outing);
  for (const suffix of ["tablet", "1080p"] as const) await captureViewport(page, "web-board", suffix);
  await captureWebPage(page, "web-board");
  await findWebRows(page).first().click();
  await captureWebPage(page, "web-scorecard");
  await tapButton(page, "Foursomes");
  await context.setOffline(true);
  await page.getByText("Reconnecting.").waitFor();
  await captureWebPage(page, "web-foursomes-offline");
  await context.setOffline(false);

  await openPausedTv(page, outing);
  for (const suffix of ["phone", "720p", "1080p", "4k"] as const) await captureViewport(page, "tv", suffix);
  await advanceTv(page, 2);
  await captureViewport(page, "tv-wide-logo", "720p");
  await advanceTv(page, 1);
  await captureViewport(page, "tv-white-logo", "720p");
  await advanceTv(page, 2);
  await page.getByRole("region", { name: "Top sponsor" }).waitFor();
  await captureViewport(page, "tv-sponsor", "720p");
});

test("web pages of a 144-player outing with long names", async ({ page }) => {
  const longName = "Bartholomew Featherstonehaugh-Cholmondeley";
  const outing = await createTestOuting({
    captain: await createAccount("Maya Ortiz"),
    players: [longName, ...generatePlayers(HERON_POINT, 143)],
    details: { name: "The 41st Annual Volunteer Firefighters Charity Invitational", format: "stableford", isSim: true },
  });
  await saveTestSponsor(outing, { name: "Featherstonehaugh, Cholmondeley & Daughters Insurance Group" });
  await writeScores(outing, { [longName]: [2, 3, "X", 7, 3], "Ava Abbott": [5, 5] });

  await openWebPage(page, "board", outing);
  await findWebRows(page).first().click();
  await captureWebPage(page, "web-long-names");

  await openPausedTv(page, outing);
  await captureViewport(page, "tv-long-names", "720p");
  await advanceTv(page, 5);
  await page.getByRole("region", { name: "Top sponsor" }).waitFor();
  await captureViewport(page, "tv-sponsor-no-logo", "720p");
});

test("web pages of a best-ball outing before and after play", async ({ page }) => {
  const players = SATURDAY_PLAYERS.slice(0, 4).map((player, index) => ({ ...player, team: (index % 2) + 1 }));
  const details = { name: "Twilight Nine", format: "bestBall", holeRange: "front" } as const;
  const outing = await createTestOuting({ captain: await createAccount("Maya Ortiz"), players, details });

  await openWebPage(page, "board", outing);
  await captureWebPage(page, "web-not-started");
  await openWebPage(page, "tv", outing);
  await captureViewport(page, "tv-not-started", "720p");
  await openWebPage(page, "sponsors", outing);
  await captureWebPage(page, "web-no-sponsors");

  await writeScores(outing, Object.fromEntries(players.map(({ name }) => [name, [5, 5, 4, 5, 6, 4, 5, 5, 4]])));
  await finishTestOuting(outing);
  await openWebPage(page, "board", outing);
  await page.getByText(/^Net winner/).waitFor();
  await findWebRows(page).first().click();
  await captureWebPage(page, "web-final");
  await openWebPage(page, "tv", outing);
  await captureViewport(page, "tv-final", "720p");
});

test("the TV of one foursome on a simulator", async ({ page }) => {
  const players = SATURDAY_PLAYERS.slice(0, 4);
  const details = { name: "League Night", isSim: true };
  const outing = await createTestOuting({ captain: await createAccount("Maya Ortiz"), players, details });
  const getRandom = createRandom(5);
  for (const { name, handicapIndex } of players) {
    await writeScores(outing, { [name]: generateScores(HERON_POINT, handicapIndex, getRandom).slice(0, 13) });
  }
  await postTestNotice(outing, "Closest to the pin on 16 wins a round at the bar.");

  await openWebPage(page, "tv", outing);
  await captureViewport(page, "tv-small-field", "1080p");
});

test("web pages with no outing", async ({ page }) => {
  await page.goto(`${WEB_URL}/join/K7RM4X`);
  await captureWebPage(page, "web-join");
  await page.goto(`${WEB_URL}/board/unknown`);
  await captureWebPage(page, "web-unknown-link");
});
