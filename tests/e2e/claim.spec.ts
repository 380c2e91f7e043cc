import { claimGuestCallable } from "@turncard/lib/callables/claims";
import { playGuestRound } from "../../dev/fixtures/claims";
import { enablePersonalHandicap, joinCaptainGroup } from "../../dev/fixtures/groups";
import { callAs } from "../../dev/fixtures/server";
import { findButton, findLabel, findText, tapButton, tapTab } from "./support/actions";
import { findHandicap, openGroup } from "./support/groupActions";
import { selectOption } from "./support/outingActions";
import { expect, test } from "./support/test";

test("one tap claims a guest's round and handicap", async ({ openPhone }) => {
  const { lena } = await playGuestRound({ hasEmail: true });
  await enablePersonalHandicap(lena);
  const phone = await openPhone({ user: lena });
  await tapButton(phone, "Claim rounds 1 round is saved under your name");

  await tapButton(phone, "Claim 1 round");

  await expect(findLabel(phone, "Your handicap 17.0")).toBeVisible();
  await tapButton(phone, "Back");
  await expect(findText(phone, "No rounds to claim")).toBeVisible();
  await tapButton(phone, "Back");
  await expect(findButton(phone, /^Saturday Skins/)).toBeVisible();
  await tapTab(phone, "My Handicap");
  await expect(findHandicap(phone, "Personal handicap")).toHaveText("17.0");
});

test("a name alone shows no group and waits for the captain's approval", async ({ openPhone }) => {
  const { maya, lena, name } = await playGuestRound({ details: { date: "2026-11-14" } });
  const phone = await openPhone({ user: lena });
  await tapButton(phone, /^Claim rounds/);
  await expect(findText(phone, "Last played in November 2026")).toBeVisible();
  await expect(findText(phone, "Maya's group")).toHaveCount(0);

  await tapButton(phone, "Ask the captain");
  await expect(findText(phone, "Waiting for a captain to approve")).toBeVisible();
  const captainPhone = await openPhone({ user: maya });
  await tapButton(captainPhone, `${name} wants to claim rounds in Maya's group`);
  await tapButton(captainPhone, `Approve ${name}`);

  await expect(findText(phone, "Waiting for a captain to approve")).toBeHidden();
  await tapButton(phone, "Back");
  await expect(findButton(phone, /^Saturday Skins/)).toBeVisible();
});

test("a namesake hides rounds that are not theirs", async ({ openPhone }) => {
  const phone = await openPhone({ user: (await playGuestRound()).lena });
  await tapButton(phone, /^Claim rounds/);

  await tapButton(phone, "That's not me");
  await tapButton(phone, "Hide them");

  await expect(findText(phone, "No rounds to claim")).toBeVisible();
});

test("a captain undoes a claim", async ({ openPhone }) => {
  const { maya, lena, name, key } = await playGuestRound({ hasEmail: true });
  await callAs(lena, claimGuestCallable, key);
  const lenaPhone = await openPhone({ user: lena });
  await findButton(lenaPhone, /^Saturday Skins/).waitFor();
  const phone = await openPhone({ user: maya });
  await openGroup(phone);
  await tapButton(phone, /^Claims/);

  await tapButton(phone, `Undo ${name}`);
  await tapButton(phone, "Undo claim");

  await expect(findText(lenaPhone, "Join or create your first outing.")).toBeVisible();
});

test("a captain links a guest whose name differs", async ({ openPhone }) => {
  const { maya, lena, name } = await playGuestRound({ guest: { name: "Lenny" } });
  await joinCaptainGroup(maya, lena);
  const phone = await openPhone({ user: maya });
  await openGroup(phone);
  await tapButton(phone, /^Members and guests/);
  await tapButton(phone, "Lenny Guest");

  await tapButton(phone, /^Link to a member/);
  await selectOption(phone, name);
  await tapButton(phone, `Link to ${name}`);

  await expect(phone.getByRole("heading", { name })).toBeVisible();
  await expect(findHandicap(phone, "Group handicap")).toHaveText("17.0");
});
