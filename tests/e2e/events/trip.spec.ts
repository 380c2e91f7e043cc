import type { Page } from "@playwright/test";
import { HERON_POINT } from "../../../dev/fixtures/courses";
import { generatePlayers } from "../../../dev/fixtures/generatePlayers";
import { writeScores } from "../../../dev/fixtures/scores";
import { findBoardRows, findButton, findLabel, findText, tapButton, tapTab } from "../support/actions";
import { buildBogeyRounds } from "../support/bogeyRounds";
import { addCourse, finishOuting, joinWithCode, readJoinCode, readOpenOuting, signUpAs } from "../support/eventActions";
import { findRosterRow, pastePlayers, selectOption, waitForSheetToClose } from "../support/outingActions";
import { expect, test } from "../support/test";

const LONGLEAF = { ...HERON_POINT, name: "Longleaf", rating: 70, slope: 125 };
/** Everyone but Maya has a handicap of 18, which is a stroke a hole on both courses. */
const GUEST_NAMES = [
  "Sam Whitlock",
  "Cal Foster",
  "Jo Lindqvist",
  ...generatePlayers(HERON_POINT, 8).map(({ name }) => name),
];

/** Opens the day from its Players step, scores it as bogeys except for `parHoleByName`, and finishes it. */
async function playDay(phone: Page, parHoleByName: Record<string, number>): Promise<void> {
  await tapButton(phone, "Open day");
  await writeScores(await readOpenOuting(phone), buildBogeyRounds(["Maya Ortiz", ...GUEST_NAMES], parHoleByName));
  await finishOuting(phone);
}

test("a new captain runs a 12-player, three-day trip that settles once", async ({ openPhone }) => {
  test.slow();
  const [mayaPhone, samPhone] = await Promise.all([openPhone(), openPhone()]);

  await test.step("Maya signs up, creates the trip, pencils in three days and lists the players", async () => {
    await signUpAs(mayaPhone, "Maya", "Ortiz");
    await tapButton(mayaPhone, "New trip");
    await tapButton(mayaPhone, "Name the trip");
    await findLabel(mayaPhone, "Trip name").fill("Sandhills Trip");
    await tapButton(mayaPhone, "Save");
    await waitForSheetToClose(mayaPhone);
    for (const courseName of ["Heron Point", "Longleaf", ""]) {
      await tapButton(mayaPhone, "Pencil in a day");
      await findLabel(mayaPhone, "Course").fill(courseName);
      await tapButton(mayaPhone, "Save day");
    }
    await tapButton(mayaPhone, /^Players/);
    await pastePlayers(mayaPhone, ["Maya Ortiz 10", ...GUEST_NAMES.map((name) => `${name} 18`)].join("\n"));
    await tapButton(mayaPhone, "Back");

    await expect(findButton(mayaPhone, /^Day \d, /)).toHaveText([/Heron Point/, /Longleaf/, /No course yet/]);
  });

  await test.step("Sam signs up and takes his spot with the trip's code", async () => {
    await signUpAs(samPhone, "Sam", "Whitlock");
    await joinWithCode(samPhone, await readJoinCode(mayaPhone), "Sandhills Trip");

    await expect(findText(samPhone, "12 players going")).toBeVisible();
  });

  await test.step("day 1 is $5 skins, and Cal's par on 3 wins three", async () => {
    await tapButton(mayaPhone, "Open day 1");
    await addCourse(mayaPhone, HERON_POINT);
    await tapButton(mayaPhone, "Next: the game");
    await selectOption(mayaPhone, "Skins");
    await tapButton(mayaPhone, "Next: the players");
    await playDay(mayaPhone, { "Cal Foster": 3 });

    await expect(findButton(mayaPhone, /^Skins/)).toHaveAccessibleName("Skins $5: Cal 3 · 15 unclaimed");
  });

  await test.step("day 2 repeats the game on a rated course: Maya wins one skin and Sam four", async () => {
    await tapButton(mayaPhone, "Back");
    await tapButton(mayaPhone, "Open day 2");
    await addCourse(mayaPhone, LONGLEAF);
    await tapButton(mayaPhone, "Next: the game");
    await selectOption(mayaPhone, "Same as day 1");
    await tapButton(mayaPhone, "Next: the players");
    await expect(findRosterRow(mayaPhone, "Maya Ortiz")).toContainText(/Handicap 10\.0\s*9\s*strokes/);
    await playDay(mayaPhone, { "Maya Ortiz": 1, "Sam Whitlock": 5 });

    await expect(findButton(mayaPhone, /^Skins/)).toHaveAccessibleName("Skins $5: Sam 4, Maya 1 · 13 unclaimed");
  });

  await test.step("day 3 is a $5 team nassau, and Sam's par on 18 wins the back and the overall", async () => {
    await tapButton(mayaPhone, "Back");
    await tapButton(mayaPhone, "Open day 3");
    await selectOption(mayaPhone, "Heron Point");
    await tapButton(mayaPhone, "Next: the game");
    await selectOption(mayaPhone, "Something different");
    await selectOption(mayaPhone, "Nassau");
    await tapButton(mayaPhone, "Next: the players");
    await tapButton(mayaPhone, "Propose teams");
    await playDay(mayaPhone, { "Sam Whitlock": 18 });
    await tapTab(mayaPhone, "Games");

    await expect(findLabel(mayaPhone, /^Your .*total/)).toHaveAccessibleName(/ −\$10$/);
  });

  await test.step("the trip's leaderboard sums the three days", async () => {
    await tapTab(samPhone, "Leaderboard");

    await expect(findBoardRows(samPhone).first()).toHaveAccessibleName(
      "1, Sam Whitlock, 2 under, day 1: even par, day 2: 1 under, day 3: 1 under",
    );
  });

  await test.step("one settlement nets the three days", async () => {
    await tapTab(samPhone, "Settle Up");
    await tapButton(mayaPhone, "Back");
    await tapTab(mayaPhone, "Settle Up");

    await expect(findLabel(samPhone, /^You collect/)).toHaveAccessibleName("You collect $210");
    await expect(findLabel(mayaPhone, /^You collect/)).toHaveAccessibleName("You collect $10");
    await expect(findLabel(mayaPhone, "Cal Foster: +$150")).toBeVisible();
  });
});
