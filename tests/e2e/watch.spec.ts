import type { Locator } from "@playwright/test";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { writeScores } from "../../dev/fixtures/scores";
import { findBoardRow, findText, openCurrentOuting, tapButton } from "./support/actions";
import { createTwosome } from "./support/createTwosome";
import { expect, test } from "./support/test";
import { openWatch, setWatchConnected, swipeToNextPage, tapWatchButton } from "./support/watch";

async function saveBirdie(watch: Locator, holeNumber: number): Promise<void> {
  await watch.getByText(`Hole ${holeNumber} ·`).waitFor();
  await tapWatchButton(watch, "One less");
  await tapWatchButton(watch, "Save");
}

test("a watch score reaches a second phone's board", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  const watch = await openWatch(await openPhone({ user: sam }));
  const otherPhone = await openPhone({ user: maya });
  await openCurrentOuting(otherPhone);

  await saveBirdie(watch, 1);

  await expect(findBoardRow(otherPhone, "Sam Whitlock")).toHaveAccessibleName("1, Sam Whitlock, 2 under, thru 1");
  await findBoardRow(otherPhone, "Sam Whitlock").click();
  await expect(findText(otherPhone, "Hole 1 · watch")).toBeVisible();
});

test("three holes saved while disconnected arrive after a watch restart and a reconnect", async ({ openPhone }) => {
  const { maya, sam } = await createTwosome();
  const watch = await openWatch(await openPhone({ user: sam }));
  const otherPhone = await openPhone({ user: maya });
  await openCurrentOuting(otherPhone);
  await watch.getByText("Hole 1 ·").waitFor();
  await setWatchConnected(watch, false);
  for (const holeNumber of [1, 2, 3]) await saveBirdie(watch, holeNumber);
  await tapButton(watch.page(), "Restart the watch");
  await expect(watch.getByText("Phone out of reach · 3 held")).toBeVisible();

  await setWatchConnected(watch, true);

  await expect(findBoardRow(otherPhone, "Sam Whitlock")).toHaveAccessibleName("1, Sam Whitlock, 6 under, thru 3");
});

test("the watch's leaderboard follows another player's score", async ({ openPhone }) => {
  const { outing, sam } = await createTwosome();
  const watch = await openWatch(await openPhone({ user: sam }));
  for (const title of [/^Hole 1/, "Front", "Back"]) {
    await watch.getByRole("heading", { name: title }).waitFor();
    await swipeToNextPage(watch);
  }

  await writeScores(outing, { "Maya Ortiz": [3] });

  await expect(watch.getByLabel("1, Maya, −1")).toBeVisible();
});

test("a held score that arrives after Finish is shown as rejected", async ({ openPhone }) => {
  const { outing, sam } = await createTwosome();
  const watch = await openWatch(await openPhone({ user: sam }));
  await watch.getByText("Hole 1 ·").waitFor();
  await setWatchConnected(watch, false);
  await saveBirdie(watch, 1);
  await finishTestOuting(outing);

  await setWatchConnected(watch, true);

  await expect(watch.getByText("Hole 1 didn't post")).toBeVisible();
});
