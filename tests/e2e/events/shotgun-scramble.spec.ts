import { HERON_POINT } from "../../../dev/fixtures/courses";
import { generatePlayers } from "../../../dev/fixtures/generatePlayers";
import { writeScores } from "../../../dev/fixtures/scores";
import { findBoardRows, findButton, findLabel, findText, tapButton, tapTab } from "../support/actions";
import { addCourse, finishOuting, joinWithCode, readOpenOuting, signUpAs } from "../support/eventActions";
import { sendMessage } from "../support/messages";
import { pastePlayers, selectOption, waitForSheetToClose } from "../support/outingActions";
import { chooseLogo, saveSponsor } from "../support/sponsors";
import { expect, test } from "../support/test";
import { advanceTv, findWebRows, openPausedTv, openWebPage } from "../support/webPages";

/** The first 35 teams. Four handicaps of 10 give a team 7 strokes. */
const FIELD_NAMES = ["Maya Ortiz", ...generatePlayers(HERON_POINT, 139).map(({ name }) => name)];
/** The 36th team, which gets 8 strokes. */
const LAST_TEAM_LINES = ["Sam Whitlock 4", "Cal Foster 10", "Jo Lindqvist 16", "Dev Raman 24"];

test("a new captain runs a 144-player shotgun scramble with sponsors and the TV", async ({ openPhone, page: tv }) => {
  test.slow();
  const [mayaPhone, samPhone] = await Promise.all([openPhone(), openPhone()]);

  await test.step("Maya signs up and sets a $20 scramble with two sponsors", async () => {
    await signUpAs(mayaPhone, "Maya", "Ortiz");
    await tapButton(mayaPhone, "New outing");
    await findLabel(mayaPhone, "Outing name").fill("Harbor Charity Classic");
    await addCourse(mayaPhone, HERON_POINT);
    await tapButton(mayaPhone, "Next: the game");
    await selectOption(mayaPhone, "Scramble");
    // The format reveals the money game of the same name.
    await mayaPhone.getByRole("radio", { name: /^Scramble/, checked: false }).click();
    await findLabel(mayaPhone, "Stake").fill("20");
    await tapButton(mayaPhone, "Add sponsor");
    await findLabel(mayaPhone, "Sponsor name").fill("Kestrel Motors");
    await chooseLogo(mayaPhone);
    await saveSponsor(mayaPhone);
    await tapButton(mayaPhone, "Add sponsor");
    await findLabel(mayaPhone, "Sponsor name").fill("Corner Bakery");
    await tapTab(mayaPhone, "Supporting");
    await saveSponsor(mayaPhone);
    await tapButton(mayaPhone, "Next: the players");
  });

  const outing = await test.step("Maya pastes the field and sends it out in a shotgun", async () => {
    await pastePlayers(mayaPhone, [...FIELD_NAMES.map((name) => `${name} 10`), ...LAST_TEAM_LINES].join("\n"));
    await findLabel(mayaPhone, "Shotgun start").click();
    await expect(findText(mayaPhone, "144 players")).toBeVisible();
    await tapButton(mayaPhone, "Create outing");
    await tapButton(mayaPhone, "Go to leaderboard");

    await expect(findButton(mayaPhone, /^Presented by /)).toBeVisible();
    return readOpenOuting(mayaPhone);
  });

  await test.step("before play, the TV sends each team to its tee", async () => {
    await openPausedTv(tv, outing);

    await expect(findWebRows(tv).first()).toContainText("Starts on hole 13");
  });

  await test.step("Sam joins the last team, which starts with a birdie on 18", async () => {
    await signUpAs(samPhone, "Sam", "Whitlock");
    await joinWithCode(samPhone, outing.code, "Harbor Charity Classic");
    await tapTab(samPhone, "Score");
    await tapButton(samPhone, "Decrease score for Sam, Cal, Jo, Dev");
    await tapButton(samPhone, "Save hole 18");

    await expect(findBoardRows(mayaPhone).first()).toHaveAccessibleName("1, Sam, Cal, Jo, Dev, 1 under, thru 1");
  });

  await test.step("Sam's team pars in from hole 1, and every other team shoots par", async () => {
    for (let hole = 1; hole <= 17; hole += 1) await tapButton(samPhone, `Save hole ${hole}`);
    await expect(findBoardRows(mayaPhone).first()).toHaveAccessibleName("1, Sam, Cal, Jo, Dev, 9 under, finished");

    await writeScores(outing, Object.fromEntries(FIELD_NAMES.map((name) => [name, HERON_POINT.pars])));

    await expect(findBoardRows(mayaPhone).nth(1)).toHaveAccessibleName(/^T2, .*, 7 under, finished$/);
  });

  await test.step("the TV shows Maya's notice, the leader, four pages of teams and the title sponsor", async () => {
    await tapTab(mayaPhone, "Messages");
    await sendMessage(mayaPhone, "Prizes at 2 on the patio");
    await samPhone.getByRole("tab", { name: "Messages, 1 new" }).waitFor();
    await tapButton(mayaPhone, "You: Prizes at 2 on the patio");
    await tapButton(mayaPhone, "Pin as the notice");
    await waitForSheetToClose(mayaPhone);

    await openWebPage(tv, "tv", outing);
    await expect(tv.getByText("Prizes at 2 on the patio")).toBeVisible();
    await advanceTv(tv, 3);
    await expect(tv.getByText("Page 4 of 4")).toBeVisible();
    await expect(tv.getByRole("region", { name: "First place" })).toContainText("Sam, Cal, Jo, Dev");
    await advanceTv(tv, 2);
    await expect(tv.getByRole("region", { name: "Top sponsor" })).toContainText("Kestrel Motors");
  });

  await test.step("Maya finishes, and Sam's team splits the pot", async () => {
    await finishOuting(mayaPhone);
    await tapButton(mayaPhone, "Settle up");
    await tapButton(samPhone, "Settle up");

    await expect(findLabel(mayaPhone, /^You pay /)).toHaveAccessibleName(/ \$20$/);
    await expect(findLabel(samPhone, /^You collect/)).toHaveAccessibleName("You collect $700");
  });
});
