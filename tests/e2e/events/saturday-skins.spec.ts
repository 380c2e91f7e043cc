import { HERON_POINT } from "../../../dev/fixtures/courses";
import { generatePlayers } from "../../../dev/fixtures/generatePlayers";
import { writeScores } from "../../../dev/fixtures/scores";
import { SAMPLE_CARD_PATH } from "../../../dev/reader/paths";
import { findBoardRow, findBoardRows, findButton, findLabel, findText, tapButton, tapTab } from "../support/actions";
import { buildBogeyRounds } from "../support/bogeyRounds";
import { addCourse, finishOuting, joinWithCode, readOpenOuting, signUpAs } from "../support/eventActions";
import { pastePlayers, selectOption } from "../support/outingActions";
import { acceptRows, scanCard } from "../support/scanning";
import { expect, test } from "../support/test";

/** The foursome on the sample card, with their handicaps. */
const FIRST_FOURSOME_LINES = ["Maya Ortiz 2", "Sam Whitlock 6", "Cal Foster 10", "Jo Lindqvist 10"];
/** These guests get a stroke a hole, so their bogeys tie every hole that nobody wins with a net birdie. */
const GUEST_NAMES = generatePlayers(HERON_POINT, 12).map(({ name }) => name);

test("a new captain runs a 16-player skins game, and corrects it after a payment", async ({ openPhone }) => {
  test.slow();
  const [mayaPhone, samPhone] = await Promise.all([openPhone(), openPhone()]);

  const outing = await test.step("Maya signs up and creates the outing with 15 guests", async () => {
    await signUpAs(mayaPhone, "Maya", "Ortiz");
    await tapButton(mayaPhone, "New outing");
    await findLabel(mayaPhone, "Outing name").fill("Saturday Skins");
    await addCourse(mayaPhone, HERON_POINT);
    await tapButton(mayaPhone, "Next: the game");
    await selectOption(mayaPhone, "Skins");
    await mayaPhone.getByRole("switch", { name: /^Greenies/ }).click();
    await tapButton(mayaPhone, "Next: the players");
    await pastePlayers(mayaPhone, [...FIRST_FOURSOME_LINES, ...GUEST_NAMES.map((name) => `${name} 18`)].join("\n"));
    await tapButton(mayaPhone, "Create outing");
    await tapButton(mayaPhone, "Go to leaderboard");

    await expect(findButton(mayaPhone, /^Skins \$5/)).toBeVisible();
    return readOpenOuting(mayaPhone);
  });

  await test.step("Sam signs up and takes his spot with the code", async () => {
    await signUpAs(samPhone, "Sam", "Whitlock");
    await joinWithCode(samPhone, outing.code, "Saturday Skins");
  });

  await test.step("Sam scans the card at the turn", async () => {
    await scanCard(samPhone, SAMPLE_CARD_PATH);
    await acceptRows(samPhone);
    await tapButton(samPhone, "Confirm");
    await tapButton(samPhone, "Done");

    await expect(findBoardRow(mayaPhone, "Maya Ortiz")).toHaveAccessibleName("1, Maya Ortiz, 1 over, thru 9");
    await expect(findBoardRow(mayaPhone, "Sam Whitlock")).toHaveAccessibleName("2, Sam Whitlock, 2 over, thru 9");
  });

  await test.step("Sam enters the back nine: pars, and his own birdie and greenie on 12", async () => {
    await tapTab(samPhone, "Score");
    for (const hole of [10, 11]) await tapButton(samPhone, `Save hole ${hole}`);
    await findLabel(samPhone, "Greenie for Sam Whitlock").click();
    await tapButton(samPhone, "Decrease score for Sam Whitlock");
    for (const hole of [12, 13, 14, 15, 16, 17, 18]) await tapButton(samPhone, `Save hole ${hole}`);

    await expect(findBoardRows(mayaPhone).first()).toHaveAccessibleName("1, Sam Whitlock, 2 under, finished");
    await expect(findButton(mayaPhone, "Junk: Greenies: Sam 1")).toBeVisible();
  });

  await test.step("the other foursomes post, with Ava's par on 7, and Maya finishes", async () => {
    await writeScores(outing, buildBogeyRounds(GUEST_NAMES, { "Ava Abbott": 7 }));
    await finishOuting(mayaPhone);

    await expect(findText(mayaPhone, "Net winner: Sam Whitlock")).toBeVisible();
    await expect(findButton(mayaPhone, /^Skins \$5/)).toHaveAccessibleName("Skins $5: Sam 7, Ava 5 · 6 unclaimed");
  });

  await test.step("Maya pays for 12 skins and the greenie", async () => {
    await tapButton(samPhone, "Settle up");
    await expect(findLabel(samPhone, /^You collect \$506/)).toBeVisible();
    await tapButton(mayaPhone, "Settle up");
    await expect(findLabel(mayaPhone, "You pay Sam Whitlock $62")).toBeVisible();

    await tapButton(mayaPhone, "I paid another way");

    await expect(findText(mayaPhone, "All square")).toBeVisible();
    await expect(findLabel(samPhone, /^You collect \$444/)).toBeVisible();
  });

  await test.step("Maya reopens and corrects Jo's 18th to a 5, which gives Cal the last six skins", async () => {
    await tapButton(mayaPhone, "Back");
    await tapTab(mayaPhone, "Manage");
    await tapButton(mayaPhone, "Reopen outing");
    await tapButton(mayaPhone, "Reopen");
    await findButton(mayaPhone, "Finish outing").waitFor();
    await tapTab(mayaPhone, "Score");
    await tapButton(mayaPhone, "Increase score for Jo Lindqvist");
    await tapButton(mayaPhone, "Save hole 18");

    await expect(findButton(mayaPhone, /^Skins \$5/)).toHaveAccessibleName("Skins $5: Sam 7, Cal 6, +1 more");
    await expect(findLabel(samPhone, "Maya Ortiz paid Sam Whitlock $62")).toBeVisible();
  });

  await test.step("after the second Finish, Maya owes only the difference", async () => {
    await finishOuting(mayaPhone);
    await tapButton(mayaPhone, "Settle up");

    await expect(findLabel(mayaPhone, /^You pay /)).toHaveAccessibleName(/ \$30$/);
    await expect(findLabel(mayaPhone, "Maya Ortiz paid Sam Whitlock $62")).toBeVisible();
  });
});
