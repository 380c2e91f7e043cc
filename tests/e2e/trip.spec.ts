import type { Locator, Page } from "@playwright/test";
import type { Trip } from "@turncard/lib/schema/trip";
import type { User } from "@turncard/lib/schema/user";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestTrip, joinTestTrip, openTestDay, playTestDay } from "../../dev/fixtures/trips";
import { findBoardRow, findBoardRows, findButton, findLabel, findText, tapButton, tapTab } from "./support/actions";
import { sendMessage } from "./support/messages";
import { expect, test } from "./support/test";

function openTrip(phone: Page): Promise<void> {
  return tapButton(phone, /^Sandhills Trip (?!·)/);
}

function findDayRows(phone: Page): Locator {
  return findButton(phone, /^Day \d+, /);
}

async function pencilInDay(phone: Page, courseName: string): Promise<void> {
  await tapButton(phone, "Pencil in a day");
  await findLabel(phone, "Course").fill(courseName);
  await tapButton(phone, "Save day");
}

/** Day 1 was $5 skins off scratch: Maya shot 2 over and took all 18 from Cal. Day 2 is penciled. */
async function createTripAfterDayOne(): Promise<{ trip: Trip; maya: User }> {
  const maya = await createAccount("Maya Ortiz");
  const trip = await createTestTrip({ captain: maya, players: ["Cal Foster"], courseNames: ["", "Heron Point"] });
  await playTestDay(
    trip,
    1,
    { "Maya Ortiz": 74, "Cal Foster": 92 },
    { details: { game: { type: "skins", stakeCents: 500 } } },
  );
  return { trip, maya };
}

test("acceptance 12: day 2 offers day 1's game, and the trip board sums both days", async ({ openPhone }) => {
  const { maya } = await createTripAfterDayOne();
  const phone = await openPhone({ user: maya });
  await openTrip(phone);

  await tapButton(phone, "Open day 2");
  await tapButton(phone, "Next: the game");
  await expect(phone.getByRole("radio", { name: /^Same as day 1.*Skins \$5/ })).toBeChecked();
  await tapButton(phone, "Next: the players");
  await tapButton(phone, "Open day");
  await expect(findButton(phone, /^Skins \$5/)).toBeVisible();

  await tapTab(phone, "Score");
  await tapButton(phone, "Increase score for Maya Ortiz");
  await tapButton(phone, "Save hole 1");
  await findButton(phone, "Save hole 2").waitFor();
  await tapTab(phone, "Leaderboard");
  await tapButton(phone, "Back");
  await findDayRows(phone).first().waitFor();
  await tapTab(phone, "Leaderboard");
  await tapTab(phone, "Gross");
  await expect(findBoardRow(phone, "Maya Ortiz")).toHaveAccessibleName(
    "1, Maya Ortiz, 3 over, day 1: 2 over, day 2: 1 over",
  );
});

test("a day opens with no money and a player sitting out", async ({ openPhone }) => {
  const { maya } = await createTripAfterDayOne();
  const phone = await openPhone({ user: maya });
  await openTrip(phone);

  await tapButton(phone, "Open day 2");
  await tapButton(phone, "Next: the game");
  await phone.getByRole("radio", { name: "No money today" }).click();
  await tapButton(phone, "Next: the players");
  await tapButton(phone, /^Sitting out/);
  await phone.getByRole("switch", { name: "Cal Foster" }).click();
  await tapButton(phone, "Close");
  await tapButton(phone, "Open day");

  await expect(findBoardRows(phone)).toHaveText([/Maya Ortiz/]);
  await expect(findButton(phone, /^Skins/)).toBeHidden();
});

test("a day opened on a simulator has the SIM mark and the trip's code", async ({ openPhone }) => {
  const { trip, maya } = await createTripAfterDayOne();
  const phone = await openPhone({ user: maya });
  await openTrip(phone);

  await tapButton(phone, "Open day 2");
  await phone.getByRole("switch", { name: /^Simulator round/ }).click();
  await tapButton(phone, "Next: the game");
  await tapButton(phone, "Next: the players");
  await tapButton(phone, "Open day");

  await findButton(phone, /^Format: /).waitFor();
  await expect(findLabel(phone, "Simulator round")).toBeVisible();
  await expect(findButton(phone, `Invite and share. Code ${trip.code}`)).toBeVisible();
});

test("Open day requires a course", async ({ openPhone }) => {
  const maya = await createAccount("Maya Ortiz");
  await createTestTrip({ captain: maya });
  const phone = await openPhone({ user: maya });
  await openTrip(phone);

  await tapButton(phone, "Open day 1");
  await tapButton(phone, "Next: the game");

  await expect(findText(phone, "Pick a course, or add one.")).toBeVisible();
});

test("one tap creates an empty trip with a code, to be named later", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Maya Ortiz") });

  await tapButton(phone, "New trip");
  await expect(findButton(phone, /^Invite and share\. Code [A-Z2-9]{6}$/)).toBeVisible();

  await tapButton(phone, "Name the trip");
  await findLabel(phone, "Trip name").fill("Bandon or Bust");
  await tapButton(phone, "Save");
  await expect(phone.getByRole("heading", { name: "Bandon or Bust" })).toBeVisible();
});

test("a captain pencils in, edits, reorders and removes days", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Maya Ortiz") });
  await tapButton(phone, "New trip");

  await pencilInDay(phone, "Longleaf");
  await pencilInDay(phone, "");
  await expect(findDayRows(phone)).toHaveText([/Longleaf/, /No course yet/]);

  await findDayRows(phone).last().click();
  await findLabel(phone, "Course").fill("Wiregrass");
  await tapButton(phone, "Save day");
  await tapButton(phone, "Reorder days");
  await tapButton(phone, "Move day 2 up");
  await expect(findDayRows(phone)).toHaveText([/Wiregrass/, /Longleaf/]);

  await findDayRows(phone).last().click();
  await tapButton(phone, "Remove day");
  await tapButton(phone, "Remove");
  await expect(findDayRows(phone)).toHaveText([/Wiregrass/]);
});

test("the trip's code puts a late joiner in the day being played, with their name filled in", async ({ openPhone }) => {
  const { trip } = await createTripAfterDayOne();
  await openTestDay(trip, 2);
  const phone = await openPhone({ user: await createAccount("Sam Whitlock") });

  await tapButton(phone, "Join with code");
  await findLabel(phone, "Join code").fill(trip.code);
  await tapButton(phone, "Join Sandhills Trip");
  await tapButton(phone, /^Day 2, .*Live$/);

  await expect(findBoardRow(phone, "Sam Whitlock")).toBeVisible();
});

test("a captain's notice shows on a player's trip", async ({ openPhone }) => {
  const [maya, sam] = await Promise.all([createAccount("Maya Ortiz"), createAccount("Sam Whitlock")]);
  await joinTestTrip(await createTestTrip({ captain: maya }), sam);
  const captainPhone = await openPhone({ user: maya });
  const playerPhone = await openPhone({ user: sam });
  await openTrip(captainPhone);
  await openTrip(playerPhone);

  await tapTab(captainPhone, "Messages");
  await sendMessage(captainPhone, "The van leaves at 7");
  await playerPhone.getByRole("tab", { name: "Messages, 1 new" }).waitFor();
  await tapButton(captainPhone, "You: The van leaves at 7");
  await tapButton(captainPhone, "Pin as the notice");

  await expect(findText(playerPhone, "The van leaves at 7")).toBeVisible();
});

test("a day leads to the trip's one settlement, which nets both days", async ({ openPhone }) => {
  const { trip, maya } = await createTripAfterDayOne();
  await playTestDay(
    trip,
    2,
    { "Maya Ortiz": 110, "Cal Foster": 74 },
    { details: { game: { type: "skins", stakeCents: 100 } } },
  );
  const phone = await openPhone({ user: maya });
  await openTrip(phone);

  await tapButton(phone, /^Day 1, /);
  await tapButton(phone, "Settle up");
  await tapButton(phone, "Open the trip's Settle Up");

  await expect(findButton(phone, /Cal Foster.*Maya Ortiz.*\$72/)).toBeVisible();
});

test("a deleted trip leaves Home", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Maya Ortiz") });
  await tapButton(phone, "New trip");

  await tapButton(phone, "Delete trip");
  await tapButton(phone, "Delete");

  await expect(findButton(phone, "New trip")).toBeVisible();
  await expect(findText(phone, "Golf trip")).toBeHidden();
});
