import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { finishTestOuting, reopenTestOuting } from "../../dev/fixtures/finishOuting";
import { playTestOuting } from "../../dev/fixtures/groups";
import { writeScores } from "../../dev/fixtures/scores";
import { createTestSeason } from "../../dev/fixtures/seasons";
import { findBoardRow, findBoardRows, findButton, findText, tapButton, tapTab } from "./support/actions";
import { openGroup } from "./support/groupActions";
import { expect, test } from "./support/test";

test("a captain creates a season and attaches a finished outing", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  await playTestOuting({ captain }, { "Maya Ortiz": 80, "Cal Foster": 75 });
  const phone = await openPhone({ user: captain });
  await openGroup(phone);

  await tapButton(phone, "New season");
  await tapButton(phone, "Create season");
  await tapButton(phone, "Add outings");
  await phone.getByRole("switch", { name: "Saturday Skins" }).click();
  await tapButton(phone, "Back");

  await expect(findBoardRows(phone).first()).toHaveAccessibleName("1, Cal Foster, averages 3 over, 1 round");
});

test("an outing joins a season as it is created", async ({ openPhone }) => {
  const { captain } = await createTestSeason(await createAccount("Maya Ortiz"));
  await playTestOuting({ captain }, { "Maya Ortiz": 80 });
  const phone = await openPhone({ user: captain });

  await tapButton(phone, "New outing");
  await phone.getByRole("radio", { name: "Heron Point" }).click();
  await tapButton(phone, "Next: the game");
  await tapButton(phone, /^Season/);
  await phone.getByRole("radio", { name: "Summer Season" }).click();
  await tapButton(phone, "Next: the players");
  await tapButton(phone, "Create outing");
  await tapButton(phone, "Go to leaderboard");
  await tapTab(phone, "Manage");

  await expect(findButton(phone, /^Season/)).toContainText("Summer Season");
});

test("detaching an outing removes it from the standings", async ({ openPhone }) => {
  const season = await createTestSeason(await createAccount("Maya Ortiz"));
  await playTestOuting(season, { "Maya Ortiz": 80, "Cal Foster": 75 });
  const phone = await openPhone({ user: season.captain });
  await expect(findText(phone, "2nd of 2 after 1 outing")).toBeVisible();

  await tapButton(phone, /^Saturday Skins/);
  await tapTab(phone, "Manage");
  await tapButton(phone, /^Season/);
  await phone.getByRole("radio", { name: "No season" }).click();
  await tapButton(phone, "Back");

  await expect(findText(phone, "No finished outings yet")).toBeVisible();
});

test("the standings build on Finish and follow a correction", async ({ openPhone }) => {
  const season = await createTestSeason(await createAccount("Maya Ortiz"));
  const phone = await openPhone({ user: season.captain });
  await tapButton(phone, /^Summer Season/);

  const outing = await playTestOuting(season, { "Maya Ortiz": 80, "Cal Foster": 75 });
  await expect(findBoardRows(phone)).toContainText(["Cal Foster", "Maya Ortiz"]);

  await reopenTestOuting(outing);
  await writeScores(outing, { "Maya Ortiz": HERON_POINT.pars });
  await finishTestOuting(outing);
  await expect(findBoardRows(phone)).toContainText(["Maya Ortiz", "Cal Foster"]);
});

test("a row opens that player's rounds", async ({ openPhone }) => {
  const season = await createTestSeason(await createAccount("Maya Ortiz"));
  await playTestOuting({ ...season, details: { name: "Opening Day" } }, { "Maya Ortiz": 80, "Cal Foster": 91 });
  await playTestOuting({ ...season, details: { name: "Away Day" } }, { "Cal Foster": 86 });
  const phone = await openPhone({ user: season.captain });
  await tapButton(phone, /^Summer Season/);

  await findBoardRow(phone, "Cal Foster").click();

  await expect(findButton(phone, /, gross \d+,/)).toHaveText([/Away Day.*86/, /Opening Day.*91/]);
});
