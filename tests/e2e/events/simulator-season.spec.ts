import type { Page } from "@playwright/test";
import { findBoardRow, findLabel, findText, restartApp, tapButton, tapTab } from "../support/actions";
import { addCourse, finishOuting, signUpAs, tapScoreKeys } from "../support/eventActions";
import { findHandicap } from "../support/groupActions";
import { findRosterRow, pastePlayers, waitForSheetToClose } from "../support/outingActions";
import { expect, test } from "../support/test";

/** Par 35. */
const MILL_CREEK = {
  name: "Mill Creek",
  pars: [4, 3, 4, 5, 4, 3, 4, 4, 4],
  strokeIndexes: [3, 9, 1, 5, 2, 8, 4, 7, 6],
};

/** Creates the outing from its Players step, types one row of `scoreRows` for each player, and finishes it. */
async function playWeek(phone: Page, scoreRows: readonly number[][]): Promise<void> {
  await tapButton(phone, "Create outing");
  await tapButton(phone, "Go to leaderboard");
  await tapTab(phone, "Score");
  await tapButton(phone, "Type a whole card");
  await tapScoreKeys(phone, scoreRows.flat());
  await tapButton(phone, /^Save \d+ scores$/);
  await finishOuting(phone);
}

/** From Home, repeats its last outing, which had `playerCount` players, up to the Players step. */
async function repeatLastOuting(phone: Page, playerCount: number): Promise<void> {
  await tapButton(phone, "New outing");
  await findText(phone, new RegExp(`^Mill Creek · .* · ${playerCount} players$`)).waitFor();
  await tapButton(phone, "Same as last time");
}

test("a new captain runs a nine-hole simulator season", async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone();

  await test.step("Maya signs up and creates a group with a simulator season", async () => {
    await signUpAs(phone, "Maya", "Ortiz");
    await tapTab(phone, "Groups");
    await tapButton(phone, "New group");
    await findLabel(phone, "Group name").fill("Bay Three");
    await tapButton(phone, "Create group");
    await tapButton(phone, "New season");
    await findLabel(phone, "Season name").fill("Winter League");
    await phone.getByRole("switch", { name: /^Simulator season/ }).click();
    await tapButton(phone, "Create season");

    await expect(findText(phone, "No standings yet")).toBeVisible();
  });

  await test.step("in week 1 nobody has a handicap: Maya shoots 40, Sam 44 and Cal 38", async () => {
    await tapButton(phone, "Add outings");
    await tapButton(phone, /^New outing/);
    await findLabel(phone, "Outing name").fill("League Night");
    await addCourse(phone, MILL_CREEK);
    await tapButton(phone, "Next: the game");
    await tapButton(phone, "Next: the players");
    await pastePlayers(phone, "Sam Whitlock\nCal Foster");
    await playWeek(phone, [
      [5, 4, 5, 5, 4, 4, 5, 4, 4],
      [5, 4, 5, 6, 5, 4, 5, 5, 5],
      [4, 3, 5, 5, 5, 3, 4, 5, 4],
    ]);

    await expect(findText(phone, "Net winner: Cal Foster")).toBeVisible();
    await expect(findLabel(phone, "Simulator round")).toBeVisible();
  });

  await test.step("in week 2 Cal is away: Maya shoots 38 and Sam 42", async () => {
    await restartApp(phone);
    await repeatLastOuting(phone, 3);
    await findRosterRow(phone, "Cal Foster").click();
    await tapButton(phone, /^Remove/);
    await waitForSheetToClose(phone);
    await playWeek(phone, [
      [4, 3, 5, 5, 5, 3, 4, 5, 4],
      [5, 4, 5, 6, 5, 4, 5, 4, 4],
    ]);

    await expect(findText(phone, "Net winner: Maya Ortiz")).toBeVisible();
  });

  await test.step("in week 3 two nines have made a handicap: Maya's 40 gets 4 strokes and Sam's 41 gets 8", async () => {
    await tapButton(phone, "Back");
    await repeatLastOuting(phone, 2);
    await playWeek(phone, [
      [5, 4, 5, 5, 4, 4, 5, 4, 4],
      [5, 4, 5, 6, 5, 4, 4, 4, 4],
    ]);

    await expect(findBoardRow(phone, "Sam Whitlock")).toHaveAccessibleName("1, Sam Whitlock, 2 under, finished");
    await expect(findBoardRow(phone, "Maya Ortiz")).toHaveAccessibleName("2, Maya Ortiz, 1 over, finished");
  });

  await test.step("the standings average per 18 holes, and Cal has too few rounds to rank", async () => {
    await tapButton(phone, "Back");
    await tapButton(phone, /^Winter League/);

    await expect(findBoardRow(phone, "Maya Ortiz")).toHaveAccessibleName("1, Maya Ortiz, averages 6 over, 3 rounds");
    await expect(findBoardRow(phone, "Sam Whitlock")).toHaveAccessibleName(/^2, .* 9\.3 over, 3 rounds$/);
    await expect(findBoardRow(phone, "Cal Foster")).toHaveAccessibleName(/^Unranked, .* 6 over, 1 round$/);
  });

  await test.step("the rounds build Maya's Sim Handicap and no outdoor one", async () => {
    await tapButton(phone, "Back");
    await tapTab(phone, "My Handicap");
    await tapButton(phone, "Turn on My Handicap");

    await tapTab(phone, "Outdoor");
    await expect(findHandicap(phone, "Personal handicap")).toHaveText("–");
    await tapTab(phone, "Sim");
    await expect(findHandicap(phone, "Sim Handicap")).toHaveText("8.0");
  });
});
