import type { Locator, Page } from "@playwright/test";
import { readDeviceTokens } from "@turncard/functions/alerts/readDeviceTokens";
import {
  CHALLENGER_WIN,
  challengeRungAbove,
  createGroupWithLadder,
  createLadderGroup,
  playLadderMatch,
} from "../../dev/fixtures/ladders";
import { findButton, findLabel, findText, openCurrentOuting, tapButton, tapTab } from "./support/actions";
import { openGroup } from "./support/groupActions";
import { findSystemAlert } from "./support/messages";
import { expect, test } from "./support/test";

function findRungs(phone: Page): Locator {
  return findLabel(phone, /^Rung \d+, /);
}

function openLadder(phone: Page): Promise<void> {
  return tapButton(phone, /^Saturday Ladder/);
}

async function postResult(phone: Page, winnerName: string, margin: string): Promise<void> {
  await phone.getByRole("radio", { name: winnerName }).click();
  await phone.getByRole("checkbox", { name: margin }).click();
  await tapButton(phone, "Post result");
}

test("acceptance 11: a winning challenger and the defender swap rungs", async ({ openPhone }) => {
  const { sam } = await createGroupWithLadder();
  const phone = await openPhone({ user: sam });
  await openLadder(phone);

  await tapButton(phone, "Challenge Dev Raman");
  await tapButton(phone, "Send challenge");
  await tapButton(phone, "Report result");
  await postResult(phone, "Sam Whitlock", "3 & 2");

  await expect(findRungs(phone)).toContainText(["Maya", "Sam", "Dev", "Cal"]);
  await tapTab(phone, "Matches");
  await expect(findText(phone, "Sam Whitlock beat Dev Raman")).toBeVisible();
});

test("only the rung directly above offers Challenge", async ({ openPhone }) => {
  const { sam } = await createGroupWithLadder();
  const phone = await openPhone({ user: sam });

  await openLadder(phone);

  await expect(findButton(phone, /^Challenge /)).toHaveAccessibleName("Challenge Dev Raman");
});

test("the defender gets the callout on Home and as a push that opens the ladder", async ({ openPhone }) => {
  const { key, dev, sam } = await createGroupWithLadder();
  const phone = await openPhone({ user: dev });
  // The first outing that a player opens asks for the notification permission.
  await openCurrentOuting(phone);
  await expect.poll(() => readDeviceTokens([dev.id])).toHaveLength(1);
  await tapButton(phone, "Back");

  await challengeRungAbove(key, sam);

  await expect(findText(phone, "Rung 2 · Sam called you out")).toBeVisible();
  await findSystemAlert(phone).click();
  await expect(findText(phone, "Win or tie to hold rung 2.")).toBeVisible();
});

test("a captain creates a ladder and orders its rungs", async ({ openPhone }) => {
  const { maya } = await createLadderGroup();
  const phone = await openPhone({ user: maya });
  await openGroup(phone);

  await tapButton(phone, "New ladder");
  await tapButton(phone, "Move Sam Whitlock up");
  await tapButton(phone, "Remove Cal Foster");
  await tapButton(phone, "Create ladder");

  await expect(findRungs(phone)).toHaveText([/Dev/, /Sam/, /Maya/]);
});

test("a newcomer joins on the bottom rung", async ({ openPhone }) => {
  const { dev } = await createGroupWithLadder(["Sam Whitlock", "Maya Ortiz"]);
  const phone = await openPhone({ user: dev });
  await openLadder(phone);

  await tapButton(phone, "Join on the bottom rung");

  await expect(findRungs(phone)).toContainText(["Sam", "Maya", "Dev"]);
});

test("a captain's correction gives the rung back", async ({ openPhone }) => {
  const { key, maya, sam } = await createGroupWithLadder();
  await playLadderMatch(key, sam, CHALLENGER_WIN);
  const phone = await openPhone({ user: maya });
  await openLadder(phone);

  await tapTab(phone, "Matches");
  await tapButton(phone, "Correct this result");
  await postResult(phone, "Dev Raman", "1 up");

  await tapTab(phone, "Rungs");
  await expect(findRungs(phone)).toContainText(["Maya", "Dev", "Sam", "Cal"]);
});

test("a captain sets up a guest's match and calls it off", async ({ openPhone }) => {
  const { maya } = await createGroupWithLadder();
  const phone = await openPhone({ user: maya });
  await openLadder(phone);
  await tapTab(phone, "Matches");

  await tapButton(phone, /^Set up a guest's match/);
  await tapButton(phone, /^Cal Foster/);
  await tapButton(phone, "Send challenge");
  await tapButton(phone, "Report Cal Foster vs Sam Whitlock");
  await tapButton(phone, "Call off the challenge");
  await tapButton(phone, "Call it off");

  await expect(findText(phone, "No matches yet")).toBeVisible();
});

test("a crowned ladder relaunches with no matches and keeps its champion", async ({ openPhone }) => {
  const { key, maya, dev } = await createGroupWithLadder();
  await playLadderMatch(key, dev, CHALLENGER_WIN);
  const phone = await openPhone({ user: maya });
  await openLadder(phone);

  await tapButton(phone, /^Crown champion/);
  await tapButton(phone, "Crown champion");
  await expect(findLabel(phone, "Dev Raman, Saturday Ladder champion")).toBeVisible();

  await tapButton(phone, "Relaunch");
  await expect(findButton(phone, "Challenge Dev Raman")).toBeVisible();
  await tapTab(phone, "Matches");
  await expect(findText(phone, "No matches yet")).toBeVisible();
  await expect(findText(phone, /^Crowned in /)).toBeVisible();
});
