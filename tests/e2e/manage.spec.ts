import type { Outing } from "@turncard/lib/schema/outing";
import type { ScoreValue } from "@turncard/lib/schema/score";
import type { User } from "@turncard/lib/schema/user";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { createTestOuting, joinGuestSpot, type OutingFixture } from "../../dev/fixtures/outings";
import { writeScores } from "../../dev/fixtures/scores";
import {
  findBoardRow,
  findButton,
  findLabel,
  findText,
  openCurrentOuting,
  setAirplaneMode,
  tapButton,
  tapTab,
} from "./support/actions";
import { findRosterRow, openManageTab, pastePlayers, selectOption } from "./support/outingActions";
import { expect, test } from "./support/test";

const [MAYA, SAM, CAL, JO] = ["Maya Ortiz", "Sam Whitlock", "Cal Foster", "Jo Lindqvist"] as const;
const PARS = HERON_POINT.pars;

/** Maya is the captain and Sam has an account. */
async function createScenario(
  scoresByName: Record<string, ScoreValue[]> = {},
  details: OutingFixture["details"] = { game: { type: "skins", stakeCents: 500 } },
): Promise<{ outing: Outing; maya: User; sam: User }> {
  const [maya, sam] = [await createAccount(MAYA), await createAccount(SAM)];
  const outing = await createTestOuting({ captain: maya, players: [MAYA, SAM, CAL, JO], details });
  await joinGuestSpot(outing, sam);
  await writeScores(outing, scoresByName);
  return { outing, maya, sam };
}

test("a player sees who is pending and none of the captain's controls", async ({ openPhone }) => {
  const { sam } = await createScenario({ [MAYA]: [4, 5], [SAM]: [4, 5], [CAL]: [4] });
  const phone = await openPhone({ user: sam });

  await openManageTab(phone);

  await expect(findText(phone, "Scores pending for Cal and Jo")).toBeVisible();
  await expect(findButton(phone, /^(Players|Details|Finish outing|Delete outing)$/)).toHaveCount(0);
});

test("a captain changes the stake", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createScenario()).maya });
  await openManageTab(phone);

  await tapButton(phone, "Game");
  await findLabel(phone, "Stake").fill("10");
  await tapButton(phone, "Save changes");
  await tapTab(phone, "Leaderboard");

  await expect(findText(phone, "Skins $10")).toBeVisible();
});

test("a captain overrides a player's strokes, visibly", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createScenario({ [SAM]: [4] })).maya });
  await openManageTab(phone);
  await tapButton(phone, "Players");

  await findRosterRow(phone, SAM).click();
  await tapButton(phone, /^Name, handicap and strokes/);
  await findLabel(phone, "Strokes").fill("14");
  await tapButton(phone, "Save player");

  await expect(findRosterRow(phone, SAM)).toContainText(/Strokes set by captain.*14/);
});

test("a captain adds a late player and swaps them into another foursome", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createScenario()).maya });
  await openManageTab(phone);
  await tapButton(phone, "Players");

  await pastePlayers(phone, "Dev Raman 14");
  await findRosterRow(phone, "Dev Raman", 2).click();
  await tapButton(phone, /^Move or swap/);
  await findLabel(phone, `Swap with ${CAL}`).click();

  await expect(findRosterRow(phone, "Dev Raman", 1)).toBeVisible();
  await expect(findRosterRow(phone, CAL, 2)).toBeVisible();
});

test("a withdrawn player leaves the money when the captain says so", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createScenario({ [CAL]: [4] })).maya });
  await openManageTab(phone);
  await tapButton(phone, "Players");

  await findRosterRow(phone, CAL).click();
  await tapButton(phone, /^Withdraw/);
  await selectOption(phone, "Leave the money");
  await tapButton(phone, "Withdraw player");

  await expect(findRosterRow(phone, CAL)).toContainText(/Withdrawn.*Out of the money/);
});

test("a captain removes a player after confirming", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createScenario()).maya });
  await openManageTab(phone);
  await tapButton(phone, "Players");

  await findRosterRow(phone, JO).click();
  await tapButton(phone, "Remove from outing");
  await tapButton(phone, "Remove");

  await expect(findText(phone, "3 players · Saturday Skins")).toBeVisible();
});

test("a co-captain gets the captain's controls", async ({ openPhone }) => {
  const { maya, sam } = await createScenario();
  const [mayaPhone, samPhone] = [await openPhone({ user: maya }), await openPhone({ user: sam })];
  await openManageTab(samPhone);
  await openManageTab(mayaPhone);
  await tapButton(mayaPhone, "Players");

  await findRosterRow(mayaPhone, SAM).click();
  await mayaPhone.getByRole("switch", { name: /^Co-captain/ }).click();

  await expect(findButton(samPhone, "Finish outing")).toBeVisible();
});

test("players with no team get one in one tap", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createScenario({}, { format: "bestBall" })).maya });
  await openManageTab(phone);
  await expect(findText(phone, "4 players have no team")).toBeVisible();

  await tapButton(phone, "Propose teams");
  await tapTab(phone, "Leaderboard");

  await expect(findBoardRow(phone, "Maya & Jo")).toBeVisible();
});

test("Finish lists a missing hole, and the captain fills it in", async ({ openPhone }) => {
  const phone = await openPhone({
    user: (await createScenario({ [MAYA]: PARS, [SAM]: [null, ...PARS.slice(1)], [CAL]: PARS, [JO]: PARS })).maya,
  });
  await openManageTab(phone);
  await tapButton(phone, "Finish outing");

  await tapButton(phone, `Fill in ${SAM}`);
  await tapButton(phone, "3");
  await tapButton(phone, "Save 1 score");
  await expect(findText(phone, "Ready to finish")).toBeVisible();
  await tapButton(phone, "Finish and post results");
  await findButton(phone, "Settle up").waitFor();

  await expect(findText(phone, `Net winner: ${SAM}`)).toBeVisible();
});

test("a rain finish counts only the holes that everyone finished", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createScenario({ [MAYA]: [4, 5, 1], [SAM]: [4, 4] })).maya });
  await openManageTab(phone);
  await tapButton(phone, "Finish outing");

  await selectOption(phone, "Only holes everyone finished");
  await tapButton(phone, "Finish on 2 holes");

  await expect(findText(phone, `Net winner: ${SAM} · 2 holes counted`)).toBeVisible();
});

test("a late offline score posts after the player asks the captain to reopen", async ({ openPhone }) => {
  const { outing, maya, sam } = await createScenario();
  const [mayaPhone, samPhone] = [await openPhone({ user: maya }), await openPhone({ user: sam })];
  await openCurrentOuting(mayaPhone);
  await openCurrentOuting(samPhone);
  await tapTab(samPhone, "Score");
  await findButton(samPhone, "Save hole 1").waitFor();
  await setAirplaneMode(samPhone, true);
  await tapButton(samPhone, "Save hole 1");
  await finishTestOuting(outing);
  await setAirplaneMode(samPhone, false);
  await tapTab(samPhone, "Manage");
  await expect(findText(samPhone, "4 updates didn't post")).toBeVisible();

  await tapButton(samPhone, "Ask the captain to reopen");
  await tapTab(mayaPhone, "Messages");
  await expect(findText(mayaPhone, /could you reopen the outing/)).toBeVisible();
  await tapTab(mayaPhone, "Manage");
  await tapButton(mayaPhone, "Reopen outing");
  await tapButton(mayaPhone, "Reopen");
  await expect(findText(samPhone, /open again now/)).toBeVisible();
  await tapButton(samPhone, "Retry");

  await tapTab(mayaPhone, "Leaderboard");
  await expect(findBoardRow(mayaPhone, SAM)).toHaveAccessibleName(/thru 1/);
});

test("a deleted outing leaves Home", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createScenario({ [MAYA]: [4] })).maya });
  await openManageTab(phone);

  await tapButton(phone, "Delete outing");
  await tapButton(phone, "Delete for everyone");

  await expect(findText(phone, "Join or create your first outing.")).toBeVisible();
});
