import type { Page } from "@playwright/test";
import { createAccount, createUniqueEmail } from "../../dev/fixtures/accounts";
import { createTestOuting } from "../../dev/fixtures/outings";
import {
  findBoardRow,
  findBoardRows,
  findButton,
  findLabel,
  findText,
  setAirplaneMode,
  tapButton,
} from "./support/actions";
import { openManageTab } from "./support/outingActions";
import { completeSignUp } from "./support/signUp";
import { expect, test } from "./support/test";

/** Returns the code of an outing with Maya and the guests Sam and Cal. */
async function createJoinCode(): Promise<string> {
  const players = ["Maya Ortiz", { name: "Sam Whitlock", handicapIndex: 12 }, { name: "Cal Foster", foursome: 2 }];
  return (await createTestOuting({ captain: await createAccount("Maya Ortiz"), players })).code;
}

async function typeJoinCode(phone: Page, text: string): Promise<void> {
  await tapButton(phone, "Join with code");
  await findLabel(phone, "Join code").pressSequentially(text);
}

test("the sixth character previews the outing with the name filled in", async ({ openPhone }) => {
  const code = await createJoinCode();
  const phone = await openPhone({ user: await createAccount("Lena Park") });

  await typeJoinCode(phone, `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());

  await expect(findButton(phone, "Playing as Lena Park. Edit name")).toBeVisible();
  await expect(findText(phone, "Heron Point · Today · Captain Maya Ortiz")).toBeVisible();
});

test("one tap takes the saved spot instead of a duplicate", async ({ openPhone }) => {
  const code = await createJoinCode();
  const phone = await openPhone({ user: await createAccount("Sam Whitlock") });
  await typeJoinCode(phone, code);

  await tapButton(phone, "Join Saturday Skins");

  await expect(findBoardRow(phone, "Sam Whitlock")).toContainText("You · Foursome 1 · 12 strokes");
  await expect(findBoardRows(phone)).toHaveCount(3);
});

test("a player with no spot picks a foursome and a name", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Lena Park"), path: `/join/${await createJoinCode()}` });

  await phone.getByRole("radio", { name: /Foursome 2/ }).click();
  await tapButton(phone, /Edit name/);
  await findLabel(phone, "Playing as").fill("Lenny");
  await tapButton(phone, "Join Saturday Skins");

  await expect(findBoardRow(phone, "Lenny")).toContainText("You · Foursome 2");
});

test("a pasted invitation fills in the code", async ({ openPhone }) => {
  const invitation = `Join us on Turncard: https://turncard.test/join/${await createJoinCode()}`;
  const phone = await openPhone({ user: await createAccount("Lena Park") });
  await tapButton(phone, "Join with code");

  await phone.evaluate((text) => navigator.clipboard.writeText(text), invitation);
  await tapButton(phone, "Paste a code or link");

  await expect(findButton(phone, "Join Saturday Skins")).toBeVisible();
});

test("the code of a joined outing opens its leaderboard", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  const { code } = await createTestOuting({ captain });
  const phone = await openPhone({ user: captain });

  await typeJoinCode(phone, code);

  await expect(findBoardRows(phone)).toHaveCount(1);
});

test("an unknown code says so", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Lena Park") });

  await typeJoinCode(phone, "K7RM40");

  await expect(findText(phone, "No outing with that code.")).toBeVisible();
});

test("Enter another code focuses an empty field", async ({ openPhone }) => {
  const phone = await openPhone({ user: await createAccount("Lena Park"), path: "/join/K7RM40" });

  await tapButton(phone, "Enter another code");

  await expect(findLabel(phone, "Join code")).toBeEmpty();
  await expect(findLabel(phone, "Join code")).toBeFocused();
});

test("a captain replaces the code after confirming", async ({ openPhone }) => {
  const captain = await createAccount("Maya Ortiz");
  const { code } = await createTestOuting({ captain });
  const phone = await openPhone({ user: captain });
  await openManageTab(phone);
  await tapButton(phone, /^Invite and share/);

  await tapButton(phone, "Get a new code");
  await tapButton(phone, "Replace code");

  await expect(findText(phone, /^[A-Z2-9]{6}$/)).not.toHaveText(code);
});

test("a code typed offline is looked up on reconnection", async ({ openPhone }) => {
  const code = await createJoinCode();
  const phone = await openPhone({ user: await createAccount("Lena Park") });
  await findButton(phone, "Join with code").waitFor();
  await setAirplaneMode(phone, true);
  await typeJoinCode(phone, code);
  await expect(findText(phone, "You're offline")).toBeVisible();

  await setAirplaneMode(phone, false);

  await expect(findButton(phone, "Join Saturday Skins")).toBeVisible();
});

test("a join link opened while signed out resumes after sign-up", async ({ openPhone }) => {
  const phone = await openPhone({ path: `/join/${await createJoinCode()}` });

  await completeSignUp(phone, { firstName: "Sam", lastName: "Whitlock", email: createUniqueEmail() });

  await expect(findText(phone, "Maya saved you a spot")).toBeVisible();
});
