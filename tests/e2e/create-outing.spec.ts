import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { openCollection, readDocuments } from "@turncard/functions/database/documents";
import { readEntries } from "@turncard/functions/outings/outingDocuments";
import { createGroupCallable } from "@turncard/lib/callables/groups";
import { OUTING_COLLECTION, type Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { maxBy } from "es-toolkit";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { createTestOuting, type OutingFixture } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";
import { findBoardRows, findButton, findLabel, findText, restartApp, tapButton } from "./support/actions";
import {
  closeSheet,
  findRosterRow,
  pastePlayers,
  selectOption,
  tapKeys,
  waitForSheetToClose,
} from "./support/outingActions";
import { expect, test } from "./support/test";

/** Returns a captain whose group has played Heron Point before. */
async function createReturningCaptain(lastOuting: Omit<OutingFixture, "captain"> = {}): Promise<User> {
  const captain = await createAccount("Maya Ortiz");
  await createTestOuting({ captain, ...lastOuting });
  return captain;
}

async function skipToPlayers(phone: Page): Promise<void> {
  await tapButton(phone, "Next: the game");
  await tapButton(phone, "Next: the players");
}

async function openPlayersStep(phone: Page): Promise<void> {
  await tapButton(phone, "New outing");
  await selectOption(phone, HERON_POINT.name);
  await skipToPlayers(phone);
}

async function submitOuting(phone: Page, captain: User): Promise<Outing> {
  await tapButton(phone, "Create outing");
  await findButton(phone, "Go to leaderboard").waitFor();
  const outings = await readDocuments(openCollection(OUTING_COLLECTION).where("createdBy", "==", captain.id));
  const outing = maxBy(outings, ({ createdAt }) => createdAt);
  if (!outing) throw new Error(`no outing has createdBy ${captain.id}`);
  return outing;
}

test("an outing created with skins and greenies shows both bands and a six-character code", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  const phone = await openPhone({ user: captain });
  await tapButton(phone, "New outing");
  await tapButton(phone, "Add a course");
  await findLabel(phone, "Course name").fill(HERON_POINT.name);
  await tapKeys(phone, "Par", HERON_POINT.pars);
  await tapKeys(phone, "Stroke index", HERON_POINT.strokeIndexes);
  await tapButton(phone, "Use this course");
  await tapButton(phone, "Next: the game");
  await selectOption(phone, "Skins");
  await findLabel(phone, "Stake").fill("5");
  await phone.getByRole("switch", { name: /^Greenies/ }).click();
  await findLabel(phone, "Greenies value").fill("2");
  await tapButton(phone, "Next: the players");

  const outing = await submitOuting(phone, captain);
  await tapButton(phone, "Go to leaderboard");

  await expect(findText(phone, "Skins $5")).toBeVisible();
  await expect(findText(phone, /Greenies/)).toBeVisible();
  await expect(findText(phone, /^[A-Z2-9]{6}$/)).toHaveText(outing.code);
  await expect(findBoardRows(phone)).toContainText(["Maya Ortiz"]);
  expect(outing.course).toEqual(HERON_POINT);
});

test("a duplicate stroke index is named as it is entered", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Maya Ortiz") });
  await tapButton(phone, "New outing");
  await tapButton(phone, "Add a course");

  await tapButton(phone, "Hole 1 stroke index: empty");
  await tapKeys(phone, "Stroke index", [7, 13, 7]);

  await expect(findText(phone, "Holes 1 and 3 both have stroke index 7.")).toBeVisible();
});

test("a pasted nine-hole card makes a nine-hole outing", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  const phone = await openPhone({ user: captain });
  await tapButton(phone, "New outing");
  await tapButton(phone, "Add a course");
  await findLabel(phone, "Course name").fill("Mill Creek");

  await tapButton(phone, "Paste");
  await findLabel(phone, "Scorecard rows").fill("Par 4 3 4 5 4 3 4 4 4 35\nHCP 3 9 1 5 2 8 4 7 6");
  await tapButton(phone, "Fill the card");
  await tapButton(phone, "Use this course");
  await skipToPlayers(phone);

  expect(await submitOuting(phone, captain)).toMatchObject({ holeRange: "front", course: { name: "Mill Creek" } });
});

test("members, a guest and a pasted list go out in a shotgun", async ({ openPhone }) => {
  const captain = await createReturningCaptain({ players: [{ name: "Sam Whitlock", handicapIndex: 12.4 }] });
  const phone = await openPhone({ user: captain });
  await openPlayersStep(phone);

  await tapButton(phone, "From group");
  await phone.getByRole("checkbox", { name: "Sam Whitlock" }).click();
  await tapButton(phone, "Add 1 player");
  await waitForSheetToClose(phone);
  await tapButton(phone, "Add by name");
  await findLabel(phone, "Name").fill("Cal Foster");
  await findLabel(phone, "Handicap").fill("+2");
  await tapButton(phone, "Add player");
  await expect(findLabel(phone, "Name")).toBeEmpty();
  await closeSheet(phone);
  await pastePlayers(phone, "Name\tHCP\nMaya Ortiz\t9.2\nLindqvist, Jo\t16\nDev Raman\t");
  await findLabel(phone, "Shotgun start").click();

  expect(await readEntries((await submitOuting(phone, captain)).id)).toMatchObject([
    { displayName: "Maya Ortiz", playingHandicap: 9, userId: captain.id },
    { displayName: "Sam Whitlock", playingHandicap: 12 },
    { displayName: "Cal Foster", playingHandicap: -2 },
    { displayName: "Jo Lindqvist", playingHandicap: 16, foursome: 1, startHole: 1 },
    { displayName: "Dev Raman", playingHandicap: 0, foursome: 2, startHole: 2 },
  ]);
});

test("Same as last time repeats the course, game and foursomes on a new date", async ({ openPhone }) => {
  const game = { type: "nassau", stakeCents: 1000 } as const;
  const captain = await createReturningCaptain({
    players: ["Maya Ortiz", { name: "Sam Whitlock", foursome: 2 }],
    details: { date: "2026-05-02", game },
  });
  const phone = await openPhone({ user: captain });
  await tapButton(phone, "New outing");

  await tapButton(phone, "Same as last time");
  const outing = await submitOuting(phone, captain);

  expect(outing).toMatchObject({ course: HERON_POINT, game, date: expect.not.stringMatching("2026-05-02") });
  expect(await readEntries(outing.id)).toMatchObject([
    { userId: captain.id },
    { displayName: "Sam Whitlock", foursome: 2 },
  ]);
});

test("Same as last time asks before it replaces a chosen course", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createReturningCaptain() });
  await tapButton(phone, "New outing");
  await findLabel(phone, "Outing name").fill("Spring Open");
  await selectOption(phone, HERON_POINT.name);

  await tapButton(phone, "Same as last time");
  await tapButton(phone, "Cancel");

  await expect(findLabel(phone, "Outing name")).toHaveValue("Spring Open");
});

test("a captain of two groups picks one", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  const groupId = randomUUID();
  await callAs(captain, createGroupCallable, { groupId: randomUUID(), name: "Saturday Crew" });
  await callAs(captain, createGroupCallable, { groupId, name: "Office League" });
  await createTestOuting({ captain, groupId });
  const phone = await openPhone({ user: captain });
  await tapButton(phone, "New outing");

  await tapButton(phone, /^Saturday Crew/);
  await selectOption(phone, "Office League");
  await findLabel(phone, "Outing name").fill("League Night");
  await selectOption(phone, HERON_POINT.name);
  await skipToPlayers(phone);

  expect(await submitOuting(phone, captain)).toMatchObject({ name: "League Night", groupId });
});

test("Back goes through the steps and asks before discarding the players", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createReturningCaptain() });
  await openPlayersStep(phone);
  await pastePlayers(phone, "Sam Whitlock");

  await tapButton(phone, "Back");
  await tapButton(phone, "Back");
  await tapButton(phone, "Back");
  await tapButton(phone, "Keep editing");
  await skipToPlayers(phone);

  await expect(findRosterRow(phone, "Sam Whitlock")).toBeVisible();
});

test("a draft is created after a restart, and is then no longer offered", async ({ openPhone }) => {
  const captain = await createReturningCaptain();
  const phone = await openPhone({ user: captain });
  await openPlayersStep(phone);
  await pastePlayers(phone, "Sam Whitlock 12");

  await restartApp(phone);
  await tapButton(phone, "New outing");
  await tapButton(phone, "Continue setting up");
  await skipToPlayers(phone);
  const outing = await submitOuting(phone, captain);
  await restartApp(phone);
  await tapButton(phone, "New outing");

  expect(await readEntries(outing.id)).toMatchObject([
    { userId: captain.id },
    { displayName: "Sam Whitlock", handicapIndex: 12 },
  ]);
  await expect(findLabel(phone, "Outing name")).toBeVisible();
});

test("a course and an outing that were discarded on Back are not resumed", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Maya Ortiz") });
  await tapButton(phone, "New outing");
  await findLabel(phone, "Outing name").fill("Spring Open");
  await tapButton(phone, "Add a course");
  await findLabel(phone, "Course name").fill("Mill Creek");

  await tapButton(phone, "Back");
  await tapButton(phone, "Discard");
  await tapButton(phone, "Back");
  await tapButton(phone, "Discard");
  await tapButton(phone, "New outing");
  await tapButton(phone, "Add a course");

  await expect(findLabel(phone, "Course name")).toBeEmpty();
});
