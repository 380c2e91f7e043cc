import type { Page } from "@playwright/test";
import { claimGuestCallable } from "@turncard/lib/callables/claims";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { generatePlayers } from "../../dev/fixtures/generatePlayers";
import { readMemberByName } from "../../dev/fixtures/groups";
import { createTestOuting } from "../../dev/fixtures/outings";
import { callAs } from "../../dev/fixtures/server";
import { seedGroupHistory } from "../../dev/seed/seedGroupHistory";
import { type SaturdaySkins, seedSaturdaySkins } from "../../dev/seed/seedSaturdaySkins";
import { findButton, findLabel, findText, tapButton, tapTab } from "../e2e/support/actions";
import { openGroup } from "../e2e/support/groupActions";
import { test } from "../e2e/support/test";
import { captureScreen } from "./captureScreen";

const LONG_NAME = "Maximiliana Featherstonehaugh-Cholmondeley";

let saturdaySkins: SaturdaySkins;

async function captureWithText(phone: Page, text: string | RegExp, name: string): Promise<void> {
  await findText(phone, text).first().scrollIntoViewIfNeeded();
  await captureScreen(phone, name);
}

test.beforeAll(async () => {
  saturdaySkins = await seedSaturdaySkins();
  await seedGroupHistory(saturdaySkins);
});

test("a captain's group", async ({ openPhone }) => {
  const { groupId } = saturdaySkins.outing;
  const { id: guestId } = await readMemberByName(groupId, "Cal Foster");
  await callAs(await createAccount("Cal Foster"), claimGuestCallable, { groupId, guestId });
  const phone = await openPhone({ user: saturdaySkins.maya });
  await captureWithText(phone, "wants to claim rounds", "claims-home-captain");
  await tapTab(phone, "Groups");
  await captureWithText(phone, "Sim Handicap", "groups");
  await tapButton(phone, "Saturday Regulars");
  await captureWithText(phone, "Members and guests", "group");
  await captureWithText(phone, "Leave group", "group-end");
  await tapButton(phone, /^Claims/);
  await captureWithText(phone, "Approve", "claims-review");
  await tapButton(phone, "Back");
  await tapButton(phone, /^Group Handicap/);
  await captureWithText(phone, "Seeded for", "group-handicap");
  await tapButton(phone, "Seed Nick Romano");
  await findLabel(phone, "Starting handicap").fill("60");
  await tapButton(phone, "Save seed");
  await captureWithText(phone, "A handicap is between", "group-handicap-seed");
  await tapButton(phone, "Close");
  await tapButton(phone, "Discard");
  await tapButton(phone, "Back");
  await tapButton(phone, /^Members and guests/);
  await captureWithText(phone, "Sam Whitlock", "group-members");
  await tapButton(phone, /^Sam Whitlock/);
  await captureWithText(phone, "Best 3", "group-member");
  await tapButton(phone, "Back");
  await tapButton(phone, /^Eli Strand/);
  await captureWithText(phone, "Link to a member", "group-guest");
  await tapButton(phone, /^Link to a member/);
  await phone.getByRole("radio", { name: "Sam Whitlock" }).click();
  await tapButton(phone, "Link to Sam Whitlock");
  await captureWithText(phone, "Both played", "claims-link");
});

test("my handicap and account", async ({ openPhone }) => {
  const phone = await openPhone({ user: saturdaySkins.sam });
  await tapTab(phone, "My Handicap");
  await captureWithText(phone, "Best 3", "handicap");
  await captureWithText(phone, "Captain's Cup", "handicap-rounds");
  await captureWithText(phone, "Only you can see it", "handicap-end");
  await tapTab(phone, "Sim");
  await captureWithText(phone, "From 1 round", "handicap-sim");
  await tapTab(phone, "Home");
  await tapButton(phone, "Account");
  await captureWithText(phone, "Sign out", "account");
  await tapButton(phone, "Delete account");
  await captureWithText(phone, "What goes", "account-delete");
});

test("claim offers", async ({ openPhone }) => {
  await createTestOuting({ captain: await createAccount("Ann Reyes"), players: ["Lena Park"] });
  const phone = await openPhone({ user: saturdaySkins.lena });
  await captureWithText(phone, "under your name", "claims-home");
  await tapButton(phone, /^Claim rounds/);
  await captureWithText(phone, "Saturday Regulars", "claims-offers");
  await findButton(phone, "Ask the captain").first().click();
  await captureWithText(phone, "Waiting for a captain", "claims-pending");
});

test("empty states and a large group", async ({ openPhone }) => {
  const captain = await createAccount(LONG_NAME);
  const phone = await openPhone({ user: captain });
  await tapTab(phone, "My Handicap");
  await captureWithText(phone, "One number", "handicap-off");
  await tapButton(phone, "Turn on My Handicap");
  await captureWithText(phone, "to get your number", "handicap-empty");
  await tapTab(phone, "Groups");
  await captureWithText(phone, "No groups yet", "groups-empty");

  await createTestOuting({
    captain,
    players: [LONG_NAME, ...generatePlayers(HERON_POINT, 143).map(({ name }) => name)],
  });
  await openGroup(phone, "Maximiliana's group");
  await tapButton(phone, /^Group Handicap/);
  await findLabel(phone, "Find a golfer").fill("ley");
  await captureWithText(phone, LONG_NAME, "group-handicap-search");
});
