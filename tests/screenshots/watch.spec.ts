import type { Locator } from "@playwright/test";
import { createAccount } from "../../dev/fixtures/accounts";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { expect, test } from "../e2e/support/test";
import { openWatch, setWatchConnected, swipeToNextPage, tapWatchButton } from "../e2e/support/watch";

async function captureWatch(watch: Locator, name: string, expectedText: string): Promise<void> {
  await expect(watch.getByText(expectedText)).toBeVisible();
  for (const isLarge of [false, true]) {
    await watch.page().getByLabel("Large face").setChecked(isLarge);
    await watch.screenshot({ path: `screenshots/watch-${name}-${isLarge ? 227 : 192}.png` });
  }
}

test("the watch's pages", async ({ openPhone }) => {
  const watch = await openWatch(await openPhone({ user: (await seedSaturdaySkins()).sam }));
  for (const [name, text] of Object.entries({ score: "Hole 15 ·", front: "Front", back: "Back", leaderboard: "Net" })) {
    await captureWatch(watch, name, text);
    await swipeToNextPage(watch);
  }
});

test("the watch out of reach in a simulator round", async ({ openPhone }) => {
  const { outing, sam } = await seedSaturdaySkins({ details: { isSim: true } });
  const watch = await openWatch(await openPhone({ user: sam }));
  await watch.getByText("Hole 15 ·").waitFor();
  await setWatchConnected(watch, false);
  for (const holeNumber of [15, 16, 17]) {
    await watch.getByText(`Hole ${holeNumber} ·`).waitFor();
    await tapWatchButton(watch, "Save");
  }
  await captureWatch(watch, "out-of-reach", "3 held");

  await tapWatchButton(watch, "Save");
  await captureWatch(watch, "complete", "Round complete");

  await finishTestOuting(outing);
  await setWatchConnected(watch, true);
  await captureWatch(watch, "rejected", "didn't post");
});

test("the watch with no outing", async ({ openPhone }) => {
  const watch = await openWatch(await openPhone({ user: await createAccount("Avery Newcombe") }));
  await captureWatch(watch, "no-outing", "No outing");
});
