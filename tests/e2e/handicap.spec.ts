import type { Page } from "@playwright/test";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { createScoredOuting, enablePersonalHandicap, playTestOuting } from "../../dev/fixtures/groups";
import { createTestOuting } from "../../dev/fixtures/outings";
import { findBoardRow, findButton, findLabel, findText, setAirplaneMode, tapButton, tapTab } from "./support/actions";
import { createTwosome } from "./support/createTwosome";
import { findHandicap, openGroup } from "./support/groupActions";
import { openManageTab, waitForSheetToClose } from "./support/outingActions";
import { expect, test } from "./support/test";

async function openGroupHandicap(phone: Page): Promise<void> {
  await openGroup(phone);
  await tapButton(phone, /^Group Handicap/);
}

async function submitSeed(phone: Page, name: string, text: string): Promise<void> {
  await tapButton(phone, `Seed ${name}`);
  await findLabel(phone, "Starting handicap").fill(text);
  await tapButton(phone, "Save seed");
}

test("finishing a SIM outing changes only the Sim Handicap, and the SIM mark shows", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  await enablePersonalHandicap(captain);
  await playTestOuting({ captain }, { "Maya Ortiz": 90 });
  await createScoredOuting({ captain, details: { name: "Winter League", isSim: true } }, { "Maya Ortiz": 78 });
  const handicapPhone = await openPhone({ user: captain });
  await tapTab(handicapPhone, "My Handicap");
  await tapTab(handicapPhone, "Sim");
  await expect(findHandicap(handicapPhone, "Sim Handicap")).toHaveText("–");

  const phone = await openPhone({ user: captain });
  await openManageTab(phone);
  await tapButton(phone, "Finish outing");
  await tapButton(phone, "Finish and post results");

  await expect(findHandicap(handicapPhone, "Sim Handicap")).toHaveText("6.0");
  await expect(findButton(handicapPhone, /Winter League/).getByLabel("Simulator round")).toBeVisible();
  await tapTab(handicapPhone, "Outdoor");
  await expect(findHandicap(handicapPhone, "Personal handicap")).toHaveText("18.0");
  await expect(findButton(handicapPhone, /Winter League/)).toHaveCount(0);
});

test("turning on My Handicap shows a round already played, with its math", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  await playTestOuting(
    { captain, details: { course: { ...HERON_POINT, rating: 67.3, slope: 111 } } },
    { "Maya Ortiz": 95 },
  );
  const phone = await openPhone({ user: captain });
  await tapTab(phone, "My Handicap");

  await tapButton(phone, "Turn on My Handicap");

  await expect(findHandicap(phone, "Personal handicap")).toHaveText("28.2");
  await expect(findText(phone, "(95 − 67.3) × 113 ÷ 111 = 28.2")).toBeVisible();
});

test("a round in My Handicap opens its card", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  await enablePersonalHandicap(captain);
  await playTestOuting({ captain }, { "Maya Ortiz": 90 });
  const phone = await openPhone({ user: captain });
  await tapTab(phone, "My Handicap");

  await tapButton(phone, /^90 Saturday Skins/);

  await expect(phone.getByRole("heading", { name: "Maya Ortiz" })).toBeVisible();
});

for (const { text, expectedIndex, expectedStrokes } of [
  { text: "12,4", expectedIndex: "12.4", expectedStrokes: "12 strokes" },
  { text: "+2", expectedIndex: "+2.0", expectedStrokes: "Plays off +2" },
]) {
  test(`seeding a guest with "${text}" sets their strokes in today's outing`, async ({ openPhone }) => {
    const captain = await createAccount("Maya Ortiz");
    await createTestOuting({ captain, players: ["Maya Ortiz", "Cal Foster"] });
    const phone = await openPhone({ user: captain });
    await openGroupHandicap(phone);

    await submitSeed(phone, "Cal Foster", text);

    await waitForSheetToClose(phone);
    await expect(findButton(phone, `Cal Foster, ${expectedIndex}, Seeded for 3 more rounds`)).toBeVisible();
    await tapButton(phone, "Back");
    await tapButton(phone, /^Saturday Skins/);
    await expect(findBoardRow(phone, "Cal Foster")).toContainText(expectedStrokes);
  });
}

test("a seed that fails offline keeps what was typed", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).maya });
  await openGroupHandicap(phone);
  await findButton(phone, "Seed Maya Ortiz").waitFor();
  await setAirplaneMode(phone, true);

  await submitSeed(phone, "Maya Ortiz", "9.2");

  await expect(findText(phone, "You're offline. Check your signal and try again.")).toBeVisible();
  await expect(findLabel(phone, "Starting handicap")).toHaveValue("9.2");
});

test("a player sees the group's handicaps but no seed field", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTwosome()).sam });

  await openGroupHandicap(phone);

  await expect(findButton(phone, "Sam Whitlock, 18.0, Seeded for 3 more rounds")).toBeVisible();
  await expect(findButton(phone, /^Seed /)).toHaveCount(0);
});
